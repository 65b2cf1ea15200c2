// expo-camera's view. Its camera starts after the mount, and iOS loses a torch mode set before that.
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

export const camera = { isAvailable: true, isRunning: false, isTorchOn: false };

function setTorchMode(isOn) {
  camera.isTorchOn = isOn && (camera.isRunning || Platform.OS === 'android');
}

function startCamera({ onCameraReady, onMountError }) {
  camera.isRunning = camera.isAvailable;
  if (camera.isRunning) {
    onCameraReady?.();
  } else {
    onMountError?.({ message: 'Camera could not be started' });
  }
}

function stopCamera() {
  Object.assign(camera, { isRunning: false, isTorchOn: false });
}

export function CameraView({ enableTorch, facing, ...handlers }) {
  const handleStart = useEffectEvent(() => startCamera(handlers));
  useEffect(() => setTorchMode(enableTorch && facing === 'back'), [enableTorch, facing]);
  useEffect(() => {
    Promise.resolve().then(() => handleStart());
    return stopCamera;
  }, []);
  return null;
}
