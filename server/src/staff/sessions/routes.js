import { reauthenticationSchema, signInSchema } from '@quadlight/common/schemas/staff.js';

import { replaceRecoveryCodes, signIn, signOut } from './service.js';
import { pickFields } from '../../infrastructure/database/rows.js';
import {
  PUBLIC,
  requireSameOrigin,
  SESSION_COOKIE,
  STAFF,
} from '../../infrastructure/http/access.js';
import { createSharedRateLimit } from '../../infrastructure/rateLimits.js';

const SESSION_FIELDS = ['id', 'email', 'name', 'role'];

export function registerSessionRoutes(app, context) {
  const { pool, config } = context;
  const createLimit = (name, attemptCount) =>
    createSharedRateLimit(pool, { name, attemptCount, windowS: 300 });
  // `clientLimit` is below `accountLimit`, so attempts from a single address cannot lock an
  // account.
  const clientLimit = createLimit('signInClient', 10);
  const accountLimit = createLimit('signInAccount', 30);
  const reauthenticationLimit = createLimit('reauthentication', 10);
  const cookieOptions = {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    secure: config.publicUrl.startsWith('https:'),
  };

  app.post('/staff/session', PUBLIC, async ({ headers, body, ip }, reply) => {
    requireSameOrigin(config, headers);
    const credentials = signInSchema.parse(body);
    const clientKey = `${credentials.email} ${ip}`;
    await clientLimit.consumeAttempt(clientKey);
    await accountLimit.consumeAttempt(credentials.email);
    const { staffUser, token } = await signIn(context, credentials);
    await clientLimit.resetAttempts(clientKey);
    await accountLimit.resetAttempts(credentials.email);
    reply.header('set-cookie', app.serializeCookie(SESSION_COOKIE, token, cookieOptions));
    return pickFields(staffUser, SESSION_FIELDS);
  });

  app.get('/staff/session', STAFF, ({ staffUser }) => pickFields(staffUser, SESSION_FIELDS));

  app.post('/staff/session/recovery-codes', STAFF, async ({ staffUser, body }) => {
    const credentials = reauthenticationSchema.parse(body);
    await reauthenticationLimit.consumeAttempt(staffUser.id);
    return replaceRecoveryCodes(context, staffUser, credentials);
  });

  app.delete('/staff/session', STAFF, async ({ staffUser }, reply) => {
    await signOut(context, staffUser);
    const expiredCookie = app.serializeCookie(SESSION_COOKIE, '', { ...cookieOptions, maxAge: 0 });
    return reply.header('set-cookie', expiredCookie).code(204).send();
  });
}
