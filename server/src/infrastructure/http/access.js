import { ApiError } from '../errors.js';

export const SESSION_COOKIE = 'quadlight_session';

// Route options. A route that has none of them is closed to everyone but admins.
export const PUBLIC = { config: { access: 'public' } };
export const DEVICE = { config: { access: 'device' } };
// Like DEVICE, for a background request whose token lookup may wait 250 ms for a shared query.
export const DEVICE_UPLOAD = { config: { access: 'device', deviceLoaderName: 'upload' } };
export const STAFF = { config: { access: 'staff' } };

export function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}

export function requireSameOrigin({ publicUrl }, { origin, host }) {
  // `http://${host}` is the origin of a server that is reached without its proxy, as on localhost.
  if (origin !== undefined && origin !== publicUrl && origin !== `http://${host}`) {
    throw new ApiError(403, 'forbidden', 'The Origin header names another site');
  }
}
