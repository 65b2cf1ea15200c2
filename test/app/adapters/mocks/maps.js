// react-native-maps as host components, and the rules by which its native code treats their props.
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

export default 'MapView';
export const Circle = 'Circle';
export const Marker = 'Marker';
export const Polygon = 'Polygon';
export const Polyline = 'Polyline';
export const UrlTile = 'UrlTile';

export function emitMapEvent(eventName, nativeEvent) {
  fireEvent(screen.getByTestId('map'), eventName, { nativeEvent });
}

/** Returns the map's children in their native order, which follows `zIndex`. */
export function listNativeChildren() {
  return screen.root
    .findAll((element) => [Circle, Marker, Polygon, Polyline, UrlTile].includes(element.type))
    .sort((first, second) => (first.props.zIndex ?? 0) - (second.props.zIndex ?? 0));
}

// iOS never loads `image`, and sizes a marker by its child. Android adds a red pin to a child.
function isImageDrawn(marker) {
  const [child] = marker.findAllByType('Image');
  if (Platform.OS === 'android') {
    return Boolean(marker.props.image) && !child;
  }
  const { width, height } = StyleSheet.flatten(child?.props.style) ?? {};
  return width > 0 && height > 0;
}

/** Returns the props of the markers whose image shows, the lowest first. */
export function listVisibleMarkers() {
  return listNativeChildren()
    .filter((child) => child.type === Marker && child.props.opacity !== 0 && isImageDrawn(child))
    .map((marker) => marker.props);
}

export function tapMarker({ identifier = 'unknown', coordinate }) {
  const event = { action: 'marker-press', id: identifier, coordinate };
  emitMapEvent('press', event);
  emitMapEvent('markerPress', event);
  if (Platform.OS === 'ios') {
    jest.advanceTimersByTime(DOUBLE_TAP_TIMEOUT_MS);
    emitMapEvent('press', { action: 'press', coordinate });
  }
}

/** Returns the URL template of each layer that fetches tiles at `zoom`. */
export function requestTiles(zoom) {
  const onlineLayers = screen.root
    .findAllByType(UrlTile)
    .map((layer) => layer.props)
    .filter((layer) => !layer.offlineMode);
  const isInRange = ({ minimumZ = 0 }) => zoom >= minimumZ;
  const hasNullUrl = (layer) => layer.maximumNativeZ && !isInRange(layer);
  if (Platform.OS === 'android' && onlineLayers.some(hasNullUrl)) {
    throw new Error(`NullPointerException: zoom ${zoom} is below minimumZ`);
  }
  return onlineLayers.filter(isInRange).map((layer) => layer.urlTemplate);
}
