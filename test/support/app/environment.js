import { configure } from '@testing-library/react-native';

// These are native modules, which the presets do not replace.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// With this set, waitFor waits in real time. It would otherwise race the fake clock past the network.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => {
  // Responses and socket frames update the app at times that a test cannot wrap in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // The phone's clock runs at its normal speed, and `advanceTimers` skips ahead.
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
    ],
  });
});

afterEach(() => {
  jest.useRealTimers();
});

/** Moves the phone's clock forward and fires the timers that fall due. */
export function advanceTimers(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
