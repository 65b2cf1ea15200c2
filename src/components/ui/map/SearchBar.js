import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import {
  createStylesHook,
  FONT_FAMILIES,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../../styles/theme.js';
import { IconButton } from '../IconButton.js';
import { BAR_MAX_FONT_SCALE, PillBar } from '../PillBar.js';

export function SearchBar({ label, query, onChangeQuery }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <PillBar>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.input}
      />
      {query ? (
        <IconButton icon="close" label={t('map.clearSearch')} onPress={() => onChangeQuery('')} />
      ) : (
        <View style={styles.icon}>
          <Icon source="magnify" size={24} />
        </View>
      )}
    </PillBar>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 16,
  },
  // The icon overlays the input, so that a tap on it focuses the input.
  icon: {
    position: 'absolute',
    right: SPACING.lg,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
