import { screen } from '@testing-library/react-native';

import { pressButton, renderOnboardedApp, restartApp } from '../../support/app/renderApp.js';

const RENDER_ERROR = new Error('MapView failed to render');

async function causeRenderError() {
  const { services } = await renderOnboardedApp();
  services.map.MapView = () => {
    throw RENDER_ERROR;
  };
  await pressButton('Maps');
  await screen.findByText('Something went wrong');
  return services;
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('after a render error the police can still be called', async () => {
  const services = await causeRenderError();

  await pressButton(/College Police/);

  expect(services.dialer.dialedNumbers).toEqual(['(555) 555-0111']);
});

test('a render error is reported', async () => {
  const services = await causeRenderError();

  expect(services.crashReporter.reportedErrors).toEqual([RENDER_ERROR]);
});

test('unreadable storage still offers the public emergency number', async () => {
  const { services } = await renderOnboardedApp();
  services.storage.readError = new Error('Storage is locked');
  await restartApp(services);

  await pressButton(/Emergency services/);

  expect(services.dialer.dialedNumbers).toEqual(['911']);
});

test('trying again after a read error finds the stored data intact', async () => {
  const { services } = await renderOnboardedApp();
  services.storage.readError = new Error('Storage is locked');
  await restartApp(services);

  services.storage.readError = null;
  await pressButton('Try again');

  expect(await screen.findByText('North Campus')).toBeOnTheScreen();
});
