import { formatCoordinates, offsetPosition } from '@quadlight/common/geometry.js';
import { createMapsUrl } from '@quadlight/common/mapLinks.js';
import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';

import { createPoint, NORTH_CAMPUS, postAlert } from '../../support/records.js';
import { expect, test as baseTest } from '../../support/web/fixtures.js';
import { sendReply } from '../../support/web/interactions.js';
import {
  getButton,
  getField,
  getMessages,
  getQueueRows,
  getRows,
} from '../../support/web/locators.js';
import {
  createBuildings,
  createHelpRequest,
  LIBRARY,
  postMemberMessage,
} from '../../support/web/queueRecords.js';

const test = baseTest.extend({
  /** `openRequest(fields)` creates a help request and opens it from the queue. */
  openRequest: ({ page, server, openConsole }, provideFixture) =>
    provideFixture(async (fields) => {
      await createBuildings(server);
      await openConsole();
      const helpRequest = await createHelpRequest(server, fields);
      await getQueueRows(page).click();
      return helpRequest;
    }),
});

function getSheet(page) {
  return page.getByRole('region', { name: 'Help request', exact: true });
}

async function getRequestState(device) {
  return (await device.get('/device/help-requests')).body[0].state;
}

async function typeResolutionNote(page) {
  await getButton(page, 'Resolve').click();
  await page.getByRole('radio', { name: 'Helped' }).check();
  await getField(page, 'What happened?').fill('Escorted to the car.');
}

async function resolveRequest(page) {
  await typeResolutionNote(page);
  await getButton(page.getByRole('dialog'), 'Resolve').click();
  await page.getByText('Nothing needs attention').waitFor();
}

test('a position shows its building, accuracy and age', async ({ page, openRequest }) => {
  await openRequest(createPoint({ ...LIBRARY, accuracyM: 15, ageMs: 10 * MINUTE_MS + 5000 }));

  await expect(getSheet(page)).toContainText('Near Library, North Campus');
  await expect(getSheet(page)).toContainText(/Within 49 ft · located 1\d min ago/);
});

test('an off-campus position shows its distance, coordinates and a maps link', async ({
  page,
  openRequest,
}) => {
  const position = offsetPosition(NORTH_CAMPUS, { northM: 3219 });
  await openRequest(position);

  await expect(getSheet(page)).toContainText('Off campus, 2 mi from North Campus');
  await expect(getSheet(page)).toContainText(formatCoordinates(position));
  await expect(page.getByRole('link', { name: 'Open in maps' })).toHaveAttribute(
    'href',
    createMapsUrl(position)
  );
});

test('a call without a position claims neither a call nor a location', async ({
  page,
  openRequest,
}) => {
  await openRequest({ kind: 'call' });

  await expect(getSheet(page)).toContainText(/Opened the dialer.*No location/);
});

test('the member’s details are shown as text', async ({ page, openRequest }) => {
  const fields = {
    name: '<b>Ana</b>',
    callbackPhone: 'ask at desk',
    accessNeeds: 'Deaf',
    room: '204',
  };
  await openRequest(fields);

  for (const text of Object.values(fields)) {
    await expect(getSheet(page)).toContainText(text);
  }
});

test('a late request shows its delay', async ({ page, openRequest }) => {
  const sentAt = new Date();
  await openRequest({ sentAt, requestedAt: addDuration(sentAt, -12 * MINUTE_MS) });

  await expect(getSheet(page)).toContainText('Arrived 12 min late');
});

test('opening a request does not acknowledge it', async ({ page, openRequest }) => {
  const { device } = await openRequest();

  await page.getByText('No messages yet.').waitFor();

  expect(await getRequestState(device)).toBe('open');
});

test('Acknowledge reaches the member', async ({ page, openRequest }) => {
  const { device } = await openRequest();

  await getButton(page, 'Acknowledge').click();

  await expect.poll(() => getRequestState(device)).toBe('acknowledged');
});

test('colleagues see who has a request', async ({ page, server, openRequest }) => {
  const { id } = await openRequest();

  await server.admin.post(`/staff/help-requests/${id}/acknowledge`);

  await expect(getQueueRows(page)).toContainText(`${server.admin.name} has it`);
});

test('a cancellation stays in the queue until it is acknowledged', async ({
  page,
  openRequest,
}) => {
  const { id, device } = await openRequest();
  await device.post(`/device/help-requests/${id}/cancel`);
  await expect(getQueueRows(page)).toContainText('Cancelled on the phone');

  await getButton(page, 'Acknowledge the cancellation').click();

  await expect(page.getByText('Nothing needs attention')).toBeVisible();
});

