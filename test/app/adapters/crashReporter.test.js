import Bugsnag from '@bugsnag/expo';

import { createCrashReporter } from '../../../src/adapters/crashReporter.js';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));

const ERROR = new Error('Render failed');

function startReporter({ apiKey = 'key', isOnline = true } = {}) {
  return createCrashReporter({ apiKey, network: { isOnline: () => isOnline } });
}

function filterEvent() {
  const event = {
    device: { id: 'persistent-id' },
    user: { id: 'persistent-id' },
    setUser: (id) => Object.assign(event, { user: { id } }),
  };
  return { event, isSent: Bugsnag.start.mock.lastCall[0].onError(event) };
}

beforeEach(() => jest.clearAllMocks());

test('an error is reported', () => {
  startReporter().reportError(ERROR);

  expect(Bugsnag.notify).toHaveBeenCalledWith(ERROR);
});

test('without a key Bugsnag is never called', () => {
  startReporter({ apiKey: null }).reportError(ERROR);

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('a failed start only disables reporting', () => {
  Bugsnag.start.mockImplementationOnce(() => {
    throw new Error('Keychain locked');
  });

  startReporter().reportError(ERROR);

  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('no session or breadcrumb is recorded', () => {
  startReporter();

  expect(Bugsnag.start.mock.lastCall[0]).toMatchObject({
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
  });
});

test('a report holds no persistent id', () => {
  startReporter();

  expect(JSON.stringify(filterEvent().event)).not.toContain('persistent-id');
});

test.each([true, false])('a report is sent only while online (isOnline %s)', (isOnline) => {
  startReporter({ isOnline });

  expect(filterEvent().isSent).toBe(isOnline);
});
