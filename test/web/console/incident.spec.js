import { MINUTE_MS } from '@quadlight/common/time.js';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';

import { createFix } from '../../support/buildings.js';
import { createPoint, postAlert, postResponder, postTip } from '../../support/records.js';
import { expectAccessible } from '../../support/web/accessibility.js';
import { expect, openConsolePage, test } from '../../support/web/fixtures.js';
import { getButton, getField, getRows } from '../../support/web/locators.js';
import { postMapPoint } from '../../support/web/mapData.js';
import {
  createBuildings,
  createHelpRequest,
  LIBRARY,
  postMemberMessage,
} from '../../support/web/queueRecords.js';

const VIEWPORT = { width: 1366, height: 650 };

test.use({ viewport: VIEWPORT });

const getFeedRows = (page) => getRows(page, 'Live feed');
const getFeedRow = (page, hasText) => getFeedRows(page).filter({ hasText });
const sendText = ({ device, conversationId }, body) =>
  postMemberMessage(device, conversationId, body);

async function listMessages({ device, conversationId }) {
  return (await device.get(`/conversations/${conversationId}/messages`)).body;
}

async function submitDialog(page, buttonName) {
  await getButton(page.getByRole('dialog'), buttonName).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function addLogEntries(server, alertId, count) {
  for (let number = 1; number <= count; number += 1) {
    await server.admin.post(`/staff/incidents/${alertId}/log-entries`, {
      body: `Entry ${number}.`,
    });
  }
}

test('two dispatchers take an incident from its first request to its export', async ({
  page,
  browser,
  server,
  openConsole,
}) => {
  test.slow();
  await createBuildings(server);
  const library = (await server.visitor.get('/mappoints')).body.find(
    ({ name }) => name === 'Library'
  );
  const hurtRequest = await createHelpRequest(server, { ...LIBRARY, room: '214', isHurt: true });
  const { body: alert } = await postAlert(server.dispatcher, { title: 'Lockdown' });
  const colleaguePage = await browser.newPage({ baseURL: server.url });
  await openConsole('/incidents');
  await openConsolePage(colleaguePage, server, '/incidents', server.admin);
  const shelters = [];

  await test.step('one replies to a text in the feed', async () => {
    await Promise.all(
      ['Room 214', '105'].map((room) => createHelpRequest(server, { ...LIBRARY, room }))
    );
    await sendText(hurtRequest, 'He just went into Science');
    await getButton(getFeedRow(page, 'He just went into Science'), 'Reply').click();
    await getField(page, 'Reply').fill('Stay down.');
    await page.keyboard.press('Enter');

    await expect(getFeedRow(colleaguePage, 'Stay down.')).toContainText(server.dispatcher.name);
    await getButton(page, 'Close').click();
  });

  await test.step('the other asks the roll call, and both see the totals', async () => {
    const devices = await Promise.all([1, 2, 3].map(() => server.registerDevice()));
    await getButton(colleaguePage, 'Are you safe?').click();
    await submitDialog(colleaguePage, 'Ask');
    for (const [index, room] of ['214', 'rm 214', '300'].entries()) {
      const answer = { status: 'sheltering', buildingId: library.id, room, personCount: 14 };
      const { body } = await devices[index].put(`/device/check-ins/${alert.id}`, answer);
      shelters.push({ ...body, device: devices[index] });
    }

    await expect(getRows(page, 'Totals')).toHaveText([
      '1 hurt',
      '3 need help',
      '28 sheltering',
      '0 safe',
      '0 not on campus',
      /^\d not answered$/,
    ]);
    await expectAccessible(getButton(page, 'Ask again'));
  });

  await test.step('one messages a room and marks it reached, and the other sees it', async () => {
    await page.getByRole('link', { name: 'Library', exact: true }).click();
    await getButton(page, 'Message: 214').click();
    await getField(page, 'Message').fill('Police are at your door.');
    await submitDialog(page, 'Send to 4 phones');
    await getButton(getRows(page, 'Rooms').first(), 'Mark reached').click();
    await colleaguePage.mouse.move(0, 0);

    expect(await listMessages(shelters[0])).toMatchObject([{ body: 'Police are at your door.' }]);
    await expect(getFeedRow(colleaguePage, 'Message to 4 phones')).toContainText('Library · 214');
    await expect(colleaguePage.getByRole('row', { name: /Library/ })).toContainText('1 of 3');
  });

  await test.step('bulk actions leave the hurt request, which is handled by itself', async () => {
    await getButton(page, 'Acknowledge all').click();
    await submitDialog(page, 'Acknowledge 2 requests');
    await getButton(page, 'Resolve all').click();
    await expect(page.getByRole('dialog')).toContainText('Left out: 1 marked hurt.');
    await page.getByRole('radio', { name: 'Helped' }).check();
    await submitDialog(page, 'Resolve 2 requests');

    await getRows(page, 'Rooms').getByRole('link', { name: /Hurt/ }).click();
    await getButton(page, 'Acknowledge').click();
    await expect(getButton(page, 'Acknowledged')).toBeVisible();
    const { body: responder } = await postResponder(server.admin, hurtRequest.id);
    await server.visitor.put(`/responders/${responder.token}/status`, { status: 'onScene' });
    await getButton(page, 'Resolve').click();
    await page.getByRole('radio', { name: 'Helped' }).check();
    await submitDialog(page, 'Resolve');
  });

  await test.step('the other logs a note, and the all-clear lists the room not reached', async () => {
    await getField(colleaguePage, 'Add to the log').fill('Suspect in custody.');
    await colleaguePage.keyboard.press('Enter');
    await expect(getFeedRow(colleaguePage, 'Suspect in custody.')).toBeVisible();
    await getButton(colleaguePage, 'All clear').click();

    await expect(getRows(colleaguePage, 'Rooms not reached')).toHaveText([
      'Library · 300: 14 sheltering',
    ]);
    await submitDialog(colleaguePage, 'Send all clear');
    await colleaguePage.close();
  });

  // expectAccessible narrowed the page, where an open request replaces the incident's actions.
  await page.setViewportSize(VIEWPORT);
  await page.getByRole('link', { name: 'After-action record' }).click();
  await expect(page.getByRole('table', { name: 'Timeline' })).toContainText(
    'He just went into Science'
  );
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export').click(),
  ]);
  const rows = parse(await readFile(await download.path()), { columns: true, bom: true });
  const expectedEvents = [
    'Request received',
    'Alert sent',
    'Text',
    'Reply',
    'Roll call',
    'Message to 4 phones',
    'Room reached',
    'Resolved 2 requests',
    'Officer reported on scene',
    'Log',
    'All clear sent',
  ];
  const events = [...new Set(rows.map((row) => row.Event))];
  expect(events.filter((event) => expectedEvents.includes(event))).toEqual(expectedEvents);
});

