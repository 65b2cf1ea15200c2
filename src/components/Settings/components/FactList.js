import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { SPACING } from '../../../styles/theme.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { Card } from '../../ui/Card.js';
import { Text } from '../../ui/Text.js';

/** `textKey` has `title` and `items`. `color`, a key of the theme's colors, is that of the icons. */
export function FactList({ textKey, icon, color }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const items = Object.values(t(`${textKey}.items`, { returnObjects: true }));

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="titleLarge">
        {t(`${textKey}.title`)}
      </Text>
      {items.map((item) => (
        <View key={item} style={styles.row}>
          {!isCompact && <Icon source={icon} size={22} color={colors[color]} />}
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  text: { flex: 1 },
});
