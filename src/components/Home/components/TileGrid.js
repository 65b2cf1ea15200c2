import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tile } from './Tile.js';
import { SPACING } from '../../../styles/theme.js';
import { TILES } from '../tiles.js';

const MAX_COLUMN_COUNT = 3;
// With its gap, a column has room for the longest word of a label at the normal text size.
const MIN_COLUMN_WIDTH = 120;

export function TileGrid() {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.min(Math.max(fittingCount, 1), MAX_COLUMN_COUNT);
  const rows = Array.from({ length: Math.ceil(TILES.length / columnCount) }, (_, rowIndex) =>
    TILES.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
  );

  return rows.map((tiles) => (
    <View key={tiles[0].name} style={styles.row}>
      {tiles.map((tile) => (
        <Tile key={tile.name} {...tile} style={columnCount < MAX_COLUMN_COUNT && styles.wideTile} />
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.sm, maxHeight: 168 },
  wideTile: { paddingHorizontal: SPACING.sm },
});
