import { useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FakeMarker } from './FakeMarker.js';
import { FakePath } from './FakePath.js';
import { FakePositionDot } from './FakePositionDot.js';
import { FakeTiles } from './FakeTiles.js';
import { GestureLayer } from './GestureLayer.js';
import {
  getFittingCamera,
  NO_PADDING,
  projectPosition,
  selectMountedMarkers,
  unprojectPoint,
} from '../../../src/adapters/map/viewport.js';

// Jest never reports a layout.
const SIZE_BEFORE_LAYOUT = { width: 390, height: 844 };
const MIN_ZOOM = 8;
const MAX_ZOOM = 20;

/** Draws the server's tiles with plain views. The props are those of the adapter's MapView. */
export function FakeMapView({
  ref,
  style,
  initialCamera,
  markers = [],
  selectedMarkerId,
  path = [],
  position,
  padding: partialPadding,
  tileVersion,
  accessibilityLabel,
  onPress,
  onMarkerPress,
  getTileUrl,
}) {
  const [camera, setCamera] = useState(initialCamera);
  const [size, setSize] = useState(SIZE_BEFORE_LAYOUT);
  const padding = { ...NO_PADDING, ...partialPadding };

  useImperativeHandle(ref, () => ({
    moveCamera: ({ lat, lng, zoom = camera.zoom }) => setCamera({ lat, lng, zoom }),
    fitPositions: (positions) => setCamera(getFittingCamera(positions, { size, padding })),
  }));

  const center = projectPosition(camera, camera.zoom);
  const origin = {
    x: center.x - (size.width + padding.left - padding.right) / 2,
    y: center.y - (size.height + padding.top - padding.bottom) / 2,
  };

  function toViewPoint(target) {
    const { x, y } = projectPosition(target, camera.zoom);
    return { x: x - origin.x, y: y - origin.y };
  }

  function handleTap({ x, y }) {
    onPress?.(unprojectPoint({ x: origin.x + x, y: origin.y + y }, camera.zoom));
  }

  function handlePan(offset) {
    setCamera(({ zoom, ...target }) => {
      const { x, y } = projectPosition(target, zoom);
      return { ...unprojectPoint({ x: x - offset.x, y: y - offset.y }, zoom), zoom };
    });
  }

  function handleZoom(zoomChange) {
    setCamera(({ zoom, ...target }) => ({
      ...target,
      zoom: Math.min(Math.max(zoom + zoomChange, MIN_ZOOM), MAX_ZOOM),
    }));
  }

  return (
    <View
      testID="map"
      accessibilityLabel={accessibilityLabel}
      style={[styles.map, style]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <FakeTiles {...{ origin, size, tileVersion, getTileUrl }} zoom={camera.zoom} />
      <FakePath points={path.map(toViewPoint)} />
      {position && <FakePositionDot position={position} toViewPoint={toViewPoint} />}
      <GestureLayer onTap={handleTap} onPan={handlePan} onZoom={handleZoom} />
      {selectMountedMarkers(markers, { camera, size, selectedMarkerId }).map((marker) => (
        <FakeMarker
          key={marker.id}
          marker={marker}
          point={toViewPoint(marker)}
          isSelected={marker.id === selectedMarkerId}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A phone shows the platform's own map where this color is.
  map: { overflow: 'hidden', backgroundColor: '#E4E7E0' },
});
