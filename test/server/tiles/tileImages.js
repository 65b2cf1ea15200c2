import { TILE_SIZE_PX } from '@quadlight/common/tiles.js';
import sharp from 'sharp';

/** Returns the tile of `[lng, lat]` and its pixel there, by the usual slippy map formula. */
export function locatePixel([lng, lat], z = 18) {
  const latitudeRadians = (lat * Math.PI) / 180;
  const mercatorY = Math.log(Math.tan(latitudeRadians) + 1 / Math.cos(latitudeRadians));
  const x = ((lng + 180) / 360) * 2 ** z;
  const y = ((1 - mercatorY / Math.PI) / 2) * 2 ** z;
  const tile = { z, x: Math.floor(x), y: Math.floor(y) };
  return {
    tile,
    path: `/tiles/${z}/${tile.x}/${tile.y}.png`,
    left: Math.floor((x % 1) * TILE_SIZE_PX),
    top: Math.floor((y % 1) * TILE_SIZE_PX),
  };
}

/** Resolves to the `{color, alpha}` that the server draws at `position`. */
export async function fetchPixel(client, position) {
  const { path, left, top } = locatePixel(position);
  const { body } = await client.get(path);
  const rgba = await sharp(body).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return { color: `#${rgba.toString('hex', 0, 3).toUpperCase()}`, alpha: rgba[3] };
}

/** Resolves to the number of pixels with a brightness below 140, which only label text has. */
export async function countTextPixels(png) {
  const pixels = await sharp(png).flatten({ background: 'white' }).greyscale().raw().toBuffer();
  return pixels.filter((brightness) => brightness < 140).length;
}
