import * as z from 'zod';

import { createTextSchema, timeSchema } from './fields.js';
import { CASE_NUMBER_MAX_LENGTH, LABEL_MAX_LENGTH, NOTE_MAX_LENGTH } from '../limits.js';

export const holdSchema = z.object({ reason: createTextSchema(1, LABEL_MAX_LENGTH) });

/** An empty `caseNumber` removes it. */
export const caseNumberSchema = z.object({
  caseNumber: createTextSchema(0, CASE_NUMBER_MAX_LENGTH),
});

/** The Clery details of a drill or a test. */
export const exerciseDetailsSchema = z.object({
  description: createTextSchema(0, NOTE_MAX_LENGTH),
  isAnnounced: z.boolean().nullable(),
  evaluation: createTextSchema(0, NOTE_MAX_LENGTH),
});

/** The Clery details of a real alert. */
export const threatDetailsSchema = z.object({
  reportedAt: timeSchema.nullable(),
  confirmedAt: timeSchema.nullable(),
});