test('a new request and its alarm do not move the row under the pointer', async ({
  page,
  server,
  openConsole,
}) => {
  await postAlert(server.dispatcher);
  await openConsole('/incidents');
  const row = getFeedRow(page, 'Alert sent');
  await row.click();
  const expectedBox = await row.boundingBox();

  await createHelpRequest(server);

  await expect(getButton(page, '1 new')).toBeVisible();
  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('a text on an older page is read only once it is scrolled into view', async ({
  page,
  server,
  openConsole,
}) => {
  const { body: alert } = await postAlert(server.dispatcher);
  const helpRequest = await createHelpRequest(server);
  await sendText(helpRequest, 'Far down');
  await addLogEntries(server, alert.id, 52);
  await sendText(helpRequest, 'On top');
  await page.clock.install();
  await openConsole('/incidents');
  const listReadFlags = async () => {
    await page.clock.fastForward(1000);
    return (await listMessages(helpRequest)).map(({ readAt }) => readAt !== null);
  };
  await expect.poll(listReadFlags, { intervals: [100] }).toEqual([false, true]);

  await getFeedRows(page).first().hover();

  await expect
    .poll(() => page.mouse.wheel(0, 5000).then(listReadFlags), { intervals: [100] })
    .toEqual([true, true]);
});

test('a request opens at its first unread text, and later ones are read once in view', async ({
  page,
  server,
  openConsole,
}) => {
  const helpRequest = await createHelpRequest(server);
  for (const body of ['One is bleeding', 'We hear shouting. '.repeat(50), 'He left']) {
    await sendText(helpRequest, body);
  }
  const listReadFlags = async () =>
    (await listMessages(helpRequest)).map(({ readAt }) => readAt !== null);
  const log = page.getByRole('log');

  await openConsole(`/?request=${helpRequest.id}`);
  await expect(log.getByText('One is bleeding')).toBeInViewport();
  await expect.poll(listReadFlags).toEqual([true, false, false]);

  // The log scrolls back to the second text when the first one's receipt reaches the page.
  await expect.poll(() => log.press('End').then(listReadFlags)).toEqual([true, true, true]);
});

test('at phone width a building opens with its first room in view', async ({
  page,
  server,
  openConsole,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await createBuildings(server);
  await postAlert(server.dispatcher);
  await createHelpRequest(server, { ...LIBRARY, room: '214' });
  await openConsole('/incidents');

  await page.getByRole('link', { name: 'Library', exact: true }).click();

  await expect(getButton(page, 'Mark reached')).toBeInViewport();
});

test('an open request shows its position and trail', async ({ page, server, openConsole }) => {
  const { body: alert } = await postAlert(server.dispatcher);
  const { id, device } = await createHelpRequest(server);
  const points = [createPoint({ ageMs: 10 }), createPoint({ northM: 30 })];
  await device.post(`/device/help-requests/${id}/points`, { sentAt: new Date(), points });

  await openConsole(`/incidents/${alert.id}?request=${id}`);

  await expect(page.locator('.position-dot')).toBeInViewport();
  await expect(page.locator('.path-line')).toHaveAttribute('d', /L/);
});

test('the zoom buttons cover no building’s marker', async ({ page, server, openConsole }) => {
  // At zoom 17 these buildings would be in opposite corners of the map.
  const positions = { Science: createFix(-220, 70), Union: createFix(220, -70) };
  for (const [name, { lat, lng }] of Object.entries(positions)) {
    await postMapPoint(server.admin, { type: 'building', name, lat, lng });
    await createHelpRequest(server, { lat, lng });
  }
  await postAlert(server.dispatcher);

  await openConsole('/incidents');

  const markerBox = await page.getByRole('link', { name: /^Union:/ }).boundingBox();
  const buttonBox = await getButton(page, 'Zoom in').boundingBox();
  expect(markerBox.x + markerBox.width).toBeLessThan(buttonBox.x);
});

test('an anonymous tip is unread until a dispatcher marks it', async ({
  page,
  server,
  openConsole,
}) => {
  await postAlert(server.dispatcher);
  await postTip(server.visitor, { anonymous: true });
  await openConsole('/incidents');
  await expect(getButton(page, 'Unread 1')).toBeVisible();

  await getButton(getFeedRows(page).first(), 'Mark read').click();

  await expect(getButton(page, 'Unread 0')).toBeVisible();
});

test('after 15 minutes a reminder on any page leads to an update, which ends it', async ({
  page,
  server,
  openConsole,
}) => {
  await postAlert(server.dispatcher);
  await server.advanceClock(15 * MINUTE_MS);
  await openConsole('/tips');

  await getButton(page, 'Write an update').click();
  await getField(page, 'Message').fill('Stay where you are.');
  await submitDialog(page, 'Send update');

  await expect(page.getByText(/No update since/)).toBeHidden();
});
