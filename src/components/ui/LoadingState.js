import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Text } from './Text.js';
import { SPACING } from '../../styles/theme.js';

export function LoadingState({ label }) {
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Text color="secondaryText" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
});
