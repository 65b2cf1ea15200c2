import { View } from 'react-native';
import { Icon } from 'react-native-paper';

import { createStylesHook } from '../../styles/theme.js';

const ICON_SIZES = { medium: 24, large: 40 };

/** An icon on a colored circle. `isTonal` uses the tone's container color instead of its fill. */
export function Disc({ icon, tone, isTonal = false, size = 'medium' }) {
  const styles = useStyles(tone);
  const { color } = isTonal ? styles.tonalIcon : styles.solidIcon;
  return (
    <View aria-hidden style={[styles.disc, styles[size], isTonal ? styles.tonal : styles.solid]}>
      <Icon source={icon} size={ICON_SIZES[size]} color={color} />
    </View>
  );
}

const useStyles = createStylesHook((theme, tone) => ({
  disc: { alignItems: 'center', justifyContent: 'center' },
  medium: { width: 44, height: 44, borderRadius: 22 },
  large: { width: 80, height: 80, borderRadius: 40 },
  solid: { backgroundColor: tone.fill },
  solidIcon: { color: tone.onFill },
  tonal: { backgroundColor: tone.container },
  tonalIcon: { color: tone.accent },
}));
