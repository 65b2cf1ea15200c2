import { TILE_MAX_ZOOM, TILE_MIN_ZOOM } from '@quadlight/common/tiles.js';
import { Image } from 'react-native';

import { getWorldSize } from '../../../src/adapters/map/viewport.js';

/** Returns the tiles along one axis, with edges rounded so that no seam shows. */
function listTileSpans({ start, length, tileSize }) {
  const spans = [];
  for (let index = Math.floor(start / tileSize); index * tileSize < start + length; index += 1) {
    const offset = Math.round(index * tileSize - start);
    spans.push({ index, offset, length: Math.round((index + 1) * tileSize - start) - offset });
  }
  return spans;
}

export function FakeTiles({ origin, size, zoom, tileVersion, getTileUrl }) {
  const z = Math.min(Math.round(zoom), TILE_MAX_ZOOM);
  if (z < TILE_MIN_ZOOM) {
    return null;
  }
  const tileSize = getWorldSize(zoom) / 2 ** z;
  const columns = listTileSpans({ start: origin.x, length: size.width, tileSize });
  const rows = listTileSpans({ start: origin.y, length: size.height, tileSize });

  return columns.flatMap((column) =>
    rows.map((row) => {
      const url = getTileUrl({ z, x: column.index, y: row.index });
      const frame = {
        position: 'absolute',
        left: column.offset,
        top: row.offset,
        width: column.length,
        height: row.length,
      };
      const source = { uri: `${url}?v=${tileVersion ?? ''}` };
      return url && <Image key={url} source={source} style={frame} />;
    })
  );
}
