import { createApiClient, registerDevice } from './apiClient.js';
import { ADMIN_LOGIN, DISPATCHER_LOGIN } from '../../dev/logins.js';
import { SESSION_COOKIE } from '../../server/src/infrastructure/http/access.js';
import { createSession } from '../../server/src/staff/sessions/service.js';

// A session that is created in the year 3000 does not expire when a test advances the clock.
const FUTURE_CLOCK = { getCurrentTime: () => new Date('3000-01-01') };

async function signInDirectly(pool, { email }) {
  const { rows } = await pool.query('SELECT id, name FROM staff_users WHERE email = $1', [email]);
  const [{ id, name }] = rows;
  return { id, name, sessionToken: await createSession({ clock: FUTURE_CLOCK }, pool, id) };
}

function createStaffClient(url, session) {
  const headers = { cookie: `${SESSION_COOKIE}=${session.sessionToken}` };
  return { ...createApiClient(url, { headers }), ...session };
}

/** Signs in the demo district's two staff users, and resolves to `createClients(url)`. */
export async function signInStaff(pool) {
  const adminSession = await signInDirectly(pool, ADMIN_LOGIN);
  const dispatcherSession = await signInDirectly(pool, DISPATCHER_LOGIN);

  return (url) => ({
    visitor: createApiClient(url),
    admin: createStaffClient(url, adminSession),
    dispatcher: createStaffClient(url, dispatcherSession),
    registerDevice: (profile) => registerDevice(url, profile),
  });
}

/** Inserts North Campus devices whose token and push token are both "device-<number>". */
export function insertDevices(pool, deviceCount) {
  return pool.query({
    text: `INSERT INTO devices (token_hash, push_token, platform, campus_id, role, created_at)
     SELECT translate(encode(sha256(token::bytea), 'base64'), '+/=', '-_'), token,
       (ARRAY['ios', 'android'])[number % 2 + 1], 'north', 'student', now()
     FROM generate_series(1, $1) AS number, concat('device-', number) AS token
     RETURNING id, push_token AS token`,
    values: [deviceCount],
    query_timeout: 120_000,
  });
}
