import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 240;
const SHORT_HEIGHT = 640;
const TALL_HEIGHT = 800;

/** Returns whether `width / fontScale` is under `COMPACT_WIDTH`. Layouts then omit decoration. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}

/** Returns whether `height / fontScale` is under `SHORT_HEIGHT`. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_HEIGHT;
}

/** Returns whether `height / fontScale` is at least `TALL_HEIGHT`. */
export function useIsTallWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= TALL_HEIGHT;
}
