import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../support/app/renderApp.js';
import { openToolbox } from '../../support/app/toolbox.js';

async function turnOnTorch() {
  const { services } = await openToolbox();
  await pressButton('Flashlight');
  await waitFor(() => expect(services.torch.isOn).toBe(true));
  return services;
}

test('the screen stays on with the torch', async () => {
  const { keepAwake } = await turnOnTorch();

  expect(keepAwake.isScreenKeptOn()).toBe(true);
});

test.each(['Turn light off', 'Back'])('"%s" turns the torch off', async (name) => {
  const { torch } = await turnOnTorch();

  await pressButton(name);

  await waitFor(() => expect(torch.isOn).toBe(false));
});

test('the torch lights again after the app was in the background', async () => {
  const { appState, torch } = await turnOnTorch();
  appState.setForeground(false);
  await waitFor(() => expect(torch.isOn).toBe(false));

  appState.setForeground(true);

  await waitFor(() => expect(torch.isOn).toBe(true));
});

test.each([
  ['denied', ({ permissions }) => permissions.setPromptAnswer('camera', 'denied')],
  ['failing', ({ torch }) => Object.assign(torch, { canStartCamera: false })],
  ['missing', ({ torch }) => Object.assign(torch, { isAvailable: false })],
])('a torch that is %s gives a white screen', async (description, preparePhone) => {
  const { services } = await openToolbox({ preparePhone });

  await pressButton('Flashlight');

  expect(await screen.findByText(/Your screen is the light/)).toBeOnTheScreen();
  expect(services.torch.isOn).toBe(false);
});
