import { test } from 'node:test';

import { expectFields } from '../../support/assertions.js';
import { startFileServer } from '../../support/hooks.js';
import { postAlert } from '../../support/records.js';

const server = await startFileServer({ services: { pushGateway: null } });
const device = await server.registerDevice({ pushToken: 'phone', platform: 'ios' });

test('without a relay the audience says that push is not configured', async () => {
  const { body } = await server.dispatcher.post('/staff/alerts/audience', { allCampuses: true });

  expectFields(body, { targetCount: 1, mailingListCount: 3, isPushConfigured: false });
});

test('without a relay a device is told that push is not configured', async () => {
  expectFields((await device.get('/device')).body, { isPushConfigured: false });
});

test('without a relay no push counts as sent', async () => {
  const { body: alert } = await postAlert(server.dispatcher);
  await server.drainJobs();

  const { body } = await server.dispatcher.get(`/staff/alerts/${alert.id}`);

  expectFields(body.delivery, { targetCount: 1, pushAcceptedCount: 0 });
});
