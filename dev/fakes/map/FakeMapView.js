import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { isCoarseFix, offsetPosition } from '@quadlight/common/geometry.js';
import { useImperativeHandle, useState } from 'react';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import { FakeTiles } from './FakeTiles.js';
import { GestureLayer } from './GestureLayer.js';
import {
  getMarkerImage,
  getMarkerSize,
  getMarkerZIndex,
} from '../../../src/adapters/map/markerImages.js';
import {
  getFittingCamera,
  NO_PADDING,
  projectPosition,
  selectMountedMarkers,
  unprojectPoint,
} from '../../../src/adapters/map/viewport.js';

const LINE_WIDTH = 5;

const DOT_IMAGE_SIZE = 28;

// Jest never reports a layout.
const SIZE_BEFORE_LAYOUT = { width: 390, height: 844 };
const MIN_ZOOM = 8;
const MAX_ZOOM = 20;

/** Returns the style of a square of side `size`, centered on `point`. */
function getCenteredFrame(point, size) {
  const [left, top] = [point.x - size / 2, point.y - size / 2];
  return { position: 'absolute', left, top, width: size, height: size };
}

function getSegmentFrame(start, end) {
  const width = Math.hypot(end.x - start.x, end.y - start.y) + LINE_WIDTH;
  return {
    width,
    left: (start.x + end.x - width) / 2,
    top: (start.y + end.y - LINE_WIDTH) / 2,
    transform: [{ rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` }],
  };
}

function FakePath({ points, style }) {
  return points
    .slice(1)
    .map((point, index) => (
      <View key={index} style={[styles.segment, style, getSegmentFrame(points[index], point)]} />
    ));
}

function FakePositionDot({ position, getViewPoint }) {
  const point = getViewPoint(position);
  const edgePoint = getViewPoint(offsetPosition(position, { eastM: position.accuracyM ?? 0 }));
  return (
    <>
      <View style={[styles.accuracy, getCenteredFrame(point, 2 * (edgePoint.x - point.x))]} />
      {!isCoarseFix(position) && (
        <Image
          source={getMarkerImage('position')}
          style={[styles.dot, getCenteredFrame(point, DOT_IMAGE_SIZE)]}
        />
      )}
    </>
  );
}

function FakeMarker({ marker, point, isSelected, onPress }) {
  const size = getMarkerSize(marker.kind, isSelected);
  const zIndex = getMarkerZIndex(marker.kind, isSelected);
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={marker.label}
      accessibilityState={{ selected: isSelected }}
      style={[getCenteredFrame(point, size), { zIndex }]}
      onPress={onPress}>
      <Image source={getMarkerImage(marker.kind, isSelected)} style={styles.markerImage} />
    </Pressable>
  );
}

/** Draws the server's tiles with plain views. The props are those of the adapter's MapView. */
export function FakeMapView({
  ref,
  style,
  initialCamera,
  markers = [],
  selectedMarkerId,
  initialHighlight = [],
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
  const [highlight] = useState(initialHighlight);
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

  function getViewPoint(target) {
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
      {highlight.map((outline, index) => (
        <View key={index} testID="mapHighlight" style={StyleSheet.absoluteFill}>
          <FakePath points={outline.map(getViewPoint)} style={styles.highlight} />
        </View>
      ))}
      <FakePath points={path.map(getViewPoint)} />
      {position && <FakePositionDot position={position} getViewPoint={getViewPoint} />}
      <GestureLayer onTap={handleTap} onPan={handlePan} onZoom={handleZoom} />
      {selectMountedMarkers(markers, { camera, size, selectedMarkerId }).map((marker) => (
        <FakeMarker
          key={marker.id}
          marker={marker}
          point={getViewPoint(marker)}
          isSelected={marker.id === selectedMarkerId}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // `backgroundColor` replaces the platform's base map, which a browser does not have.
  map: { overflow: 'hidden', backgroundColor: '#E4E7E0' },
  segment: {
    position: 'absolute',
    height: LINE_WIDTH,
    borderRadius: LINE_WIDTH / 2,
    backgroundColor: BRAND_COLORS.blue,
  },
  highlight: { backgroundColor: BRAND_COLORS.red },
  accuracy: { borderRadius: '50%', backgroundColor: BRAND_COLORS.blue, opacity: 0.15 },
  dot: { zIndex: getMarkerZIndex('position'), pointerEvents: 'none' },
  markerImage: { width: '100%', height: '100%' },
});
