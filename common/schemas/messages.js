import * as z from 'zod';

import { createTextSchema, idSchema } from './fields.js';
import { MESSAGE_MAX_LENGTH } from '../limits.js';

export const messageBodySchema = createTextSchema(1, MESSAGE_MAX_LENGTH);

export const messageSchema = z.object({ id: idSchema.optional(), body: messageBodySchema });

export const messageTranslationsSchema = z.object({ es: z.object({ body: messageBodySchema }) });

export const presetReplySchema = z.object({
  body: messageBodySchema,
  translations: messageTranslationsSchema,
});
