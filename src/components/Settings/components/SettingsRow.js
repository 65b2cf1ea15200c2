import { ActivityIndicator, StyleSheet } from 'react-native';
import { List, useTheme } from 'react-native-paper';

import { SPACING, TOUCH_TARGET_SIZE } from '../../../styles/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { Text } from '../../ui/Text.js';

/** `color` is the icon's key in the theme's colors. `children` render under the description. */
export function SettingsRow({
  icon,
  color = 'primary',
  title,
  description,
  isLoading = false,
  onPress,
  children,
}) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();

  function renderTrailing() {
    return isLoading ? (
      <ActivityIndicator color={colors.primary} />
    ) : (
      <List.Icon icon="chevron-right" color={colors.secondaryText} />
    );
  }

  return (
    <List.Item
      role="button"
      android_disableSound
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      left={({ style }) =>
        !isCompact && <List.Icon icon={icon} color={colors[color]} style={style} />
      }
      right={renderTrailing}
      title={() => <Text variant="labelLarge">{title}</Text>}
      description={() => (
        <>
          {description && (
            <Text variant="bodyMedium" color="secondaryText">
              {description}
            </Text>
          )}
          {children}
        </>
      )}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
