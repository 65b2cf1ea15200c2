import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import {
  emitMapEvent,
  listNativeChildren,
  listVisibleMarkers,
  requestTiles,
  tapMarker,
} from './mocks/maps.js';
import { createMap } from '../../../src/adapters/map/createMap.js';

jest.mock('expo-file-system', () => require('./mocks/fileSystem.js'));
jest.mock('react-native-maps', () => require('./mocks/maps.js'));
jest.useFakeTimers();

const SERVER_URL = 'https://safety.example.edu';
const CAMERA = { lat: 38.65, lng: -121.35, zoom: 17 };
const AED = { id: 'm1', kind: 'aed', lat: 38.65, lng: -121.35, label: 'AED' };
const BUILDING = { id: 'm2', kind: 'building', lat: 38.66, lng: -121.36, label: 'Library' };
const COORDINATE = { latitude: 38.6, longitude: -121.3 };
const listener = jest.fn();

function renderMap(props, { hasAndroidMapKey = true } = {}) {
  const { MapView } = createMap({ serverUrl: SERVER_URL, hasAndroidMapKey });
  const ref = createRef();
  const nativeMap = { animateToRegion: jest.fn() };
  render(<MapView ref={ref} initialCamera={CAMERA} {...props} />, {
    createNodeMock: () => nativeMap,
  });
  const updateMap = (nextProps) =>
    screen.rerender(<MapView initialCamera={CAMERA} {...nextProps} />);
  return { updateMap, ref, nativeMap };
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

  const [, tileProps] = listProps('UrlTile');
  expect(tileProps.urlTemplate).toBe(`${SERVER_URL}/tiles/{z}/{x}/{y}.png`);
  expect(tileProps).not.toHaveProperty('tileCachePath');
});

test('offline, no tile is fetched', () => {
  renderMap({ tileVersion: 'v1', isOffline: true });

  expect(requestTiles(17)).toEqual([]);
});

test('a new version of the stored tiles is read from its plain path', () => {
  const { updateMap } = renderMap({ tileVersion: null });

  updateMap({ tileVersion: 'v1' });

  expect(listProps('UrlTile')[0]).toMatchObject({
    offlineMode: true,
    tileCachePath: '/document/data/tiles/v1',
    tileSize: 512,
  });
});

test('below the lowest campus zoom, tiles still come from the server', () => {
  renderMap();

  expect(requestTiles(13)).toEqual([`${SERVER_URL}/tiles/{z}/{x}/{y}.png`]);
});

test.each([
  ['a marker', { markers: [AED] }],
  ['the position dot', { position: CAMERA }],
])('%s is visible', (_, props) => {
  renderMap(props);

  expect(listVisibleMarkers()).toMatchObject([
    { coordinate: { latitude: 38.65, longitude: -121.35 } },
  ]);
});

test('a marker that is filtered out disappears', () => {
  const { updateMap } = renderMap({ markers: [BUILDING, AED] });

  updateMap({ markers: [AED] });

  expect(listVisibleMarkers()).toMatchObject([{ identifier: AED.id }]);
});

test('the selected marker is drawn above the others', () => {
  renderMap({ markers: [BUILDING, AED], selectedMarkerId: BUILDING.id });

  expect(listVisibleMarkers().at(-1).identifier).toBe(BUILDING.id);
});

test.each(['press', 'poiClick'])('a %s event reports its position', (eventName) => {
  renderMap({ onPress: listener });

  emitMapEvent(eventName, { coordinate: COORDINATE });

  expect(listener).toHaveBeenCalledWith({ lat: 38.6, lng: -121.3 });
});

test('a press on a marker is not a press on the map', () => {
  renderMap({ markers: [AED], onPress: listener });

  tapMarker(listVisibleMarkers()[0]);

  expect(listener).not.toHaveBeenCalled();
});

test('a press on the map soon after one on a marker is reported', () => {
  renderMap({ markers: [AED], onPress: listener });
  tapMarker(listVisibleMarkers()[0]);

  jest.advanceTimersByTime(600);
  emitMapEvent('press', { action: 'press', coordinate: COORDINATE });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('onMarkerPress reports markers and not the position dot', () => {
  renderMap({ markers: [AED], position: CAMERA, onMarkerPress: listener });

  listVisibleMarkers().forEach(tapMarker);

  expect(listener.mock.calls).toEqual([['m1']]);
});

test.each([
  [25, 25],
  [null, 0],
])('an accuracy of %s m draws a circle of radius %s', (accuracyM, radius) => {
  renderMap({ position: { ...CAMERA, accuracyM } });

  expect(listProps('Circle')).toMatchObject([{ radius }]);
});

test('a coarse fix has no dot', () => {
  renderMap({ position: { ...CAMERA, accuracyM: 2000 } });

  expect(listVisibleMarkers()).toHaveLength(0);
});

test('the padding waits until the map is ready', () => {
  renderMap({ padding: { top: 100 } });
  expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();

  emitMapEvent('mapReady');

  expect(screen.getByTestId('map').props.mapPadding).toMatchObject({ top: 100 });
});

test.each([
  ['the network state', { isOffline: true }],
  ['the tile version', { tileVersion: 'v2' }],
  ['the markers', { markers: [{ ...BUILDING, id: 'm0' }, BUILDING, AED] }],
  ['the selection', { selectedMarkerId: BUILDING.id }],
  ['the path', { path: [BUILDING, AED] }],
  ['the highlight', { initialHighlight: [[BUILDING, AED, CAMERA]] }],
  ['the position', { position: { ...CAMERA, accuracyM: 10 } }],
])('changing %s and back removes and moves no native child', (_, changedProps) => {
  const props = { markers: [BUILDING, AED] };
  const { updateMap } = renderMap(props);

  for (const nextProps of [{ ...props, ...changedProps }, props]) {
    const children = listNativeChildren();
    updateMap(nextProps);

    const indexes = children.map((child) => listNativeChildren().indexOf(child));
    expect(indexes).toEqual([...children.keys()]);
  }
});

test('each outline of the highlight is a polygon', () => {
  renderMap({ initialHighlight: [[BUILDING, AED, CAMERA]] });

  const polygons = listNativeChildren().filter((child) => child.type === 'Polygon');

  expect(polygons.map((polygon) => polygon.props.coordinates.length)).toEqual([3]);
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
