import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { isCoarseFix } from '@quadlight/common/geometry.js';
import { createTileUrl, TILE_MAX_ZOOM, TILE_SIZE_PX } from '@quadlight/common/tiles.js';
import { useState } from 'react';
import { Circle, Polygon, Polyline, UrlTile } from 'react-native-maps';

import { MarkerPool } from './MarkerPool.js';
import { toCoordinate } from './coordinates.js';
import { getTileDirectory } from '../support/directories.js';

const PATH_WIDTH = 5;
const ACCURACY_COLOR = `${BRAND_COLORS.blue}26`;
const HIGHLIGHT_WIDTH = 3;
const HIGHLIGHT_COLOR = `${BRAND_COLORS.red}40`;
const EMPTY_CIRCLE = { lat: 0, lng: 0, accuracyM: 0 };
// No tiles are ever stored under this version.
const EMPTY_VERSION = 'none';

// Android converts a file URL to a path only as the layer mounts, and not when the prop changes.
function getTileCachePath(version) {
  return decodeURIComponent(getTileDirectory(version).uri.replace(/^file:\/\/|\/$/g, ''));
}

/**
 * The stored tiles lie under the server's, so that a slow or failing network leaves no gap. Neither
 * layer caches a download, because iOS would keep an error response as a tile. Neither has a
 * `minimumZ`, because Android throws when it fetches a tile below that zoom.
 */
function CampusTiles({ serverUrl, tileVersion, isOffline }) {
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

function AccuracyCircle({ position }) {
  const circle = position?.accuracyM > 0 ? position : EMPTY_CIRCLE;
  return (
    <Circle
      center={toCoordinate(circle)}
      radius={circle.accuracyM}
      fillColor={ACCURACY_COLOR}
      strokeColor={ACCURACY_COLOR}
    />
  );
}

/** Keeps its first `outlines`, because Google's map throws on a polygon without points. */
function Highlight({ outlines }) {
  const [mountedOutlines] = useState(outlines);
  return mountedOutlines.map((outline, index) => (
    <Polygon
      key={index}
      coordinates={outline.map(toCoordinate)}
      fillColor={HIGHLIGHT_COLOR}
      strokeColor={BRAND_COLORS.red}
      strokeWidth={HIGHLIGHT_WIDTH}
    />
  ));
}

/**
 * No child is ever removed, or inserted before another: both native maps keep a list of their
 * children that such a change can corrupt, which crashes the app. An unused layer is empty instead.
 */
export function MapLayers({
  serverUrl,
  tileVersion,
  isOffline = false,
  markers,
  selectedMarkerId,
  initialHighlight = [],
  path = [],
  position,
}) {
  const pointMarkers = markers.map((marker) => ({
    ...marker,
    isSelected: marker.id === selectedMarkerId,
  }));
  const hasDot = position && !isCoarseFix(position);
  const dotMarkers = hasDot ? [{ kind: 'position', lat: position.lat, lng: position.lng }] : [];

  return (
    <>
      <CampusTiles serverUrl={serverUrl} tileVersion={tileVersion} isOffline={isOffline} />
      <Highlight outlines={initialHighlight} />
      <Polyline
        coordinates={path.map(toCoordinate)}
        strokeColor={BRAND_COLORS.blue}
        strokeWidth={PATH_WIDTH}
      />
      <AccuracyCircle position={position} />
      <MarkerPool markers={[...pointMarkers, ...dotMarkers]} />
    </>
  );
}
