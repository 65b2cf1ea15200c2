import { View } from 'react-native';
import { Icon } from 'react-native-paper';

import { BAR_MAX_FONT_SCALE } from './PillBar.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { createStylesHook, FLOATING_SHADOW, RADIUS, SPACING } from '../../styles/theme.js';

/** A status without `onPress`, a button with it, and a checkbox when `isChecked` is given too. */
export function Chip({ label, icon, tone, isChecked, onPress, ...touchableProps }) {
  const styles = useStyles(tone);
  const { color } = isChecked ? styles.checkedContent : styles.icon;
  const chip = (
    <View style={[styles.chip, isChecked && styles.checked]}>
      {icon && <Icon source={isChecked ? 'check' : icon} size={20} color={color} />}
      <Text
        variant="labelMedium"
        numberOfLines={1}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={[styles.label, isChecked && styles.checkedContent]}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) {
    return <View style={styles.target}>{chip}</View>;
  }
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.target}
      {...touchableProps}>
      {chip}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }, tone) => ({
  target: { flexShrink: 1, paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 40,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  checked: { borderColor: tone.fill, backgroundColor: tone.fill },
  icon: { color: tone.accent },
  label: { flexShrink: 1 },
  checkedContent: { color: tone.onFill },
}));
