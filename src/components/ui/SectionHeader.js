import { StyleSheet } from 'react-native';

import { Text } from './Text.js';
import { SPACING } from '../../styles/theme.js';

export function SectionHeader({ title }) {
  return (
    <Text role="heading" variant="titleSmall" color="secondaryText" style={styles.header}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs, marginHorizontal: SPACING.xs },
});
