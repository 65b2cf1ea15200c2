import { campusIdSchema, idSchema } from '@quadlight/common/schemas/fields.js';
import { randomUUID } from 'node:crypto';
import * as z from 'zod';

import { pickFields } from '../database/rows.js';
import { requireRecord } from '../errors.js';

/** Parses a `campus` query parameter that may be absent or repeated into a list of ids. */
export const campusFilterSchema = z.preprocess(
  (value) => [value || []].flat(),
  z.array(campusIdSchema).max(200)
);

/** Returns the `:id` path parameter. No record has a malformed id, so that is a 404. */
export function parsePathId(request, schema = idSchema) {
  return requireRecord(schema.safeParse(request.params.id).data, 'Record');
}

/** Adds the idempotency key `id` to `schema`. A request without one gets a new id. */
export function addIdField(schema) {
  return schema.safeExtend({ id: idSchema.default(randomUUID) });
}

/**
 * Parses the body of a PUT as all of `schema`, and that of a PATCH as the fields that it has. The
 * result also holds `expected`, which the service gives to requireExpectedValues.
 */
export function parseChanges({ method, body }, schema) {
  const expectedSchema = z.partialRecord(schema.keyof(), z.unknown()).optional();
  const { expected } = z.object({ expected: expectedSchema }).parse(body);
  if (method === 'PUT') {
    return { ...schema.parse(body), expected };
  }
  const values = schema.partial().parse(body);
  // A partial schema still fills in defaults, which would overwrite the stored values.
  const sentFields = Object.keys(schema.shape).filter((field) => field in body);
  return { ...pickFields(values, sentFields), expected };
}
