/** Without `z`, `x` and `y` the result is a template. `version` bypasses stale HTTP caches. */
export function createTileUrl({ serverUrl, version, z = '{z}', x = '{x}', y = '{y}' }) {
  const url = `${serverUrl}/tiles/${z}/${x}/${y}.png`;
  return version ? `${url}?v=${encodeURIComponent(version)}` : url;
}
