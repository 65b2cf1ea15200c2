import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderOnboardedApp } from './renderApp.js';
import { server } from './server.js';

export const TIP_DESCRIPTION = 'Someone cut a bike lock at the gym';

export async function openTipForm(options) {
  const app = await renderOnboardedApp(options);
  await pressButton('Report a Tip');
  return app;
}

export async function fillTip({ description = TIP_DESCRIPTION, isAnonymous, hasPhoto } = {}) {
  await pressControl('radio', 'Theft');
  fireEvent.changeText(screen.getByLabelText('Description'), description);
  if (isAnonymous) {
    await pressControl('switch', 'Stay anonymous');
  }
  if (hasPhoto) {
    await pressButton('Choose photo');
    await screen.findByLabelText('Attached photo');
  }
}

/** Fills in the open form with the options of `fillTip`, and presses its send button. */
export async function sendTip(options) {
  await fillTip(options);
  await pressButton(/^Send (anonymous )?tip$/);
}

export function listStoredTips() {
  return server.queryRows('SELECT * FROM tips ORDER BY created_at');
}

/** Waits for the confirmation screen's reference code, and resolves with the server's newest tip. */
export async function waitForStoredTip() {
  await screen.findByText('Reference code');
  return (await listStoredTips()).at(-1);
}

/** Returns an array that receives the axios config of each later request of the phone. */
export function recordRequests({ httpClient }) {
  const requests = [];
  httpClient.interceptors.request.use((config) => {
    requests.push(config);
    return config;
  });
  return requests;
}
