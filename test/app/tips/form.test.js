import { SECOND_MS } from '@quadlight/common/time.js';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { outboxAtom } from '../../../src/state/outbox/atoms.js';
import { advanceTimers } from '../../support/app/environment.js';
import { listUnnamedControls } from '../../support/app/queries.js';
import { pressButton, restartApp } from '../../support/app/renderApp.js';
import {
  fillTip,
  openTipForm,
  sendTip,
  TIP_DESCRIPTION,
  waitForStoredTip,
} from '../../support/app/tips.js';

test('by default a tip is linked to the device and has no location or photo', async () => {
  await openTipForm();

  await sendTip();

  const tip = await waitForStoredTip();
  expect(screen.getByText(tip.refCode)).toBeOnTheScreen();
  expect(tip).toMatchObject({
    deviceId: expect.any(String),
    campusId: 'north',
    category: 'theft',
    description: TIP_DESCRIPTION,
    lat: null,
    hasPhoto: false,
  });
});

test('a tip needs a category', async () => {
  await openTipForm();
  fireEvent.changeText(screen.getByLabelText('Description'), TIP_DESCRIPTION);

  await pressButton('Send tip');

  expect(await screen.findByRole('alert')).toHaveTextContent('Choose one.');
});

test('the live count is of characters after trimming', async () => {
  await openTipForm();

  await fillTip({ description: '  🙂🙂🙂🙂🙂  ' });

  expect(screen.getByText('5 / 2,000')).toBeOnTheScreen();
});

test('a double tap queues one tip', async () => {
  const { services, store } = await openTipForm();
  services.network.setOnline(false);
  await fillTip();
  const sendButton = screen.getByRole('button', { name: 'Send tip' });

  act(() => {
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
  });

  await screen.findByText('Your tip is pending');
  expect(store.get(outboxAtom)).toHaveLength(1);
});

test('a draft survives the app being killed', async () => {
  const { services } = await openTipForm();
  await fillTip({ isAnonymous: true, hasPhoto: true });

  await restartApp(services);
  await pressButton('Report a Tip');

  expect(screen.getByRole('radio', { name: 'Theft' })).toBeChecked();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue(TIP_DESCRIPTION);
  expect(screen.getByRole('switch', { name: 'Stay anonymous' })).toBeChecked();
  expect(screen.getByLabelText('Attached photo')).toBeOnTheScreen();
});

test('discarding a draft empties the form and deletes its photo', async () => {
  const { services } = await openTipForm();
  await fillTip({ hasPhoto: true });

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
  expect(services.photos.photoFiles.size).toBe(0);
});

test('the emergency line calls College Police', async () => {
  const { services } = await openTipForm();

  await pressButton(/In danger now/);
  await advanceTimers(3 * SECOND_MS);

  await waitFor(() => expect(services.dialer.dialedNumbers).toEqual(['(555) 555-0111']));
});

test.each([
  ['Chat with Security', 'Message campus security'],
  ['Security desk', 'Call Security desk?'],
])('the alternate route "%s" opens "%s"', async (routeName, heading) => {
  await openTipForm();

  await pressButton(routeName);

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
});

test('every control of the form has a role and a name', async () => {
  await openTipForm();

  await fillTip({ hasPhoto: true });

  expect(listUnnamedControls()).toEqual([]);
});
