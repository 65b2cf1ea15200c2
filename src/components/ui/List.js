import { FlatList, StyleSheet } from 'react-native';

import { SPACING } from '../../styles/theme.js';

/** A virtualized list with the margins of a Screen. Rows are keyed by their `id`. */
export function List(flatListProps) {
  return (
    <FlatList
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      {...flatListProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
