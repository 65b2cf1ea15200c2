import { NOTIFICATION_CHANNELS } from '@quadlight/common/push.js';
import { screen, waitFor } from '@testing-library/react-native';

import { openConsole } from '../support/app/browser.js';
import { closeEmergencyScreen, pressButton, renderOnboardedApp } from '../support/app/renderApp.js';

const TITLE = 'Gas leak in Science';
const DATE_AND_TIME_PATTERN = /[A-Z][a-z]{2} \d{1,2}, \d{4}, \d{1,2}:\d{2}\s[AP]M/;

async function sendEmergencyFromConsole() {
  const page = await openConsole();
  await page.getByRole('link', { name: 'New alert' }).click();
  await page.getByRole('radio', { name: 'Emergency' }).check();
  await page.getByRole('checkbox', { name: 'North Campus' }).check();
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill(TITLE);
  await page.getByRole('textbox', { name: 'Message', exact: true }).fill('Go to Lot B now.');
  await page.getByRole('button', { name: 'Review alert' }).click();
  await page.getByRole('button', { name: 'Send alert' }).click();
}

test('check 9: an emergency from the console is notified, and listed with date and time', async () => {
  const { services } = await renderOnboardedApp();

  await sendEmergencyFromConsole();

  await waitFor(() =>
    expect(services.pushGateway.shownNotifications).toMatchObject([
      { title: TITLE, channelId: NOTIFICATION_CHANNELS.emergency },
    ])
  );
  await closeEmergencyScreen();
  await pressButton('Notifications');
  expect(screen.getByRole('button', { name: TITLE })).toHaveTextContent(DATE_AND_TIME_PATTERN);
});
