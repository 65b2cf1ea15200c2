import * as z from 'zod';

import { createIssue, emailSchema, idSchema } from './fields.js';

export const MAX_STEP_COUNT = 10;
export const MAX_STEP_DELAY_S = 3600;

function createSetSchema(itemSchema) {
  return z
    .array(itemSchema)
    .max(50)
    .transform((items) => [...new Set(items)])
    .default([]);
}

export const stepSchema = z
  .object({
    delayS: z.int().min(0).max(MAX_STEP_DELAY_S),
    addresses: createSetSchema(emailSchema),
    dutyDeviceIds: createSetSchema(idSchema),
  })
  .refine(
    ({ addresses, dutyDeviceIds }) => addresses.length + dutyDeviceIds.length > 0,
    createIssue('empty_step', 'A step needs addresses or dutyDeviceIds', 'addresses')
  );

/** Sorts `steps` by their delay. */
export const escalationSchema = z.object({
  steps: z
    .array(stepSchema)
    .max(MAX_STEP_COUNT)
    .transform((steps) => [...steps].sort((first, second) => first.delayS - second.delayS)),
});
