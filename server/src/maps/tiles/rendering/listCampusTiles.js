import { toWorldPoint } from '@quadlight/common/mercator.js';
import { TILE_MAX_ZOOM, TILE_MIN_ZOOM } from '@quadlight/common/tiles.js';

// Limits the tiles that a phone downloads when a campus's features cover a large area.
export const MAX_TILES_PER_ZOOM = 600;

function listChildTiles({ z, x, y }) {
  return [0, 1].flatMap((row) =>
    [0, 1].map((column) => ({ z: z + 1, x: 2 * x + column, y: 2 * y + row }))
  );
}

function hasCampusContent(scene, tile, campusId) {
  const labels = tile.z >= TILE_MIN_ZOOM ? scene.findLabels(tile) : [];
  return [...scene.findShapes(tile), ...labels].some((item) => item.campusId === campusId);
}

/** Returns the `[z, x, y]` of the tiles that show `campus`, by zoom and then from its center out. */
export function listCampusTiles(scene, campus) {
  const [centerX, centerY] = toWorldPoint([campus.lng, campus.lat]);
  const getCenterDistance = ({ z, x, y }) =>
    Math.hypot(x + 0.5 - centerX * 2 ** z, y + 0.5 - centerY * 2 ** z);

  const tilesByZoom = [[{ z: 0, x: 0, y: 0 }]];
  for (let zoom = 1; zoom <= TILE_MAX_ZOOM; zoom += 1) {
    tilesByZoom[zoom] = tilesByZoom[zoom - 1]
      .flatMap(listChildTiles)
      .filter((tile) => hasCampusContent(scene, tile, campus.id))
      .sort((first, second) => getCenterDistance(first) - getCenterDistance(second))
      .slice(0, MAX_TILES_PER_ZOOM);
  }
  const tiles = tilesByZoom.slice(TILE_MIN_ZOOM).flat();
  return tiles.map(({ z, x, y }) => [z, x, y]);
}
