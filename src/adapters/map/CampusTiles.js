import { createTileUrl, TILE_MAX_ZOOM, TILE_SIZE_PX } from '@quadlight/common/tiles.js';
import { UrlTile } from 'react-native-maps';

import { getTileDirectory } from '../support/directories.js';

// No tiles are ever stored under this version.
const EMPTY_VERSION = 'none';

// Android converts a file URL to a path only as the layer mounts, and not when the prop changes.
function getTileCachePath(version) {
  return decodeURIComponent(getTileDirectory(version).uri.replace(/^file:\/\/|\/$/g, ''));
}

/**
 * The stored tiles lie under the server's, so that a slow or failing network leaves no gap. Neither
 * layer writes to the store, because iOS would keep an error response as a tile. Neither has a
 * `minimumZ`, because Android throws when it fetches a tile below that zoom.
 */
export function CampusTiles({ serverUrl, tileVersion, isOffline }) {
  const tileProps = {
    urlTemplate: createTileUrl({ serverUrl, version: tileVersion }),
    maximumNativeZ: TILE_MAX_ZOOM,
    tileSize: TILE_SIZE_PX,
  };

  return (
    <>
      <UrlTile
        {...tileProps}
        offlineMode
        tileCachePath={getTileCachePath(tileVersion ?? EMPTY_VERSION)}
        zIndex={-2}
      />
      <UrlTile {...tileProps} offlineMode={isOffline} zIndex={-1} />
    </>
  );
}
