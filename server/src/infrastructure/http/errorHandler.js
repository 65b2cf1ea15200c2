import { ZodError } from 'zod';

import { ApiError, createUnauthorizedError, createUnknownCampusError } from '../errors.js';

const FOREIGN_KEY_VIOLATION = '23503';
const CODES_BY_STATUS = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_media_type' };

function convertValidationError({ issues: [issue] }) {
  const code = issue.params?.code ?? 'invalid_request';
  const field = issue.path.join('.') || undefined;
  return new ApiError(400, code, `${field ?? 'body'}: ${issue.message}`, { field });
}

/** Converts any thrown value to an ApiError, and logs it when it is a fault of the server. */
export function toApiError(error, logger) {
  if (error instanceof ApiError) {
    if (error.cause) {
      logger.warn({ err: error.cause }, error.message);
    }
    return error;
  }
  if (error instanceof ZodError) {
    return convertValidationError(error);
  }
  if (error.code === FOREIGN_KEY_VIOLATION && error.constraint.endsWith('_campus_id_fkey')) {
    return createUnknownCampusError('campusId');
  }
  if (error.code === FOREIGN_KEY_VIOLATION && error.constraint.endsWith('_device_id_fkey')) {
    // The device was deleted after this request was authenticated.
    return createUnauthorizedError();
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODES_BY_STATUS[error.statusCode];
    return new ApiError(code ? error.statusCode : 400, code ?? 'invalid_request', error.message);
  }
  logger.error({ err: error }, 'Unexpected error');
  return new ApiError(500, 'internal_error', 'Unexpected server error');
}

export function handleError(error, request, reply) {
  const apiError = toApiError(error, request.log);
  if (apiError.status === 429) {
    reply.header('retry-after', Math.ceil(apiError.details.retryAfterMs / 1000));
  }
  return reply.code(apiError.status).type('application/json').send(apiError.toJSON());
}

export function handleUnknownRoute(request, reply) {
  return handleError(new ApiError(404, 'not_found', 'Route not found'), request, reply);
}
