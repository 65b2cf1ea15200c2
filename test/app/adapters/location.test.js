import * as Location from './mocks/location.js';
import { location } from '../../../src/adapters/location.js';

jest.mock('expo-location', () => require('./mocks/location.js'));
jest.useFakeTimers();

const { createPosition } = Location;

test('a position becomes a fix', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(createPosition({ timestamp: 1000 }));

  expect(await location.getCurrentFix()).toEqual({
    lat: 38.65,
    lng: -121.35,
    accuracyM: 5,
    recordedAt: '1970-01-01T00:00:01.000Z',
  });
});

test.each([0, -1, null])('an accuracy of %s is unknown', async (accuracy) => {
  Location.getLastKnownPositionAsync.mockResolvedValue(createPosition({ accuracy }));

  expect((await location.getLastKnownFix()).accuracyM).toBeNull();
});

test('there is no fix after timeoutMs', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const fixPromise = location.getCurrentFix({ timeoutMs: 3000 });
  await jest.advanceTimersByTimeAsync(3000);

  expect(await fixPromise).toBeNull();
});

test('there is no fix without the permission', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Not authorized'));

  expect(await location.getCurrentFix()).toBeNull();
});

test('a watch reports fixes until it is stopped', () => {
  const listener = jest.fn();
  Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  const stopWatching = location.watchFixes(listener);
  const [, emitPosition] = Location.watchPositionAsync.mock.lastCall;

  emitPosition(createPosition());
  stopWatching();
  emitPosition(createPosition());

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a watch that is stopped while it starts is still removed', async () => {
  const subscription = { remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValue(subscription);

  location.watchFixes(jest.fn())();
  await jest.advanceTimersByTimeAsync(0);

  expect(subscription.remove).toHaveBeenCalled();
});
