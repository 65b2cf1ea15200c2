import { render, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

import { camera } from './mocks/camera.js';
import { haptics } from '../../../src/adapters/haptics.js';
import { keepAwake } from '../../../src/adapters/keepAwake.js';
import { torch } from '../../../src/adapters/torch.js';

jest.mock('expo-camera', () => require('./mocks/camera.js'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the torch lights once the camera runs', async () => {
  camera.isAvailable = true;

  render(<torch.Torch />);

  await waitFor(() => expect(camera).toMatchObject({ isRunning: true, isTorchOn: true }));
});

test('the torch reports a camera that cannot start', async () => {
  const onError = jest.fn();
  camera.isAvailable = false;

  render(<torch.Torch onError={onError} />);

  await waitFor(() => expect(onError).toHaveBeenCalled());
});

test('releasing one of two locks keeps the screen on', () => {
  const activeTags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
  const releaseFirstLock = keepAwake.keepScreenOn();
  keepAwake.keepScreenOn();

  releaseFirstLock();

  expect(activeTags.size).toBe(1);
});

test('the call vibration repeats', () => {
  jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});

  haptics.startVibration();

  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});
