import { MINUTE_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { advanceTimers } from '../../support/app/environment.js';
import { createPhone } from '../../support/app/phone.js';
import { pressButton, renderApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import { launchHeadlessApp } from '../../support/app/walk.js';
import { capturedAt, requester, walker } from '../../support/releases/1.0.0/phones.json';

/** Returns a phone that holds `storedItems`, with its clock at the time when they were stored. */
function restorePhone({ photos, ...storedItems }) {
  jest.setSystemTime(new Date(capturedAt));
  const services = createPhone(server.phoneUrl);
  for (const [serviceName, items] of Object.entries(storedItems)) {
    Object.entries(items).forEach(([key, json]) => services[serviceName].items.set(key, json));
  }
  Object.entries(photos).forEach(([id, base64]) => services.photos.photoFiles.set(id, base64));
  return services;
}

function getDeviceId({ secureStorage }) {
  return JSON.parse(secureStorage.credentials).id;
}

/** `sql` selects one column named `value`, and receives the id of `phone` as $1. */
function expectStoredValues(phone, sql, expectedValues) {
  return waitFor(async () => {
    const rows = await server.queryRows(sql, [getDeviceId(phone)]);
    expect(rows.map((row) => row.value).sort()).toEqual(expectedValues);
  });
}

describe('offline, after an update from 1.0.0', () => {
  beforeEach(async () => {
    const services = restorePhone(walker);
    services.network.setOnline(false);
    await renderApp(services);
  });

  test('the active alert has its banner', async () => {
    expect(await screen.findByText('Water main break')).toBeOnTheScreen();
  });

  test('the open walk goes on', async () => {
    await pressButton('Friend Walk');

    expect(await screen.findByRole('button', { name: "I've arrived" })).toBeOnTheScreen();
  });

  test('the tip draft is kept', async () => {
    await pressButton(/^Report a Tip/);

    expect(await screen.findByDisplayValue('Draft description')).toBeOnTheScreen();
  });

  test("an anonymous tip's code is kept", async () => {
    await pressButton(/^Report a Tip/);
    await pressButton(/^My Tips/);

    expect(await screen.findByText(/6GXET3/)).toBeOnTheScreen();
  });

  test('the chat is kept', async () => {
    await pressButton(/^Chat/);

    expect(await screen.findByText('Sent message')).toBeOnTheScreen();
  });

  test('a saved recipient is kept', async () => {
    await pressButton(/^I'm OK/);

    expect(await screen.findByRole('radio', { name: 'Jordan' })).toBeOnTheScreen();
  });

  test('the emergency details are kept', async () => {
    await pressButton('Settings');
    await pressButton('My emergency details');

    expect(await screen.findByDisplayValue('Text only')).toBeOnTheScreen();
  });
});

describe('a walker that reconnects after an update from 1.0.0', () => {
  beforeEach(async () => {
    await server.restoreRelease('1.0.0');
    await launchHeadlessApp(restorePhone(walker));
  });

  test('delivers the queued tip with its photo', () =>
    expectStoredValues(
      walker,
      'SELECT description AS value FROM tips WHERE device_id = $1 AND has_photo',
      ['Pending description with a photo', 'Sent description with a photo']
    ));

  test('delivers the queued anonymous tip', () =>
    waitFor(async () => {
      await advanceTimers(MINUTE_MS / 10);
      const tips = await server.queryRows('SELECT description FROM tips WHERE anonymous');
      expect(tips).toContainEqual({ description: 'Pending anonymous description' });
    }));

  test('delivers the queued chat message', () =>
    expectStoredValues(
      walker,
      `SELECT body AS value FROM messages
       WHERE conversation_id = (SELECT id FROM conversations WHERE device_id = $1)`,
      ['Pending message', 'Sent message']
    ));

  test('delivers the queued recipient', () =>
    expectStoredValues(walker, 'SELECT name AS value FROM recipients WHERE device_id = $1', [
      'Jordan',
      'Robin',
    ]));

  test('delivers the queued shares', () =>
    expectStoredValues(walker, 'SELECT type AS value FROM share_events WHERE device_id = $1', [
      'imOk',
      'shareMap',
    ]));

  test("adds the buffered point to the open walk's path", () =>
    expectStoredValues(
      walker,
      `SELECT count(*)::integer AS value FROM walk_points
       WHERE walk_id = (SELECT id FROM walks WHERE device_id = $1 AND state = 'active')`,
      [3]
    ));
});

describe('a phone with a queued help request that reconnects after an update from 1.0.0', () => {
  beforeEach(async () => {
    await server.restoreRelease('1.0.0');
    await launchHeadlessApp(restorePhone(requester));
  });

  test('delivers the request with its answers', () =>
    expectStoredValues(
      requester,
      'SELECT room AS value FROM help_requests WHERE device_id = $1 AND is_hurt',
      ['214']
    ));

  test("delivers the request's message", () =>
    expectStoredValues(
      requester,
      `SELECT body AS value FROM messages JOIN help_requests USING (conversation_id)
       WHERE device_id = $1`,
      ['The door does not lock']
    ));

  test('delivers the quiet period', () =>
    expectStoredValues(
      requester,
      'SELECT quiet_until IS NOT NULL AS value FROM devices WHERE id = $1',
      [true]
    ));
});
