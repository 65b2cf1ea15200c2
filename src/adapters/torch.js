import { CameraView } from 'expo-camera';
import { deviceType, DeviceType } from 'expo-device';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

/** The torch is on while this is mounted and the app is on screen. It needs the camera permission. */
function Torch({ onError }) {
  // iOS loses a torch mode that is set before the camera runs.
  const [isCameraReady, setIsCameraReady] = useState(false);
  return (
    <CameraView
      enableTorch={isCameraReady}
      facing="back"
      style={styles.camera}
      onCameraReady={() => setIsCameraReady(true)}
      onMountError={onError}
    />
  );
}

// expo-camera cannot tell whether there is a torch. Phones have one and most tablets do not.
export const torch = { Torch, isAvailable: deviceType === DeviceType.PHONE };

const styles = StyleSheet.create({
  camera: { position: 'absolute', width: 1, height: 1 },
});
