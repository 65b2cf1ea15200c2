import { memo, useState } from 'react';
import { Image, Platform, StyleSheet, View } from 'react-native';
import { Marker } from 'react-native-maps';

import { toCoordinate } from './coordinates.js';
import { getMarkerImage, getMarkerSize, getMarkerZIndex } from './markerImages.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// A transparent marker still receives presses on Android, so it is also far from any campus.
const UNUSED_MARKER = { kind: 'pin', lat: -80, lng: 0, isHidden: true };

const ImageMarker = memo(function ImageMarker(props) {
  const { id, kind, lat, lng, label, isSelected, isHidden, zIndex } = props;
  const image = getMarkerImage(kind, isSelected);
  const size = getMarkerSize(kind, isSelected);
  const markerProps = {
    identifier: id,
    coordinate: toCoordinate({ lat, lng }),
    opacity: isHidden ? 0 : 1,
    zIndex,
    accessibilityLabel: label,
  };

  // iOS loads `image` through the legacy bridge, which React Native no longer has, and so draws
  // nothing. Android draws a red default pin behind a child view.
  return Platform.OS === 'ios' ? (
    <Marker {...markerProps}>
      <View collapsable={false} style={styles.frame}>
        <Image source={image} style={{ width: size, height: size }} />
      </View>
    </Marker>
  ) : (
    <Marker {...markerProps} image={image} anchor={CENTER_ANCHOR} tracksViewChanges={false} />
  );
});

// Markers of one kind are adjacent, so that few native markers change their image in an update.
function compareMarkers(first, second) {
  return (
    getMarkerZIndex(first.kind, first.isSelected) -
      getMarkerZIndex(second.kind, second.isSelected) ||
    (first.kind > second.kind) - (first.kind < second.kind)
  );
}

/**
 * Draws `markers` with native markers that are reused, and appended as needed. Each keeps its
 * `zIndex`, because React Native removes and inserts a view to reorder it.
 */
export function MarkerPool({ markers }) {
  const [poolSize, setPoolSize] = useState(markers.length);
  if (markers.length > poolSize) {
    setPoolSize(markers.length);
  }
  const sortedMarkers = [...markers].sort(compareMarkers);

  return Array.from({ length: poolSize }, (_, index) => (
    <ImageMarker key={index} {...(sortedMarkers[index] ?? UNUSED_MARKER)} zIndex={index + 1} />
  ));
}

const styles = StyleSheet.create({
  // An iOS marker never shrinks, so it would draw a smaller child off its coordinate.
  frame: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
});
