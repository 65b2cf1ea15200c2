import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

import { haptics } from '../../../src/adapters/haptics.js';
import { keepAwake } from '../../../src/adapters/keepAwake.js';
import { torch } from '../../../src/adapters/torch.js';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the torch is the light of a mounted back camera', () => {
  const onError = jest.fn();

  render(<torch.Torch onError={onError} />);

  expect(CameraView.mock.lastCall[0]).toMatchObject({
    enableTorch: true,
    facing: 'back',
    onMountError: onError,
  });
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
