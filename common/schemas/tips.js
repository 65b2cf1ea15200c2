import * as z from 'zod';

import {
  campusIdSchema,
  createLocatedSchema,
  createTextSchema,
  idSchema,
  timeSchema,
} from './fields.js';
import { TIP_CATEGORIES } from '../enums.js';
import { TIP_DESCRIPTION_MAX_LENGTH, TIP_DESCRIPTION_MIN_LENGTH } from '../limits.js';

export const tipContentSchema = z.object({
  category: z.enum(TIP_CATEGORIES),
  description: createTextSchema(TIP_DESCRIPTION_MIN_LENGTH, TIP_DESCRIPTION_MAX_LENGTH),
  anonymous: z.boolean(),
});

export const tipSchema = createLocatedSchema({
  ...tipContentSchema.shape,
  id: idSchema,
  campusId: campusIdSchema,
  alertId: idSchema.optional(),
  writtenAt: timeSchema.optional(),
  sentAt: timeSchema.optional(),
});
