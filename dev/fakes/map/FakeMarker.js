import { Image, Pressable, StyleSheet } from 'react-native';

import { getCenteredFrame } from './centeredFrame.js';
import { getMarkerImage, getMarkerZIndex } from '../../../src/adapters/map/markerImages.js';

const IMAGE_SIZES = { building: 64, other: 48, selected: 56 };

export function FakeMarker({ marker, point, isSelected, onPress }) {
  const size = IMAGE_SIZES[isSelected ? 'selected' : marker.kind] ?? IMAGE_SIZES.other;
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
