import { useRef } from 'react';
import { Platform } from 'react-native';
import NativeMapView from 'react-native-maps';

import { MapLayers } from './MapLayers.js';
import { toPosition } from './coordinates.js';
import { useCamera } from './useCamera.js';
import { NO_PADDING, selectMountedMarkers } from './viewport.js';

// iOS reports a tap on a marker again as a plain map press, once a double tap is ruled out.
const DUPLICATE_PRESS_WINDOW_MS = 500;

/**
 * The campus tiles over the platform's own map. Positions are `{lat, lng}`.
 *
 * - `markers` are `{id, kind, lat, lng, label}`; `kind` is a map point type, 'destination' or 'pin'.
 * - `path` is drawn as a line, and `position` as a circle, with a dot unless the fix is coarse.
 * - `initialHighlight` lists outlines, each an array of positions, to fill in red. It is read once.
 * - `padding` is the space that the screen's bars and sheets cover.
 * - `tileVersion` is that of the last manifest that `tileCache` stored, or null. With `isOffline`,
 *   only its tiles are drawn.
 * - `ref` has `moveCamera({lat, lng, zoom?})` and `fitPositions(positions)`.
 */
function CampusMapView({
  ref,
  style,
  initialCamera,
  markers = [],
  selectedMarkerId,
  padding,
  accessibilityLabel,
  onPress,
  onMarkerPress,
  ...layerProps
}) {
  const { camera, size, cameraProps } = useCamera(ref, {
    initialCamera,
    padding: { ...NO_PADDING, ...padding },
  });
  const markerPressTimeRef = useRef(-Infinity);

  function handlePress({ nativeEvent }) {
    const isMarkerPress =
      nativeEvent.action === 'marker-press' ||
      globalThis.performance.now() - markerPressTimeRef.current < DUPLICATE_PRESS_WINDOW_MS;
    if (!isMarkerPress) {
      onPress?.(toPosition(nativeEvent.coordinate));
    }
  }

  function handleMarkerPress({ nativeEvent }) {
    // The position dot is a native marker too.
    if (markers.some((marker) => marker.id === nativeEvent.id)) {
      markerPressTimeRef.current = globalThis.performance.now();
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
      <MapLayers
        markers={selectMountedMarkers(markers, { camera, size, selectedMarkerId })}
        selectedMarkerId={selectedMarkerId}
        {...layerProps}
      />
    </NativeMapView>
  );
}

export function createMap({ serverUrl, hasAndroidMapKey }) {
  // Without a key, Google's map crashes the app as it mounts.
  const isAvailable = Platform.OS !== 'android' || hasAndroidMapKey;

  function MapView(props) {
    return isAvailable ? <CampusMapView {...props} serverUrl={serverUrl} /> : null;
  }

  return { MapView, isAvailable };
}
