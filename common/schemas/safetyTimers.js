import * as z from 'zod';

import {
  accuracySchema,
  createLocatedSchema,
  createTextSchema,
  idSchema,
  timeSchema,
} from './fields.js';
import { helpDetailsSchema, helpProfileSchema } from './helpRequests.js';
import { LABEL_MAX_LENGTH } from '../limits.js';
import {
  TIMER_ACTIVITIES,
  TIMER_EXTENSION_MS,
  TIMER_MAX_DURATION_MS,
  TIMER_MIN_DURATION_MS,
} from '../safetyTimers.js';

const durationSchema = z.int().min(TIMER_MIN_DURATION_MS).max(TIMER_MAX_DURATION_MS);

export const timerTextSchema = helpDetailsSchema.pick({ room: true, note: true });

export const safetyTimerSchema = createLocatedSchema({
  ...helpProfileSchema.shape,
  ...timerTextSchema.shape,
  id: idSchema,
  durationMs: durationSchema,
  activity: z.enum(TIMER_ACTIVITIES).nullish(),
  placeName: createTextSchema(0, LABEL_MAX_LENGTH).nullish(),
  buildingId: idSchema.nullish(),
  accuracyM: accuracySchema,
  recordedAt: timeSchema.nullish(),
  sentAt: timeSchema.nullish(),
});

export const timerExtensionSchema = z
  .object({
    durationMs: durationSchema.default(TIMER_EXTENSION_MS),
    previousDueAt: timeSchema.nullish(),
  })
  .prefault({});
