import { ActivityIndicator } from 'react-native';
import { Icon } from 'react-native-paper';

import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { createStylesHook, RADIUS, SPACING } from '../../styles/theme.js';

/**
 * `variant` is 'filled', 'outlined' or 'text'. Unlike Paper's button, it wraps its label, which
 * large text and Spanish need.
 */
export function Button({
  label,
  icon,
  variant = 'filled',
  tone,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles(tone);
  const contentStyle = variant === 'filled' ? styles.filledContent : styles.accentContent;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}>
      {isLoading && <ActivityIndicator color={contentStyle.color} />}
      {!isLoading && icon && <Icon source={icon} size={20} color={contentStyle.color} />}
      <Text variant="labelLarge" isCentered style={[styles.label, contentStyle]}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }, tone) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  filled: { minHeight: 52, backgroundColor: tone.fill },
  outlined: { minWidth: 120, minHeight: 52, borderWidth: 1, borderColor: colors.outline },
  text: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
  filledContent: { color: tone.onFill },
  accentContent: { color: tone.accent },
}));
