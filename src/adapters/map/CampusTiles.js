import { TILE_MAX_ZOOM, TILE_MIN_ZOOM, TILE_SIZE_PX } from '@quadlight/common/tiles.js';
import { UrlTile } from 'react-native-maps';

import { createTileUrl } from './tileUrl.js';
import { getTileDirectory } from '../support/directories.js';

/**
 * The stored tiles lie under the server's, so that a slow or failing network leaves no gap. Neither
 * layer writes to the store, because iOS would keep an error response as a tile.
 */
export function CampusTiles({ serverUrl, tileVersion, isOffline }) {
  const tileProps = {
    urlTemplate: createTileUrl({ serverUrl, version: tileVersion }),
    minimumZ: TILE_MIN_ZOOM,
    maximumNativeZ: TILE_MAX_ZOOM,
    tileSize: TILE_SIZE_PX,
  };

  return (
    <>
      {Boolean(tileVersion) && (
        // UrlTile reads its cache path only as it mounts.
        <UrlTile
          key={tileVersion}
          {...tileProps}
          offlineMode
          tileCachePath={getTileDirectory(tileVersion).uri.replace(/\/$/, '')}
          zIndex={-2}
        />
      )}
      {!isOffline && <UrlTile {...tileProps} zIndex={-1} />}
    </>
  );
}
