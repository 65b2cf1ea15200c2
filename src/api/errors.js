import { getBackoffDelayMs } from '@quadlight/common/socketClient.js';

const RETRYABLE_CODES = ['network', 'unavailable', 'rate_limit'];

/** `code` is one of the server's error codes, 'network' (no response) or 'cancelled'. */
export class ApiError extends Error {
  /** `details` holds the rest of the response body, such as `field` and `retryAfterMs`. */
  constructor({ code, message, status = null, ...details }) {
    super(message);
    Object.assign(this, { name: 'ApiError', code, status, details });
  }
}

export function toApiError({ response, code, message }) {
  if (!response) {
    return new ApiError({ code: code === 'ERR_CANCELED' ? 'cancelled' : 'network', message });
  }
  const { status, data } = response;
  if (status < 500 && data?.code) {
    return new ApiError({ ...data, status });
  }
  // A body without `code` comes from a proxy or a captive portal: the server has refused nothing.
  return new ApiError({ code: status === 413 ? 'too_large' : 'unavailable', message, status });
}

/** Tells whether the same request can succeed later. */
export function isRetryableError(error) {
  return error instanceof ApiError && RETRYABLE_CODES.includes(error.code);
}

/** Returns the body of a response that failed only because it may be out of date, or undefined. */
export function getStaleData(error) {
  return error.details?.staleData;
}

export function getRetryDelayMs(error, failureCount) {
  return error.details.retryAfterMs ?? getBackoffDelayMs(failureCount);
}
