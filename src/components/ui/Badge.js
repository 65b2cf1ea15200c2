import { View } from 'react-native';
import { Icon } from 'react-native-paper';

import { Text } from './Text.js';
import { createStylesHook, RADIUS, SPACING } from '../../styles/theme.js';

/** A short status or count. */
export function Badge({ label, icon, tone = 'neutral', isSolid = false }) {
  const styles = useStyles(tone);
  const contentStyle = isSolid ? styles.solidContent : styles.tonalContent;
  return (
    <View style={[styles.badge, isSolid && styles.solid]}>
      {icon && <Icon source={icon} size={14} color={contentStyle.color} />}
      <Text variant="labelSmall" style={[styles.label, contentStyle]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((theme, tone) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: tone.container,
  },
  solid: { backgroundColor: tone.fill },
  label: { flexShrink: 1 },
  tonalContent: { color: tone.accent },
  solidContent: { color: tone.onFill },
}));
