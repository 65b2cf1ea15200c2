import { screen } from '@testing-library/react-native';

import { sendSilentRequest } from '../../../src/state/help/actions.js';
import { ringFakeCall } from '../../../src/state/toolbox/actions.js';
import { openChat } from '../../support/app/chat.js';
import { runStaffAction, waitForStatus } from '../../support/app/help.js';
import { fillField, pressButton, renderOnboardedApp } from '../../support/app/renderApp.js';

async function ringOverCampusSheet() {
  const { store } = await renderOnboardedApp();
  await pressButton(/change campus/);
  ringFakeCall(store, 'Mom');
  await screen.findByRole('button', { name: 'Answer' });
}

test("a notification's screen is not opened a second time", async () => {
  const { services } = await openChat();
  await pressButton('Emergency options');

  services.pushGateway.tapNotification({ conversationId: crypto.randomUUID() });
  await screen.findByLabelText('Message');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('a sheet does not cover a screen that opens above its own', async () => {
  await ringOverCampusSheet();

  expect(screen.queryByRole('heading', { name: 'Your campus' })).toBeNull();
});

test('a sheet returns with its screen', async () => {
  await ringOverCampusSheet();

  await pressButton('Decline');

  expect(await screen.findByRole('heading', { name: 'Your campus' })).toBeOnTheScreen();
});

test('returning to Home stops at an unsent form lower in the stack', async () => {
  const { store } = await renderOnboardedApp();
  await pressButton("I'm OK");
  await fillField('Message', 'At the gym');
  sendSilentRequest(store);
  await waitForStatus('noConsole');
  await runStaffAction('resolve');

  await pressButton('Done');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('At the gym')).toBeOnTheScreen();
});
