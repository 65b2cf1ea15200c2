import { act, fireEvent, screen } from '@testing-library/react-native';

import { receiveAlert } from '../../../src/state/alerts/actions.js';
import { createAlert } from '../../support/app/alerts.js';
import { renderDeliveredRequest, waitForStatus } from '../../support/app/help.js';
import { pressButton } from '../../support/app/renderApp.js';

const queryBar = () => screen.queryByTestId('emergencyBar');

async function renderRequestInEmergency(fields) {
  const { store } = await renderDeliveredRequest();
  const alert = createAlert({ id: 'lockdown', severity: 'emergency', ...fields });
  act(() => receiveAlert(store, alert));
  await pressButton('Dismiss');
}

test('an emergency stays in view on the help screen after its toast', async () => {
  await renderRequestInEmergency();

  expect(queryBar()).toHaveTextContent(/Title of lockdown/);
});

test('an emergency on the bar has no banner as well', async () => {
  await renderRequestInEmergency();

  expect(screen.getAllByText(/Title of lockdown/)).toHaveLength(1);
});

test('a drill gets no bar', async () => {
  await renderRequestInEmergency({ mode: 'drill' });

  expect(queryBar()).toBeNull();
});

test('opening the emergency removes its bar', async () => {
  await renderRequestInEmergency();

  fireEvent.press(queryBar());
  await pressButton('Back');

  await waitForStatus('noConsole');
  expect(queryBar()).toBeNull();
});
