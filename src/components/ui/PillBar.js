import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton.js';
import { Text } from './Text.js';
import { createStylesHook, RADIUS, SPACING } from '../../styles/theme.js';

// Caps the font scale, because the bar is fixed and its height reduces the scrolling area.
export const BAR_MAX_FONT_SCALE = 1.5;

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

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
