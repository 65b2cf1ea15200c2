import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { StyleSheet, View } from 'react-native';

const LINE_WIDTH = 5;

function getSegmentFrame(start, end) {
  const width = Math.hypot(end.x - start.x, end.y - start.y) + LINE_WIDTH;
  return {
    width,
    left: (start.x + end.x - width) / 2,
    top: (start.y + end.y - LINE_WIDTH) / 2,
    transform: [{ rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` }],
  };
}

export function FakePath({ points }) {
  return points
    .slice(1)
    .map((point, index) => (
      <View key={index} style={[styles.segment, getSegmentFrame(points[index], point)]} />
    ));
}

const styles = StyleSheet.create({
  segment: {
    position: 'absolute',
    height: LINE_WIDTH,
    borderRadius: LINE_WIDTH / 2,
    backgroundColor: BRAND_COLORS.blue,
  },
});
