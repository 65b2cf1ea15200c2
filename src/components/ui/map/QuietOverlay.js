import { useAtomValue } from 'jotai';
import { View } from 'react-native';

import { isQuietAtom } from '../../../state/quiet/atoms.js';
import { createStylesHook } from '../../../styles/theme.js';

/** Dims the map in quiet mode, because the campus tiles are light in every theme. */
export function QuietOverlay() {
  const styles = useStyles();
  return useAtomValue(isQuietAtom) && <View testID="quietOverlay" style={styles.overlay} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: colors.backdrop,
  },
}));
