import { METERS_PER_LATITUDE_DEGREE } from '@quadlight/common/geometry.js';
import { TILE_SIZE_PX } from '@quadlight/common/tiles.js';

const EQUATOR_LENGTH_M = 360 * METERS_PER_LATITUDE_DEGREE;

export function getWorldUnitsPerMeter(worldY) {
  return Math.cosh((0.5 - worldY) * 2 * Math.PI) / EQUATOR_LENGTH_M;
}

export function getWorldSizePx(zoom) {
  return TILE_SIZE_PX * 2 ** zoom;
}

export function getTileBounds({ z, x, y }) {
  const size = 2 ** -z;
  return { minX: x * size, minY: y * size, maxX: (x + 1) * size, maxY: (y + 1) * size };
}

/** Converts a world point to pixels from the northwest corner of a tile. */
export function toTilePixels([worldX, worldY], { z, x, y }) {
  const worldSizePx = getWorldSizePx(z);
  return [worldX * worldSizePx - x * TILE_SIZE_PX, worldY * worldSizePx - y * TILE_SIZE_PX];
}
