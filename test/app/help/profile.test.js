import { screen } from '@testing-library/react-native';

import { sendRequestFromHome, expectQueuedRequest } from '../../support/app/help.js';
import {
  fillField,
  pressButton,
  renderOnboardedApp,
  restartApp,
  waitForSync,
} from '../../support/app/renderApp.js';

async function openProfile() {
  const app = await renderOnboardedApp();
  await pressButton('Emergency');
  await pressButton(/My emergency details/);
  return app;
}

test('the details survive a restart and go with a request', async () => {
  const { services } = await openProfile();
  await fillField('Name', ' Maya Ortiz ');
  await fillField('Callback number', '555-0142');
  await fillField('Access needs', 'Deaf, text only');
  await restartApp(services);

  await sendRequestFromHome();

  await expectQueuedRequest({
    name: 'Maya Ortiz',
    callbackPhone: '555-0142',
    accessNeeds: 'Deaf, text only',
  });
});

test('without a request the details stay on the phone', async () => {
  const { services, store } = await openProfile();
  const requestSpy = jest.spyOn(services.httpClient, 'request');

  await fillField('Name', 'Maya Ortiz');
  await pressButton('Done');
  await waitForSync(store);

  expect(requestSpy).toHaveBeenCalled();
  expect(JSON.stringify(requestSpy.mock.calls)).not.toContain('Maya');
});

test('an invalid field shows its error and cannot get a request refused', async () => {
  const { services } = await openProfile();
  await fillField('Access needs', 'x'.repeat(201));
  await fillField('Name', 'Maya');
  await screen.findByText('Use at most 200 characters.');
  await restartApp(services);

  await sendRequestFromHome();

  await expectQueuedRequest({ name: 'Maya', accessNeeds: null });
});
