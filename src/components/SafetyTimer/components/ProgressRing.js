import { View } from 'react-native';

import { createStylesHook, SPACING } from '../../../styles/theme.js';

const DIAMETER = 240;
const RING_RADIUS = DIAMETER / 2;
const STROKE_WIDTH = 12;

/** Draws up to 180 degrees from `startDeg`, by rotating a half ring into a clipped half circle. */
function Arc({ startDeg, sweepDeg }) {
  const styles = useStyles();
  return (
    <View style={[styles.square, { transform: [{ rotate: `${startDeg + 180}deg` }] }]}>
      <View style={styles.leftHalf}>
        <View style={[styles.square, { transform: [{ rotate: `${sweepDeg - 180}deg` }] }]}>
          <View style={styles.leftHalf}>
            <View style={[styles.square, styles.ring, styles.progress]} />
          </View>
        </View>
      </View>
    </View>
  );
}

/** A ring around `children`, filled clockwise from the top to `fraction`, between 0 and 1. */
export function ProgressRing({ fraction, children, ...viewProps }) {
  const styles = useStyles();
  const sweepDeg = 360 * fraction;
  return (
    <View style={styles.container} {...viewProps}>
      <View style={[styles.square, styles.ring, styles.track]} />
      {sweepDeg > 0 && <Arc startDeg={0} sweepDeg={Math.min(sweepDeg, 180)} />}
      {sweepDeg > 180 && <Arc startDeg={180} sweepDeg={sweepDeg - 180} />}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: DIAMETER,
    height: DIAMETER,
    marginVertical: SPACING.sm,
    padding: SPACING.lg,
  },
  square: { position: 'absolute', top: 0, left: 0, width: DIAMETER, height: DIAMETER },
  leftHalf: { width: RING_RADIUS, height: DIAMETER, overflow: 'hidden' },
  ring: { borderRadius: RING_RADIUS, borderWidth: STROKE_WIDTH },
  track: { borderColor: colors.border, backgroundColor: colors.surface },
  progress: { borderColor: colors.gold },
}));
