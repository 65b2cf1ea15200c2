import { CameraView } from 'expo-camera';
import { deviceType, DeviceType } from 'expo-device';
import { StyleSheet } from 'react-native';

/** The torch is on while this is mounted and the app is on screen. It needs the camera permission. */
function Torch({ onError }) {
  return <CameraView enableTorch facing="back" style={styles.camera} onMountError={onError} />;
}

// expo-camera cannot tell whether there is a torch. Phones have one and most tablets do not.
export const torch = { Torch, isAvailable: deviceType === DeviceType.PHONE };

const styles = StyleSheet.create({
  camera: { position: 'absolute', width: 1, height: 1 },
});
