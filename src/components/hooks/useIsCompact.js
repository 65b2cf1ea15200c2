import { useWindowDimensions } from 'react-native';

const COMPACT_WIDTH = 240;

/** Tells whether the text is so large for the screen that decoration has to give way to it. */
export function useIsCompact() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < COMPACT_WIDTH;
}
