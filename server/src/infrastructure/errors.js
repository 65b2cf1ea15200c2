import { SECOND_MS } from '@quadlight/common/time.js';
import { randomInt } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

/** An expected refusal. `details` are added to the `{code, message}` response body. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** Returns `record`, or throws a 404 that names `recordName`. */
export function requireRecord(record, recordName) {
  if (!record) {
    throw new ApiError(404, 'not_found', `${recordName} not found`);
  }
  return record;
}

/**
 * Returns `record` if it belongs to `deviceId`. Otherwise throws a 404, since a 403 would reveal
 * that it exists.
 */
export function requireDeviceRecord(record, deviceId, recordName) {
  return requireRecord(record?.deviceId === deviceId && record, recordName);
}

/**
 * Throws a 409 if a field of `record` no longer has the value in `expected`, which the client edited.
 * A field that already has its value in `changes` is no conflict, so a repeated request succeeds.
 */
export function requireExpectedValues(record, changes, expected = {}) {
  for (const [field, expectedValue] of Object.entries(expected)) {
    const storedValue = record[field];
    if (![expectedValue, changes[field]].some((value) => isDeepStrictEqual(value, storedValue))) {
      const message = `${field} differs from expected.${field}`;
      throw new ApiError(409, 'edit_conflict', message, { field, storedValue });
    }
  }
}

export function createUnauthorizedError() {
  return new ApiError(401, 'unauthorized', 'Credentials are missing or invalid');
}

export function createUnavailableError() {
  return new ApiError(503, 'unavailable', 'The database is unavailable; retry the request');
}

export function createUnknownCampusError(field) {
  return new ApiError(400, 'unknown_campus', `${field} names an unknown campus`, { field });
}

export function createRateLimitError(retryAfterMs) {
  return new ApiError(429, 'rate_limit', `Rate limit exceeded; retry in ${retryAfterMs} ms`, {
    retryAfterMs,
  });
}

/** Refuses work whose queue is full. The random delay keeps the retries from arriving together. */
export function createBusyError() {
  return createRateLimitError(randomInt(SECOND_MS, 3 * SECOND_MS));
}
