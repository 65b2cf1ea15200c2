import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { offsetPosition } from '@quadlight/common/geometry.js';
import { Image, StyleSheet, View } from 'react-native';

import { getCenteredFrame } from './centeredFrame.js';
import { getMarkerImage, getMarkerZIndex } from '../../../src/adapters/map/markerImages.js';

const DOT_IMAGE_SIZE = 28;

export function FakePositionDot({ position, toViewPoint }) {
  const point = toViewPoint(position);
  const edgePoint = toViewPoint(offsetPosition(position, { eastM: position.accuracyM ?? 0 }));
  return (
    <>
      <View style={[styles.accuracy, getCenteredFrame(point, 2 * (edgePoint.x - point.x))]} />
      <Image
        source={getMarkerImage('position')}
        style={[styles.dot, getCenteredFrame(point, DOT_IMAGE_SIZE)]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  accuracy: { borderRadius: '50%', backgroundColor: BRAND_COLORS.blue, opacity: 0.15 },
  dot: { zIndex: getMarkerZIndex('position'), pointerEvents: 'none' },
});
