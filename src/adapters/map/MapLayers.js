import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { Fragment } from 'react';
import { Polyline } from 'react-native-maps';

import { CampusTiles } from './CampusTiles.js';
import { ImageMarker } from './ImageMarker.js';
import { PositionDot } from './PositionDot.js';
import { toCoordinate } from './coordinates.js';

const PATH_WIDTH = 5;

/**
 * Android's map overwrites its record of the child at an insertion index, and can then never remove
 * that child. The keys remount everything after a change, so that children are only appended.
 */
export function MapLayers({
  serverUrl,
  tileVersion,
  isOffline = false,
  markers,
  selectedMarkerId,
  path = [],
  position,
}) {
  const hasPath = path.length > 1;
  const markerIds = markers.map((marker) => marker.id);
  // Native children are ordered by `zIndex`, so a selection moves its marker too.
  const shapeKey = [
    hasPath,
    Boolean(position),
    position?.accuracyM > 0,
    selectedMarkerId,
    markerIds,
  ].join();

  return (
    <Fragment key={[tileVersion, isOffline].join()}>
      <CampusTiles serverUrl={serverUrl} tileVersion={tileVersion} isOffline={isOffline} />
      <Fragment key={shapeKey}>
        {hasPath && (
          <Polyline
            coordinates={path.map(toCoordinate)}
            strokeColor={BRAND_COLORS.blue}
            strokeWidth={PATH_WIDTH}
          />
        )}
        {markers.map((marker) => (
          <ImageMarker key={marker.id} {...marker} isSelected={marker.id === selectedMarkerId} />
        ))}
        {position && <PositionDot position={position} />}
      </Fragment>
    </Fragment>
  );
}
