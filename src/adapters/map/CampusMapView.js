import { BRAND_COLORS } from '@quadlight/common/colors.js';
import NativeMapView, { Polyline } from 'react-native-maps';

import { CampusTiles } from './CampusTiles.js';
import { ImageMarker } from './ImageMarker.js';
import { PositionDot } from './PositionDot.js';
import { toCoordinate, toPosition } from './coordinates.js';
import { useCamera } from './useCamera.js';
import { NO_PADDING, selectMountedMarkers } from './viewport.js';

const PATH_WIDTH = 5;

/**
 * The campus tiles over the platform's own map. Positions are `{lat, lng}`.
 *
 * - `markers` are `{id, kind, lat, lng, label}`; `kind` is a map point type, 'destination' or 'pin'.
 * - `padding` is the space that the screen's bars and sheets cover.
 * - `tileVersion` is that of the last manifest that `tileCache` stored, or null.
 * - `ref` has `moveCamera({lat, lng, zoom?})` and `fitPositions(positions)`.
 */
export function CampusMapView({
  ref,
  style,
  serverUrl,
  initialCamera,
  markers = [],
  selectedMarkerId,
  path = [],
  position,
  padding,
  tileVersion,
  isOffline = false,
  isInteractive = true,
  accessibilityLabel,
  onPress,
  onMarkerPress,
}) {
  const { camera, size, cameraProps } = useCamera(ref, {
    initialCamera,
    padding: { ...NO_PADDING, ...padding },
  });

  function handlePress({ nativeEvent }) {
    // The map also receives the press on a marker.
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(toPosition(nativeEvent.coordinate));
    }
  }

  function handleMarkerPress({ nativeEvent }) {
    // The position dot is a native marker too.
    if (markers.some((marker) => marker.id === nativeEvent.id)) {
      onMarkerPress?.(nativeEvent.id);
    }
  }

  return (
    <NativeMapView
      {...cameraProps}
      testID="map"
      style={style}
      accessibilityLabel={accessibilityLabel}
      // The campus tiles have only a light style.
      userInterfaceStyle="light"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsIndoors={false}
      onPress={handlePress}
      // Google's map reports a press on one of its own labels as a separate event.
      onPoiClick={handlePress}
      onMarkerPress={handleMarkerPress}>
      <CampusTiles serverUrl={serverUrl} tileVersion={tileVersion} isOffline={isOffline} />
      {path.length > 1 && (
        <Polyline
          coordinates={path.map(toCoordinate)}
          strokeColor={BRAND_COLORS.blue}
          strokeWidth={PATH_WIDTH}
        />
      )}
      {position && <PositionDot position={position} />}
      {selectMountedMarkers(markers, { camera, size, selectedMarkerId }).map((marker) => (
        <ImageMarker key={marker.id} {...marker} isSelected={marker.id === selectedMarkerId} />
      ))}
    </NativeMapView>
  );
}
