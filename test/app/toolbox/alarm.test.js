import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/app/renderApp.js';
import { openToolbox } from '../../support/app/toolbox.js';

async function startAlarm() {
  const { services } = await openToolbox();
  await pressButton('Loud alarm');
  await waitFor(() => expect(services.audio.isSirenPlaying).toBe(true));
  return services;
}

test('the siren continues on a locked phone', async () => {
  const { appState, audio } = await startAlarm();

  appState.setForeground(false);

  expect(await screen.findByText('The alarm is sounding')).toBeOnTheScreen();
  expect(audio.isSirenPlaying).toBe(true);
});

test.each(['Stop alarm', 'Back', 'Call College Police'])('"%s" stops the siren', async (name) => {
  const { audio } = await startAlarm();

  await pressButton(name);

  await waitFor(() => expect(audio.isSirenPlaying).toBe(false));
});

test('a stopped siren can start again', async () => {
  const { audio } = await startAlarm();

  await pressButton('Stop alarm');
  await pressButton('Sound alarm');

  expect(audio.isSirenPlaying).toBe(true);
});

test('a siren that a call has paused is not shown as sounding', async () => {
  const { audio } = await startAlarm();

  audio.setCallActive(true);

  expect(await screen.findByText('Your phone paused the alarm')).toBeOnTheScreen();
});

test('a siren that cannot play is not shown as sounding', async () => {
  const { services } = await openToolbox();
  jest.spyOn(services.audio, 'startSiren').mockRejectedValue(new Error('A call is in progress'));

  await pressButton('Loud alarm');

  expect(await screen.findByText(/The alarm couldn't play/)).toBeOnTheScreen();
  expect(await screen.findByText('The alarm is off')).toBeOnTheScreen();
});
