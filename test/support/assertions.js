import * as fc from 'fast-check';
import assert from 'node:assert/strict';

const PROPERTY_SEED = 20_270_107;

/** Asserts that `actual` has the fields of `expected`, and ignores its other fields. */
export function expectFields(actual, expected) {
  const entries = Object.keys(expected).map((field) => [field, actual?.[field]]);
  assert.deepEqual(Object.fromEntries(entries), expected);
}

export function expectError(response, status, code) {
  assert.deepEqual({ status: response.status, code: response.body.code }, { status, code });
}

export function expectProperty(property, runCount = 200) {
  return fc.assert(property, { seed: PROPERTY_SEED, numRuns: runCount });
}
