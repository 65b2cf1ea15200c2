import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '@quadlight/common/helpRequests.js';
import { screen, waitFor } from '@testing-library/react-native';

import { requestEscort } from '../../../src/state/help/actions.js';
import { openScreen } from '../../../src/state/ui/actions.js';
import { advanceTimers } from '../../support/app/environment.js';
import { renderEscortScreen, renderToolbox } from '../../support/app/escort.js';
import { connectConsole, expectQueuedRequest, waitForStatus } from '../../support/app/help.js';
import { fillField, pressButton } from '../../support/app/renderApp.js';
import { EXPIRY_DELAY_MS, pressStartTimer } from '../../support/app/safetyTimer.js';
import { server } from '../../support/app/server.js';

function setEscortHours(escortHours) {
  return server.requestAsStaff('PATCH', '/staff/campuses/north', { escortHours });
}

async function sendEscortRequest() {
  await fillField('Where are you going?', 'Lot B');
  await pressButton('Send request');
}

test('an unanswered escort offers a timer, which needs no call', async () => {
  await connectConsole();
  await renderEscortScreen();
  await sendEscortRequest();
  await waitForStatus('waiting');

  await advanceTimers(ACKNOWLEDGEMENT_TIMEOUT_MS);

  await waitForStatus('unanswered');
  expect(screen.getByRole('button', { name: 'Use a safety timer' })).toBeVisible();
});

test('the request of a timer replaces a refused escort', async () => {
  await setEscortHours([]);
  const { store, services } = await renderToolbox();
  requestEscort(store, { pickupPlace: 'Library', destinationPlace: 'Lot B' });
  openScreen(store, 'HelpRequest');
  await waitForStatus('failed');
  await pressButton('Use a safety timer');
  await pressStartTimer();

  await server.advanceClock(EXPIRY_DELAY_MS);
  await pressButton('Open help request');

  await waitForStatus('noConsole');
  await waitFor(() => expect(services.pushGateway.isQuiet).toBe(true));
});

test('one tap turns an escort into an urgent request', async () => {
  await renderEscortScreen();
  await sendEscortRequest();
  await waitForStatus('noConsole');

  await pressButton('I need help now');

  await expectQueuedRequest({ kind: 'silent', isAlarming: true, destinationPlace: 'Lot B' });
});

test('a destination can be chosen from the buildings', async () => {
  await renderEscortScreen();

  await pressButton('Choose a destination');
  await fillField('Search buildings', 'cesar');
  await pressButton(/César Chávez Hall/);
  await pressButton('Use this place');
  await pressButton('Send request');

  await expectQueuedRequest({ pickupPlace: 'Library', destinationPlace: 'César Chávez Hall' });
});

test('outside the escort hours, the hours replace the form', async () => {
  const day = (new Date().getUTCDay() + 3) % 7;
  await setEscortHours([{ day, opensAt: '18:00', closesAt: '23:00' }]);

  await renderEscortScreen();

  expect(await screen.findByText('No escorts at North Campus right now')).toBeVisible();
  expect(screen.getByText(/6:00\sPM – 11:00\sPM/)).toBeVisible();
});

test('a campus with no escort hours offers none', async () => {
  await setEscortHours([]);

  await renderToolbox();

  expect(screen.queryByText('Ask for an escort')).toBeNull();
});

test('the form says that the answer comes in the app', async () => {
  await renderEscortScreen();

  expect(await screen.findByText(/Dispatch answers here in the app/)).toBeOnTheScreen();
});
