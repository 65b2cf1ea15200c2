import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../../src/adapters/network.js';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

let network;

function emitState(isConnected, isInternetReachable) {
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable });
}

beforeEach(() => {
  network = createNetwork('https://safety.example.edu');
});

test('reachability is probed on our own server', () => {
  expect(NetInfo.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://safety.example.edu/healthz',
    useNativeReachability: false,
  });
});

test.each([
  [true, true, true],
  [true, null, true],
  [true, false, false],
  [false, null, false],
])('connected %s and reachable %s gives isOnline %s', (isConnected, isReachable, isOnline) => {
  emitState(isConnected, isReachable);

  expect(network.isOnline()).toBe(isOnline);
});

test('a listener is called only when the state changes', () => {
  const listener = jest.fn();
  network.onChange(listener);

  [true, false, false, true].forEach((isReachable) => emitState(true, isReachable));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
