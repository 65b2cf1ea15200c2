import { Image, Pressable, StyleSheet } from 'react-native';

import { getCenteredFrame } from './centeredFrame.js';
import { getMarkerImage } from '../../../src/adapters/map/markerImages.js';

export function FakeMarker({ marker, point, isSelected, onPress }) {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={marker.label}
      accessibilityState={{ selected: isSelected }}
      style={[getCenteredFrame(point, isSelected ? 56 : 48), isSelected && styles.selected]}
      onPress={onPress}>
      <Image source={getMarkerImage(marker.kind, isSelected)} style={styles.image} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
  selected: { zIndex: 1 },
});
