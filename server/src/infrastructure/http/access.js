import fastifyCookie from '@fastify/cookie';

import { authenticateDevice } from '../../devices/authentication.js';
import { authenticateSession } from '../../staff/sessions/service.js';
import { ApiError } from '../errors.js';

export const SESSION_COOKIE = 'quadlight_session';

// Route options. A route that has none of them is closed to everyone but admins.
export const PUBLIC = { config: { access: 'public' } };
export const DEVICE = { config: { access: 'device' } };
export const STAFF = { config: { access: 'staff' } };

export function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export function requireSameOrigin({ publicUrl }, { origin, host }) {
  // A server that is reached without its proxy answers to other names, such as localhost.
  if (origin !== undefined && origin !== publicUrl && origin !== `http://${host}`) {
    throw new ApiError(403, 'forbidden', 'The Origin header names another site');
  }
}

/** Resolves to the staff user whose request or socket upgrade has `headers`. */
export function authenticateStaff(context, headers) {
  requireSameOrigin(context.config, headers);
  return authenticateSession(context, fastifyCookie.parse(headers.cookie ?? '')[SESSION_COOKIE]);
}

/** Checks credentials before the body is read, and sets `request.device` or `request.staffUser`. */
export function enforceAccess(app, context) {
  app.decorateRequest('device', null);
  app.decorateRequest('staffUser', null);

  app.addHook('onRequest', async (request) => {
    const { access = 'admin' } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    if (access === 'device') {
      request.device = await authenticateDevice(context, getBearerToken(request));
      return;
    }
    request.staffUser = await authenticateStaff(context, request.headers);
    if (access === 'admin' && request.staffUser.role !== 'admin') {
      throw new ApiError(403, 'forbidden', 'This route requires the admin role');
    }
  });
}
