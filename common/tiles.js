export const TILE_MIN_ZOOM = 14;
export const TILE_MAX_ZOOM = 19;
// A tile covers a standard 256-point Web Mercator square at twice the pixel density.
export const TILE_SIZE_PX = 512;

/** Without `z`, `x` and `y` the result is a template. `version` bypasses stale HTTP caches. */
export function createTileUrl({ serverUrl, version, z = '{z}', x = '{x}', y = '{y}' }) {
  const url = `${serverUrl}/tiles/${z}/${x}/${y}.png`;
  return version ? `${url}?v=${encodeURIComponent(version)}` : url;
}
