import { View } from 'react-native';

import { BackButton } from './BackButton.js';
import { Text } from './Text.js';
import { createStylesHook, RADIUS, SPACING } from '../../styles/theme.js';

// The bar does not scroll, so its text grows less than the content's.
export const BAR_MAX_FONT_SCALE = 1.5;

/** The header of every screen. `children` replace the title, and `leading` the back button. */
export function PillBar({ title, leading = <BackButton />, trailing, children }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {leading}
      {children ?? (
        <Text
          role="heading"
          variant="labelLarge"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          style={styles.title}>
          {title}
        </Text>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, paddingVertical: SPACING.xs, paddingRight: SPACING.md },
}));
