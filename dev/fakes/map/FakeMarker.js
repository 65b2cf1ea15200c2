import { Image, Pressable, StyleSheet } from 'react-native';

import { getCenteredFrame } from './centeredFrame.js';
import {
  getMarkerImage,
  getMarkerSize,
  getMarkerZIndex,
} from '../../../src/adapters/map/markerImages.js';

export function FakeMarker({ marker, point, isSelected, onPress }) {
  const size = getMarkerSize(marker.kind, isSelected);
  const zIndex = getMarkerZIndex(marker.kind, isSelected);
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={marker.label}
      accessibilityState={{ selected: isSelected }}
      style={[getCenteredFrame(point, size), { zIndex }]}
      onPress={onPress}>
      <Image source={getMarkerImage(marker.kind, isSelected)} style={styles.image} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});
