import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 240;

/** Returns whether `width / fontScale` is under `COMPACT_WIDTH`. Layouts then omit decoration. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
