import { POINT_INTERVAL_MS } from '@quadlight/common/tracking.js';
import { defineTask } from 'expo-task-manager';

import * as Location from './mocks/location.js';
import { locationTracker } from '../../../src/adapters/locationTracker.js';

jest.mock('expo-location', () => require('./mocks/location.js'));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.useFakeTimers();

const NOTIFICATION = { notificationTitle: 'Walk', notificationBody: 'Sharing' };
const { createPosition, nativeState } = Location;
const [[taskName, runTask]] = defineTask.mock.calls;
const fixHandler = jest.fn();

beforeEach(async () => {
  jest.clearAllMocks();
  nativeState.isSwitchOn = true;
  Location.getCurrentPositionAsync.mockResolvedValue(createPosition());
  locationTracker.setFixHandler(fixHandler);
  await locationTracker.startTracking(NOTIFICATION);
});

afterEach(() => locationTracker.stopTracking());

test('tracking starts the defined task with options that never pause it', () => {
  expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    taskName,
    {
      distanceInterval: 0,
      timeInterval: 5000,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Walk', killServiceOnDestroy: false },
    },
  ]);
});

test('a start fails while the Location switch is off', async () => {
  await locationTracker.stopTracking();
  nativeState.isSwitchOn = false;

  await expect(locationTracker.startTracking(NOTIFICATION)).rejects.toThrow('disabled');
});

test('a restart while the Location switch is off keeps the running request', async () => {
  nativeState.isSwitchOn = false;

  await Promise.allSettled([locationTracker.startTracking(NOTIFICATION)]);

  expect(nativeState.hasLocationRequest).toBe(true);
});

test('a batch reaches the handler oldest first', async () => {
  const locations = [2000, 1000].map((timestamp) => createPosition({ timestamp }));

  await runTask({ data: { locations } });

  const [fixes] = fixHandler.mock.lastCall;
  expect(fixes.map((fix) => Date.parse(fix.recordedAt))).toEqual([1000, 2000]);
});

test('the task stays pending until the handler settles', async () => {
  const onTaskEnd = jest.fn();
  fixHandler.mockReturnValueOnce(new Promise(() => {}));

  runTask({ data: { locations: [createPosition()] } }).then(onTaskEnd);
  await jest.advanceTimersByTimeAsync(1000);

  expect(onTaskEnd).not.toHaveBeenCalled();
});

test('a task error delivers nothing', async () => {
  await runTask({ data: null, error: { message: 'Location unknown' } });

  expect(fixHandler).not.toHaveBeenCalled();
});

test('at a standstill the heartbeat delivers a fix every interval', async () => {
  await jest.advanceTimersByTimeAsync(3 * POINT_INTERVAL_MS);

  expect(fixHandler).toHaveBeenCalledTimes(3);
});

test('a fix from the system postpones the heartbeat', async () => {
  await jest.advanceTimersByTimeAsync(POINT_INTERVAL_MS - 1);
  await runTask({ data: { locations: [createPosition()] } });
  await jest.advanceTimersByTimeAsync(POINT_INTERVAL_MS - 1);

  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('without a signal the heartbeat delivers nothing', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location unknown'));

  await jest.advanceTimersByTimeAsync(3 * POINT_INTERVAL_MS);

  expect(fixHandler).not.toHaveBeenCalled();
});

test('a heartbeat fix that arrives after the stop is dropped', async () => {
  Location.getCurrentPositionAsync.mockImplementation(async () => {
    await locationTracker.stopTracking();
    return createPosition();
  });

  await jest.advanceTimersByTimeAsync(POINT_INTERVAL_MS);

  expect(fixHandler).not.toHaveBeenCalled();
});

test('stopping twice succeeds', async () => {
  await locationTracker.stopTracking();
  await locationTracker.stopTracking();

  expect(await locationTracker.isTracking()).toBe(false);
});
