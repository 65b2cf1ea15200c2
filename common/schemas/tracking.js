import * as z from 'zod';

import { accuracySchema, latitudeSchema, longitudeSchema, timeSchema } from './fields.js';
import { POINTS_PER_BATCH } from '../limits.js';

const pointSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: accuracySchema,
  recordedAt: timeSchema,
});

export const pointBatchSchema = z.object({
  sentAt: timeSchema.nullish(),
  points: z.array(pointSchema).max(POINTS_PER_BATCH),
});
