import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { Card } from './Card.js';
import { Disc } from './Disc.js';
import { Text } from './Text.js';
import { SPACING } from '../../styles/theme.js';
import { useIsCompact } from '../hooks/useIsCompact.js';

/**
 * A row with a leading Disc. `children` go under the description; `trailing` replaces the chevron.
 */
export function ListRow({
  icon,
  tone,
  isTonal,
  title,
  description,
  trailing,
  children,
  style,
  ...cardProps
}) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const hasChevron = Boolean(cardProps.onPress) && !trailing && !isCompact;

  return (
    <Card style={[styles.row, style]} {...cardProps}>
      {icon && !isCompact && <Disc icon={icon} tone={tone} isTonal={isTonal} />}
      <View style={styles.content}>
        <Text variant="titleMedium">{title}</Text>
        {description ? (
          <Text variant="bodyMedium" color="secondaryText">
            {description}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon source="chevron-right" size={22} color={colors.secondaryText} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  content: { flex: 1 },
});
