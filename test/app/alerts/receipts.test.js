import { screen, waitFor } from '@testing-library/react-native';

import { RECEIPT_SPREAD_MS } from '../../../src/state/alerts/receipts.js';
import { advanceTimers } from '../../support/app/environment.js';
import { renderOnboardedApp, restartApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

async function receiveAlertWithLongestDelay() {
  const { services } = await renderOnboardedApp();
  const randomSpy = jest.spyOn(Math, 'random').mockReturnValue(0.999);
  const alert = await server.sendAlert();
  await screen.findByText(alert.title);
  randomSpy.mockRestore();
  return { services, alert };
}

async function getReceivedCount(alert) {
  const { delivery } = await server.requestAsStaff('GET', `/staff/alerts/${alert.id}`);
  return delivery.receivedCount;
}

test('a receipt waits for its random share of 30 seconds', async () => {
  const { alert } = await receiveAlertWithLongestDelay();
  expect(await getReceivedCount(alert)).toBe(0);

  await advanceTimers(RECEIPT_SPREAD_MS);

  await waitFor(async () => expect(await getReceivedCount(alert)).toBe(1));
});

test('a receipt survives being offline and a restart', async () => {
  const { services, alert } = await receiveAlertWithLongestDelay();
  services.network.setOnline(false);
  await advanceTimers(RECEIPT_SPREAD_MS);

  await restartApp(services);
  services.network.setOnline(true);
  await advanceTimers(RECEIPT_SPREAD_MS);

  await waitFor(async () => expect(await getReceivedCount(alert)).toBe(1));
});
