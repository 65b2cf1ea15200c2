import * as z from 'zod';

import { createTextSchema, idSchema } from './fields.js';
import { CHECK_IN_MAX_PERSON_COUNT, NAME_MAX_LENGTH } from '../limits.js';

/** `personCount` includes the member. It, `buildingId` and `room` apply only to 'sheltering'. */
export const checkInSchema = z.object({
  status: z.enum(['safe', 'sheltering', 'offCampus']),
  buildingId: idSchema.nullish(),
  room: createTextSchema(0, NAME_MAX_LENGTH).nullish(),
  personCount: z.int().min(1).max(CHECK_IN_MAX_PERSON_COUNT).nullish(),
  isQuietEnded: z.boolean().optional(),
});
