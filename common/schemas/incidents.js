import * as z from 'zod';

import { createTextSchema } from './fields.js';
import { NOTE_MAX_LENGTH } from '../limits.js';

export const logEntrySchema = z.object({ body: createTextSchema(1, NOTE_MAX_LENGTH) });
