import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '../../styles/theme.js';

// FlatList does not count a `gap` in the offsets of its rows.
function RowSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualized list with the margins of a Screen. Rows are keyed by their `id`. */
export function List(flatListProps) {
  return (
    <FlatList
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={RowSeparator}
      ListHeaderComponentStyle={styles.separator}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={5}
      {...flatListProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.sm },
  separator: { paddingBottom: SPACING.sm },
});
