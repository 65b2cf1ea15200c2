import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createMap } from '../../../src/adapters/map/createMap.js';

jest.mock('expo-file-system', () => require('./mocks/fileSystem.js'));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polyline: 'Polyline',
  UrlTile: 'UrlTile',
}));

const SERVER_URL = 'https://safety.example.edu';
const CAMERA = { lat: 38.65, lng: -121.35, zoom: 17 };
const AED = { id: 'm1', kind: 'aed', lat: 38.65, lng: -121.35, label: 'AED' };
const COORDINATE = { latitude: 38.6, longitude: -121.3 };
const listener = jest.fn();

function renderMap(props, { hasAndroidMapKey = true } = {}) {
  const { MapView } = createMap({ serverUrl: SERVER_URL, hasAndroidMapKey });
  const ref = createRef();
  const nativeMap = { animateToRegion: jest.fn() };
  render(<MapView ref={ref} initialCamera={CAMERA} {...props} />, {
    createNodeMock: () => nativeMap,
  });
  return { MapView, ref, nativeMap };
}

function emitMapEvent(eventName, nativeEvent) {
  fireEvent(screen.getByTestId('map'), eventName, { nativeEvent });
}

function listProps(type) {
  return screen.root.findAllByType(type).map((element) => element.props);
}

beforeEach(() => listener.mockClear());

test('without a map key only Android mounts no native map', () => {
  renderMap({}, { hasAndroidMapKey: false });

  expect(screen.queryAllByTestId('map')).toHaveLength(Platform.select({ ios: 1, android: 0 }));
});

test('tiles from the server are not written to the store', () => {
  renderMap();

  const [tileProps] = listProps('UrlTile');
  expect(tileProps.urlTemplate).toBe(`${SERVER_URL}/tiles/{z}/{x}/{y}.png`);
  expect(tileProps).not.toHaveProperty('tileCachePath');
});

test('offline, only the stored tiles are drawn', () => {
  renderMap({ tileVersion: 'v1', isOffline: true });

  expect(listProps('UrlTile')).toMatchObject([
    { offlineMode: true, tileCachePath: 'file:///document/data/tiles/v1', tileSize: 512 },
  ]);
});

test('the selected marker is drawn above the others', () => {
  renderMap({ markers: [AED, { ...AED, id: 'm2' }], selectedMarkerId: 'm2' });

  const [plainMarker, selectedMarker] = listProps('Marker');
  expect(selectedMarker.zIndex).toBeGreaterThan(plainMarker.zIndex);
});

test.each(['press', 'poiClick'])('a %s event reports its position', (eventName) => {
  renderMap({ onPress: listener });

  emitMapEvent(eventName, { coordinate: COORDINATE });

  expect(listener).toHaveBeenCalledWith({ lat: 38.6, lng: -121.3 });
});

test('a press on a marker is not a press on the map', () => {
  renderMap({ markers: [AED], onPress: listener });

  emitMapEvent('press', { action: 'marker-press', coordinate: COORDINATE });

  expect(listener).not.toHaveBeenCalled();
});

test('onMarkerPress reports markers and not the position dot', () => {
  renderMap({ markers: [AED], position: CAMERA, onMarkerPress: listener });

  emitMapEvent('markerPress', { id: 'm1' });
  emitMapEvent('markerPress', { id: 'unknown' });

  expect(listener.mock.calls).toEqual([['m1']]);
});

test.each([
  [25, [{ radius: 25 }]],
  [null, []],
])('an accuracy of %s m draws the circles %j', (accuracyM, circles) => {
  renderMap({ position: { ...CAMERA, accuracyM } });

  expect(listProps('Circle')).toMatchObject(circles);
});

test('the padding waits until the map is ready', () => {
  renderMap({ padding: { top: 100 } });
  expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();

  emitMapEvent('mapReady');

  expect(screen.getByTestId('map').props.mapPadding).toMatchObject({ top: 100 });
});

test('a marker is never inserted before one that stays mounted', () => {
  const { MapView } = renderMap({ markers: [AED] });
  const previousMarker = screen.getByLabelText('AED');

  screen.rerender(
    <MapView initialCamera={CAMERA} markers={[{ ...AED, id: 'm0', label: 'New' }, AED]} />
  );

  expect(screen.getByLabelText('AED') === previousMarker).toBe(false);
});

test('a camera move waits until the map is ready', () => {
  const { ref, nativeMap } = renderMap();

  ref.current.moveCamera({ lat: 38.6, lng: -121.3 });
  expect(nativeMap.animateToRegion).not.toHaveBeenCalled();
  emitMapEvent('mapReady');

  expect(nativeMap.animateToRegion.mock.calls).toMatchObject([[COORDINATE]]);
});

test('a camera move without a zoom keeps the scale that the user chose', () => {
  const { ref, nativeMap } = renderMap();
  emitMapEvent('mapReady');
  const region = { ...COORDINATE, longitudeDelta: 0.02 };
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);

  ref.current.moveCamera(AED);

  expect(nativeMap.animateToRegion.mock.lastCall[0].longitudeDelta).toBeCloseTo(0.02, 6);
});
