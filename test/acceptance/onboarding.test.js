import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp, waitForSync } from '../support/app/renderApp.js';

test('check 1: a fresh install is onboarded to a Home with no alerts and an empty history', async () => {
  const { store } = await renderApp();

  await pressButton('Get started');
  await pressControl('radio', 'Central Campus');
  await pressButton('Continue');
  await pressControl('radio', 'Student');
  await pressButton('Continue');
  await pressButton('Finish setup');
  await waitForSync(store);

  expect(screen.getByRole('button', { name: 'Central Campus, change campus' })).toBeOnTheScreen();
  expect(screen.queryByText(/just now| ago$/)).not.toBeOnTheScreen();
  await pressButton('Notifications');
  expect(await screen.findByText('No notifications yet.')).toBeOnTheScreen();
});
