import { screen } from '@testing-library/react-native';

import { renderEscortScreen, renderToolbox } from '../../support/app/escort.js';
import { expectQueuedRequest, waitForStatus } from '../../support/app/help.js';
import { fillField, pressButton } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

function setEscortHours(escortHours) {
  return server.requestAsStaff('PATCH', '/staff/campuses/north', { escortHours });
}

test('one tap turns an escort into an urgent request', async () => {
  await renderEscortScreen();
  await fillField('Where are you going?', 'Lot B');
  await pressButton('Send request');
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
