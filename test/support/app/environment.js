import { configure, userEvent } from '@testing-library/react-native';

// These are native modules, which the presets do not replace.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView: jest.requireActual('react-native').View,
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// Without this, waitFor advances the fake clock, and requests time out before their responses arrive.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
configure({ asyncUtilTimeout: 30_000 });

// React's development build captures a stack for each element, and Jest sets this limit to 100.
Error.stackTraceLimit = 10;

// The presets make this a jest.fn, which would record React's calls for each component it renders.
performance.now = performance.now.getMockImplementation();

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

/** Returns a `userEvent` instance that skips the 130 ms of a press on the fake clock. */
export function createUser() {
  return userEvent.setup({ advanceTimers });
}
