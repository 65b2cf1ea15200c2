import { View } from 'react-native';
import { Icon } from 'react-native-paper';

import { Button } from './Button.js';
import { Text } from './Text.js';
import { createStylesHook, RADIUS, SPACING } from '../../styles/theme.js';
import { useIsCompact } from '../hooks/useIsCompact.js';

/** A tinted message. Each of `actions` holds the props of a Button, such as `{label, onPress}`. */
export function Notice({ tone = 'info', icon, title, message, actions = [], children }) {
  const styles = useStyles(tone);
  const isCompact = useIsCompact();

  return (
    <View style={styles.notice}>
      {icon && !isCompact && <Icon source={icon} size={24} color={styles.icon.color} />}
      <View style={styles.content}>
        {title && (
          <Text accessibilityLiveRegion="polite" variant="titleMedium">
            {title}
          </Text>
        )}
        {message && <Text variant="bodyMedium">{message}</Text>}
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="text" tone={tone} {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((theme, tone) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: tone.container,
  },
  icon: { color: tone.accent },
  content: { flex: 1, justifyContent: 'center' },
  // The negative margins align the labels with the text and keep the full touch targets.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
}));
