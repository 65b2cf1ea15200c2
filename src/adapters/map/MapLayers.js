import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { Circle, Polyline } from 'react-native-maps';

import { CampusTiles } from './CampusTiles.js';
import { MarkerPool } from './MarkerPool.js';
import { toCoordinate } from './coordinates.js';

const PATH_WIDTH = 5;
const ACCURACY_COLOR = `${BRAND_COLORS.blue}26`;
const EMPTY_CIRCLE = { lat: 0, lng: 0, accuracyM: 0 };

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
  path = [],
  position,
}) {
  const pointMarkers = markers.map((marker) => ({
    ...marker,
    isSelected: marker.id === selectedMarkerId,
  }));
  const dotMarkers = position ? [{ kind: 'position', lat: position.lat, lng: position.lng }] : [];

  return (
    <>
      <CampusTiles serverUrl={serverUrl} tileVersion={tileVersion} isOffline={isOffline} />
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
