import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';

import { SPACING } from '../../../styles/theme.js';
import { Text } from '../../ui/Text.js';

/** An icon and `message` with no action, less prominent than a Notice. */
export function StatusLine({ icon, message }) {
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <Icon source={icon} size={20} color={colors.secondaryText} />
      <Text variant="bodyMedium" color="secondaryText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  message: { flex: 1 },
});
