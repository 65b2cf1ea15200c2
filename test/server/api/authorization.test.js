import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createOwner, createValidBody, listRoutes } from './support.js';
import { SESSION_COOKIE } from '../../../server/src/infrastructure/http/access.js';
import { FRAME_HANDLERS } from '../../../server/src/sockets.js';
import { createSession } from '../../../server/src/staff/sessions/service.js';
import { createApiClient } from '../../support/apiClient.js';
import { startFileServer } from '../../support/hooks.js';

const server = await startFileServer();

const STAFF = ['dispatcher', 'admin'];
const DEVICES = ['otherDevice', 'device'];
const EVERYONE = ['visitor', 'watcher', ...DEVICES, ...STAFF];

// The first matching rule applies, so a new route is expected to be for admins until it is listed.
const ACCESS_RULES = [
  [
    /^GET \/(district|campuses|contacts|mappoints|guides|alerts|healthz|readyz|location)?$/,
    EVERYONE,
  ],
  [/^GET \/(tiles\/|feeds\/|assets\/|console|w\b)/, EVERYONE],
  [/^GET \/alert-photos\//, EVERYONE],
  [/^GET \/(a\/:alertId|display|privacy)$/, EVERYONE],
  [/^POST \/(device|tips|staff\/session|account\/[\w-]+)$/, EVERYONE],
  [/ \/walks\/:token/, EVERYONE],
  [/ \/(r|responders)\b/, EVERYONE],
  [/ \/integrations\//, []],
  [/ \/device\/check-ins\//, DEVICES],
  [/ \/(device|recipients|conversations)\/.*:id/, ['device']],
  [/ \/(device|recipients|conversations|shares|tips\/mine|walks|help-requests)/, DEVICES],
  [/^POST \/safety-timers$/, DEVICES],
  [/ \/staff\/(session|status|alerts|alert-templates|test-devices|tips|conversations)\b/, STAFF],
  [/ \/staff\/(walks|help-requests|cap-drafts)\b/, STAFF],
  [/ \/staff\/(alert-photos|scheduled-alerts)\b/, STAFF],
  [/ \/staff\/incidents(?!.*\/hold$)/, STAFF],
  [/^GET \/staff\/duty-devices$/, STAFF],
  [/^GET \/staff\/campuses\/names$/, STAFF],
  [/^GET \/staff\/preset-replies$/, STAFF],
  [/^(GET|PATCH|POST) \/staff\/records\b/, STAFF],
  [/./, ['admin']],
];

async function createStaffClient({ id }) {
  const token = await createSession(server.context, server.pool, id);
  return createApiClient(server.url, { headers: { cookie: `${SESSION_COOKIE}=${token}` } });
}

async function createCallers({ device, walk }) {
  const watcherCredentials = {
    headers: { authorization: `Bearer ${walk.token}` },
    socketQuery: `walkToken=${walk.token}`,
  };
  return {
    visitor: server.visitor,
    watcher: createApiClient(server.url, watcherCredentials),
    otherDevice: await server.registerDevice(),
    device,
    dispatcher: await createStaffClient(server.dispatcher),
    admin: await createStaffClient(server.admin),
  };
}

async function listAdmittedCallers(owner, isAdmitted) {
  const callerNames = [];
  for (const [callerName, client] of Object.entries(await createCallers(owner))) {
    if (await isAdmitted(client, callerName)) {
      callerNames.push(callerName);
    }
  }
  return callerNames;
}

for (const { method, url, name } of listRoutes(server)) {
  const [, expectedCallers] = ACCESS_RULES.find(([pattern]) => pattern.test(name));

  test(`${name} admits ${expectedCallers.join(', ') || 'none of the callers'}`, async () => {
    const owner = await createOwner(server);

    const callers = await listAdmittedCallers(owner, async (client, callerName) => {
      const body = method === 'GET' ? undefined : createValidBody();
      const { code } = (await client.sendRequest(method, owner.fillPath(url), body)).body;
      const isOwnedRecord = url.includes(':id') && expectedCallers !== EVERYONE;
      const isHidden = code === 'not_found' && DEVICES.includes(callerName) && isOwnedRecord;
      return code !== 'unauthorized' && code !== 'forbidden' && !isHidden;
    });

    assert.deepEqual(callers, expectedCallers);
  });
}

for (const type of Object.keys(FRAME_HANDLERS)) {
  const expectedCallers =
    type === 'ping' ? ['watcher', ...DEVICES, ...STAFF] : ['device', ...STAFF];

  test(`the event ${type} admits ${expectedCallers.join(', ')}`, async () => {
    const owner = await createOwner(server);

    const callers = await listAdmittedCallers(owner, async (client) => {
      const socket = await client.openSocket().catch(() => null);
      // Frames are handled in order, so any refusal arrives before this pong.
      socket?.sendFrame(type, { ...createValidBody(), ...owner.frameIds });
      socket?.sendFrame('ping');
      await socket?.waitForFrame('pong');
      return socket?.listFrameData('error').length === 0;
    });

    assert.deepEqual(callers, expectedCallers);
  });
}
