import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { SPACING } from '../../../styles/theme.js';
import { Text } from '../../ui/Text.js';

export function ProgressLine({ label }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.line}>
      <ActivityIndicator color={colors.primary} />
      <Text variant="bodyMedium" color="secondaryText" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, margin: SPACING.xs },
  label: { flex: 1 },
});
