import { StyleSheet, View } from 'react-native';

import { Button } from './Button.js';
import { Disc } from './Disc.js';
import { Text } from './Text.js';
import { SPACING } from '../../styles/theme.js';

/** Fills the space of missing content. `action` holds the props of a Button. */
export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View style={styles.container}>
      <Disc icon={icon} tone={tone} size="large" isTonal />
      <Text role="heading" variant="titleLarge" isCentered>
        {title}
      </Text>
      {message && (
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      )}
      {action && <Button variant="outlined" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
});
