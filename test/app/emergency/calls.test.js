import { screen } from '@testing-library/react-native';

import { startQuietPeriod } from '../../../src/state/quiet/actions.js';
import { listTexts } from '../../support/app/queries.js';
import { pressButton, renderOnboardedApp, restartApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

function addContact(fields) {
  const contact = { id: crypto.randomUUID(), campusId: 'north', kind: 'emergency', ...fields };
  return server.requestAsStaff('POST', '/staff/contacts', contact);
}

async function openEmergencyOptions() {
  const app = await renderOnboardedApp();
  await pressButton('Emergency');
  return app;
}

test("the campus's numbers are split into emergency and non-emergency", async () => {
  await openEmergencyOptions();

  expect(listTexts(/^(\(555\)|Non-emergency)/)).toEqual([
    '(555) 555-0111',
    '(555) 555-0199',
    'Non-emergency',
    '(555) 555-0112',
    '(555) 555-0113',
    '(555) 555-0114',
  ]);
});

test.each([
  ['Call', ['(555) 555-0113']],
  ['Cancel', []],
])('pressing %s on the confirm sheet dials %j', async (buttonName, expectedNumbers) => {
  const { services } = await openEmergencyOptions();

  await pressButton(/Safety escort/);
  await pressButton(buttonName);

  expect(services.dialer.dialedNumbers).toEqual(expectedNumbers);
});

test('calling works after a launch with the server down', async () => {
  const { services } = await renderOnboardedApp();
  await server.setReachable(false);
  await restartApp(services);

  await pressButton('Call College Police');
  await pressButton('Call now');

  expect(services.dialer.dialedNumbers).toEqual(['(555) 555-0111']);
});

test('a device without a dialer shows the number', async () => {
  const { services } = await renderOnboardedApp();
  services.dialer.isAvailable = false;

  await pressButton('Call College Police');
  await pressButton('Call now');

  expect(await screen.findByText("The call didn't start")).toBeOnTheScreen();
  expect(screen.getByText('(555) 555-0111')).toBeOnTheScreen();
});

test('a contact that an admin adds appears without a restart', async () => {
  await openEmergencyOptions();

  await addContact({ name: 'Health center', phone: '555-0150' });

  expect(await screen.findByText('Health center')).toBeOnTheScreen();
});

test('the confirm sheet spells out an extension', async () => {
  await addContact({ name: 'Health center', phone: '555-0150 ext. 42' });
  await openEmergencyOptions();

  await pressButton(/Health center/);

  expect(screen.getByText("If you're asked for an extension, dial 42.")).toBeOnTheScreen();
});

test('the public emergency number is listed once when it is also a contact', async () => {
  await addContact({ name: 'County dispatch', phone: '555.555.0199' });

  await openEmergencyOptions();

  expect(listTexts(/0199/)).toEqual(['555.555.0199']);
});

test('the countdown plays haptics', async () => {
  const { services } = await renderOnboardedApp();

  await pressButton('Call College Police');

  expect(services.haptics.playedFeedback).toContain('impact');
});

test('in quiet mode the countdown plays no haptics', async () => {
  const { services, store } = await renderOnboardedApp();
  startQuietPeriod(store);

  await pressButton('Call College Police');

  expect(services.haptics.playedFeedback).toEqual([]);
});
