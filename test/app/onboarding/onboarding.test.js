import { screen } from '@testing-library/react-native';

import { createPhone } from '../../support/app/phone.js';
import { pressButton, pressControl, renderApp, waitForSync } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

async function chooseProfile() {
  await pressButton('Get started');
  await pressControl('radio', 'South Campus');
  await pressButton('Continue');
  await pressControl('radio', 'Faculty');
  await pressButton('Continue');
}

function renderOfflineApp() {
  const services = createPhone(server.phoneUrl);
  services.network.setOnline(false);
  return renderApp(services);
}

test('it asks for notifications and then for the location', async () => {
  const { services } = await renderApp();

  await chooseProfile();
  await pressButton('Finish setup');
  await screen.findByRole('button', { name: 'Maps' });

  expect(services.permissions.requestedNames).toEqual(['notifications', 'location']);
});

test('"I also go to" follows a second campus from the campus step', async () => {
  const { store } = await renderApp();
  await pressButton('Get started');
  await pressControl('radio', 'South Campus');

  await pressControl('checkbox', 'North Campus');
  await pressButton('Continue');
  await pressControl('radio', 'Faculty');
  await pressButton('Continue');
  await pressButton('Finish setup');
  await waitForSync(store);

  expect(await server.queryRows('SELECT campus_id, extra_campus_ids FROM devices')).toEqual([
    { campusId: 'south', extraCampusIds: ['north'] },
  ]);
});

test('it names the choice that is missing', async () => {
  await renderApp();

  await pressButton('Get started');
  await pressButton('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose your campus to continue.');
});

test('going back keeps the choices', async () => {
  await renderApp();
  await chooseProfile();
  await screen.findByText('Two permissions');

  await pressButton('Back');

  expect(screen.getByRole('radio', { name: 'Faculty' })).toBeChecked();
});

test('a first launch with no network offers the public emergency number', async () => {
  const { services } = await renderOfflineApp();

  await pressButton('Emergency');
  await pressButton('Call');

  expect(services.dialer.dialedNumbers).toEqual(['911']);
});

test('the campuses appear by themselves when the network returns', async () => {
  const { services } = await renderOfflineApp();
  await pressButton('Get started');
  await screen.findByText("Can't load the campuses");

  services.network.setOnline(true);

  expect(await screen.findByRole('radio', { name: 'North Campus' })).toBeOnTheScreen();
});

test('onboarding finishes offline and registers one device later', async () => {
  const { services, store } = await renderApp();
  await chooseProfile();
  services.network.setOnline(false);
  await pressButton('Finish setup');
  await screen.findByText('Not connected');

  services.network.setOnline(true);
  await waitForSync(store);

  expect(await server.queryRows('SELECT campus_id, role FROM devices')).toEqual([
    { campusId: 'south', role: 'faculty' },
  ]);
});