test('a dispatcher can keep a cancellation and text the person', async ({ page, openRequest }) => {
  const { id, device } = await openRequest();
  await device.post(`/device/help-requests/${id}/cancel`);

  await getButton(page, 'Check on them').click();
  await sendReply(page, 'Are you safe?');

  await expect(getMessages(page)).toHaveText([/Are you safe\?.*Sent/]);
  await expect(getQueueRows(page)).toHaveText([/Dana Ortiz has it.*Cancelled on the phone/]);
});

test('Resolve stops at a message sent while the note was typed', async ({
  page,
  server,
  openRequest,
}) => {
  const { device, conversationId } = await openRequest();
  await typeResolutionNote(page);
  await postMemberMessage(device, conversationId, 'He came back');

  await getButton(page, 'Resolve').click();

  await getButton(page, 'Resolve anyway').waitFor();
  await expect(page.getByRole('dialog')).toContainText('He came back');
  const { body: queue } = await server.admin.get('/staff/help-requests');
  expect(queue).toMatchObject([{ state: 'open', unreadCount: 1 }]);
  await getButton(page, 'Resolve anyway').click();
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
});

test('keeping a changed request open keeps the typed note', async ({ page, openRequest }) => {
  const { id, device } = await openRequest();
  await typeResolutionNote(page);
  await device.patch(`/device/help-requests/${id}`, { isHurt: true });

  await getButton(page, 'Keep it open').click();
  await getButton(page, 'Resolve').click();

  await expect(getField(page, 'What happened?')).toHaveValue('Escorted to the car.');
});

test('two alerts, the place, the room and the reply box fit 1366×650', async ({
  page,
  server,
  openRequest,
}) => {
  await page.setViewportSize({ width: 1366, height: 650 });
  await Promise.all([1, 2].map(() => postAlert(server.admin)));

  await openRequest({ ...LIBRARY, accuracyM: 10, isHurt: true, room: 'Room 214' });

  await expect(getSheet(page).getByText('Library, North Campus')).toBeInViewport({ ratio: 1 });
  await expect(getSheet(page).getByText('Room 214')).toBeInViewport({ ratio: 1 });
  await expect(getField(page, 'Reply')).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('article', { name: 'Gas leak' })).toBeInViewport({ ratio: 1 });
});

test('an active alert and the room both fit a phone’s screen', async ({
  page,
  server,
  openRequest,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await postAlert(server.admin);

  await openRequest({ ...LIBRARY, accuracyM: 10, room: 'Room 214' });

  await expect(page.getByRole('article', { name: 'Gas leak' })).toBeInViewport({ ratio: 1 });
  await expect(getSheet(page).getByText('Room 214')).toBeInViewport({ ratio: 1 });
});

test('a request from a deleted device says that it gets no messages', async ({
  page,
  openRequest,
}) => {
  const { device } = await openRequest();

  await device.delete('/device');

  await expect(page.getByText('so it gets no messages')).toBeVisible();
});

test('a marker on the map opens its request', async ({ page, server, openConsole }) => {
  await createHelpRequest(server, { ...LIBRARY, name: 'Ana' });
  await openConsole();

  await getButton(page, 'Help request: At North Campus').click();

  await expect(getSheet(page)).toContainText('Ana');
});

test('a past request keeps its events and messages in order', async ({ page, openRequest }) => {
  const { id, device } = await openRequest();
  await device.patch(`/device/help-requests/${id}`, { isHiding: true });
  await getButton(page, 'Acknowledge').click();
  await getButton(page, 'Acknowledged').waitFor();
  await sendReply(page, 'We are coming.');
  await expect(getMessages(page)).toHaveText([/Dana Ortiz/]);
  await resolveRequest(page);

  await page.getByRole('link', { name: 'Records' }).click();
  await getRows(page, 'Records').click();

  await expect(page.getByRole('region', { name: 'Timeline' }).getByRole('listitem')).toHaveText([
    /Request received/,
    /Hiding: yes/,
    /Acknowledged by Dana Ortiz/,
    /Message from Dana Ortiz.*We are coming/,
    /Resolved by Dana Ortiz.*Escorted to the car/,
  ]);
});

test('a printed timeline leaves out the console around it', async ({ page, openRequest }) => {
  await openRequest();
  await page.getByRole('link', { name: 'Timeline' }).click();

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByText('Request received')).toBeVisible();
  await expect(page.getByRole('navigation')).toBeHidden();
  await expect(page.getByRole('button')).toHaveCount(0);
});
