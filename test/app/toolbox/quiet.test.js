import { MINUTE_MS } from '@quadlight/common/time.js';
import { screen, waitFor } from '@testing-library/react-native';

import { startQuietPeriod } from '../../../src/state/quiet/actions.js';
import { ringFakeCall } from '../../../src/state/toolbox/actions.js';
import { advanceTimers } from '../../support/app/environment.js';
import { pressButton } from '../../support/app/renderApp.js';
import { openToolbox, startFakeCallTimer } from '../../support/app/toolbox.js';

const TOOLS = [
  {
    name: 'flashlight',
    startTool: () => pressButton('Flashlight'),
    isRunning: ({ torch }) => torch.isOn,
  },
  {
    name: 'siren',
    startTool: () => pressButton('Loud alarm'),
    isRunning: ({ audio }) => audio.isSirenPlaying,
  },
  {
    name: 'fake call timer',
    startTool: startFakeCallTimer,
    isRunning: ({ localNotifications }) => localNotifications.scheduledNotifications.length > 0,
  },
];

describe.each(TOOLS)('the $name', ({ startTool, isRunning }) => {
  test('stops when the phone becomes quiet', async () => {
    const { services, store } = await openToolbox();
    await startTool();
    await waitFor(() => expect(isRunning(services)).toBe(true));

    await startQuietPeriod(store);

    await waitFor(() => expect(isRunning(services)).toBe(false));
  });

  test('starts on a quiet phone only after a confirmation', async () => {
    const { services, store } = await openToolbox();
    await startQuietPeriod(store);

    await startTool();
    await screen.findByText('Your phone is being kept quiet');
    expect(isRunning(services)).toBe(false);
    await pressButton(/anyway/);

    await waitFor(() => expect(isRunning(services)).toBe(true));
  });
});

test('a fake call that was scheduled before the phone became quiet never rings', async () => {
  const { services, store } = await openToolbox();
  await startFakeCallTimer();
  await screen.findByRole('button', { name: 'Settings' });

  await startQuietPeriod(store);
  await advanceTimers(5 * MINUTE_MS);

  expect(services.audio.isRingtonePlaying).toBe(false);
});

test('a ringing fake call ends when the phone becomes quiet', async () => {
  const { services, store } = await openToolbox();
  ringFakeCall(store, 'Mom');
  await screen.findByText('Incoming call');

  await startQuietPeriod(store);

  expect(await screen.findByText('Safety Toolbox')).toBeOnTheScreen();
  expect(services.audio.isRingtonePlaying).toBe(false);
  expect(services.haptics.isVibrating).toBe(false);
});
