import { act, screen } from '@testing-library/react-native';

import { showToast } from '../../../src/state/ui/actions.js';
import { renderDeliveredRequest, runStaffAction, waitForStatus } from '../../support/app/help.js';
import { pressButton } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

const TOAST_TEXT = /New alert: Evacuate now/;

function showAlertToast(store) {
  act(() => showToast(store, 'alerts.newAlert', { title: 'Evacuate now' }));
}

test('a toast does not overlay the status of a request', async () => {
  const { store } = await renderDeliveredRequest();

  showAlertToast(store);

  expect(await screen.findByText(TOAST_TEXT)).toBeOnTheScreen();
  expect(screen.queryByTestId('overlayToast')).toBeNull();
});

test('a toast overlays a sheet of the help screen', async () => {
  const { store } = await renderDeliveredRequest();
  await pressButton('Floor or room');

  showAlertToast(store);

  expect(await screen.findByTestId('overlayToast')).toHaveTextContent(TOAST_TEXT);
});

test('a toast overlays an emergency that covers a resolved request', async () => {
  const { store } = await renderDeliveredRequest();
  await runStaffAction('resolve');
  await waitForStatus('resolved');
  await server.sendAlert();
  await screen.findByTestId('fullScreenPrompt');

  showAlertToast(store);

  expect(await screen.findByTestId('overlayToast')).toHaveTextContent(TOAST_TEXT);
});

test('a toast overlays Home after the member leaves the help screen', async () => {
  const { store } = await renderDeliveredRequest();
  await pressButton('Back');

  showAlertToast(store);

  expect(await screen.findByTestId('overlayToast')).toHaveTextContent(TOAST_TEXT);
});
