import { reauthenticationSchema, signInSchema } from '@quadlight/common/schemas/staff.js';
import { SECOND_MS } from '@quadlight/common/time.js';

import {
  createBrowserLookup,
  KNOWN_BROWSER_LIFETIME_MS,
  rememberBrowser,
} from './knownBrowsers.js';
import { replaceRecoveryCodes, signIn, signOut } from './service.js';
import { pickFields } from '../../infrastructure/database/rows.js';
import {
  PUBLIC,
  requireSameOrigin,
  SESSION_COOKIE,
  STAFF,
} from '../../infrastructure/http/access.js';
import { createFairQueue } from '../../infrastructure/limits/fairQueue.js';
import { createSharedRateLimit } from '../../infrastructure/rateLimits.js';

const BROWSER_COOKIE = 'quadlight_browser';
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
  // A password check takes about 250 ms of CPU time.
  const signInQueue = createFairQueue({ concurrency: 1, maxClientSize: 12, maxSize: 24 });
  const listBrowserEmails = createBrowserLookup(context);
  const cookieOptions = {
    path: '/',
    httpOnly: true,
    sameSite: 'strict',
    secure: config.publicUrl.startsWith('https:'),
  };
  const browserCookieOptions = {
    ...cookieOptions,
    path: '/staff/session',
    maxAge: KNOWN_BROWSER_LIFETIME_MS / SECOND_MS,
  };

  /** `limits` lists the `[rateLimit, key]` pairs that count this attempt. A success resets them. */
  async function attemptSignIn(credentials, limits) {
    for (const [rateLimit, key] of limits) {
      await rateLimit.consumeAttempt(key);
    }
    const session = await signIn(context, credentials);
    await Promise.all(limits.map(([rateLimit, key]) => rateLimit.resetAttempts(key)));
    return session;
  }

  function signInKnownBrowser(credentials, browserToken) {
    const limits = [[clientLimit, `${credentials.email} ${browserToken}`]];
    return signInQueue.runPriorityTask(() => attemptSignIn(credentials, limits));
  }

  function signInNewBrowser(credentials, ip) {
    const limits = [
      [clientLimit, `${credentials.email} ${ip}`],
      [accountLimit, credentials.email],
    ];
    return signInQueue.runTask(ip, () => attemptSignIn(credentials, limits));
  }

  app.post('/staff/session', PUBLIC, async ({ headers, body, ip }, reply) => {
    requireSameOrigin(config, headers);
    const credentials = signInSchema.parse(body);
    const sentToken = app.parseCookie(headers.cookie ?? '')[BROWSER_COOKIE];
    const knownEmails = await listBrowserEmails(sentToken);
    const { staffUser, token } = knownEmails.includes(credentials.email)
      ? await signInKnownBrowser(credentials, sentToken)
      : await signInNewBrowser(credentials, ip);
    const knownToken = knownEmails.length > 0 ? sentToken : undefined;
    const browserToken = await rememberBrowser(context, staffUser.id, knownToken);
    reply.header('set-cookie', [
      app.serializeCookie(SESSION_COOKIE, token, cookieOptions),
      app.serializeCookie(BROWSER_COOKIE, browserToken, browserCookieOptions),
    ]);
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
