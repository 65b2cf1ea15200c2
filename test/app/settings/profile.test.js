import { act, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, restartApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import { listDevices, openSettings } from '../../support/app/settings.js';

function expectDevice(fields) {
  return waitFor(async () => expect(await listDevices()).toMatchObject([fields]));
}

async function submitCode(code) {
  await pressButton(/Test phone/);
  await fillField('Code', code);
  await pressButton('Enroll this phone');
}

async function enrollPhone() {
  const testDevice = { id: crypto.randomUUID(), label: 'Desk phone' };
  const { code } = await server.requestAsStaff('POST', '/staff/test-devices', testDevice);
  await submitCode(code.toLowerCase());
  await screen.findByRole('button', { name: /This phone gets test alerts/ });
}

test('a campus and a role that were chosen offline reach the server later', async () => {
  const { services } = await openSettings();
  services.network.setOnline(false);

  await pressButton(/Your campus/);
  await pressControl('radio', /South Campus/);
  await pressButton(/Your role/);
  await pressControl('radio', /Faculty/);
  expect(await screen.findByRole('button', { name: /South Campus/ })).toBeOnTheScreen();
  services.network.setOnline(true);

  await expectDevice({ campusId: 'south', role: 'faculty' });
});

test("an extra campus's alert reaches the phone", async () => {
  await openSettings();
  await pressButton(/Alerts from other campuses/);
  await pressControl('checkbox', /South Campus/);
  await pressButton('Close');
  await pressButton('Back');
  await expectDevice({ extraCampusIds: ['south'] });

  await server.sendAlert({ title: 'Fire in Welding', campusIds: ['south'] });

  expect(await screen.findByText('Fire in Welding')).toBeOnTheScreen();
});

test("a chosen language overrides the phone's, also after a restart", async () => {
  const { services } = await openSettings();

  await pressButton(/Language/);
  await pressControl('radio', /Español/);
  await restartApp(services);

  expect(await screen.findByRole('button', { name: 'Ajustes' })).toBeOnTheScreen();
  await expectDevice({ language: 'es' });
});

test("staff's code enrolls the phone for test alerts", async () => {
  await openSettings();
  await enrollPhone();
  await pressButton('Back');

  await server.sendAlert({ mode: 'test', title: 'Weekly check' });

  expect(await screen.findByText(/Weekly check/)).toBeOnTheScreen();
});

test('a wrong code is refused beside its field', async () => {
  await openSettings();

  await submitCode('AAAAAA');

  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

test('an enrolled phone can stop its test alerts', async () => {
  await openSettings();
  await enrollPhone();

  await pressButton(/Test phone/);
  await pressButton('Stop test alerts');

  await screen.findByRole('button', { name: /For safety staff/ });
  expect(await server.requestAsStaff('GET', '/staff/test-devices')).toEqual([]);
});

test("a duty phone's code adds pages to a test phone", async () => {
  await openSettings();
  await enrollPhone();
  const { code } = await server.requestAsStaff('POST', '/staff/duty-devices', { label: 'Patrol' });

  await submitCode(code);

  const name = /gets duty pages\s+This phone gets test alerts/;
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('a duty phone with notifications off does not claim to get pages', async () => {
  await openSettings({
    preparePhone: ({ permissions }) => permissions.setPromptAnswer('notifications', 'denied'),
  });
  const { code } = await server.requestAsStaff('POST', '/staff/duty-devices', { label: 'Patrol' });

  await submitCode(code);

  expect(await screen.findByRole('button', { name: /Notifications are off/ })).toBeOnTheScreen();
});

test('a tap on a page opens its link in the browser', async () => {
  const { services } = await openSettings();
  const dutyUrl = 'https://safety.example.edu/console/tips';

  await act(async () => services.pushGateway.tapNotification({ dutyUrl }));

  expect(services.links.openedUrls).toEqual([dutyUrl]);
});
