import {
  createSocketClient,
  HEARTBEAT_INTERVAL_MS,
  RESPONSE_TIMEOUT_MS,
} from '@quadlight/common/socketClient.js';

import { startFakeChatServer } from '../../support/app/fakeChatServer.js';
import { nodeRequire } from '../../support/app/nodeRequire.js';

const { EventEmitter, once } = nodeRequire('node:events');

let chatServer;
let client;
let events;

async function waitForEvent(name) {
  const [value] = await once(events, name);
  return value;
}

async function connectClient(options) {
  client = createSocketClient({
    url: chatServer.url,
    WebSocket: nodeRequire('ws'),
    onFrame: (frame) => events.emit('frame', frame),
    onConnectionChange: (isConnected) => events.emit(isConnected ? 'connect' : 'disconnect'),
    onResync: () => events.emit('resync', true),
    ...options,
  });
  await waitForEvent('connect');
}

/** Fires the client's one pending timer, and returns its delay. */
function runPendingTimer() {
  const startedAt = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - startedAt;
}

async function dropConnection() {
  chatServer.dropConnections();
  await waitForEvent('disconnect');
}

/** Stops the server, and returns the delay before each of the next `attemptCount` attempts. */
async function measureReconnectDelays(attemptCount) {
  await Promise.all([waitForEvent('disconnect'), chatServer.stop()]);
  const delaysMs = [];
  while (delaysMs.length < attemptCount) {
    delaysMs.push(runPendingTimer());
    await waitForEvent('disconnect');
  }
  return delaysMs;
}

// The fake clock does not advance by itself, so a timer fires only when a test runs it.
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  chatServer = await startFakeChatServer();
  events = new EventEmitter();
  await connectClient();
});

afterEach(async () => {
  client.close();
  await chatServer.stop();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a sent message is echoed', async () => {
  client.sendFrame('message:send', { id: 'first', body: 'Hello' });

  expect(await waitForEvent('frame')).toMatchObject({ type: 'message:new', data: { id: 'first' } });
});

test('sendFrame returns false on a dropped connection', async () => {
  await dropConnection();

  expect(client.sendFrame('typing', { on: true })).toBe(false);
});

test('no reconnect waits longer than maxReconnectDelayMs', async () => {
  client.close();
  await connectClient({ maxReconnectDelayMs: 4000 });

  const delaysMs = await measureReconnectDelays(5);

  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(4000);
});

test('a reconnect asks for a resync', async () => {
  await dropConnection();

  runPendingTimer();

  expect(await waitForEvent('resync')).toBe(true);
});

test('a resync frame asks for a resync', async () => {
  chatServer.broadcastFrame('resync');

  expect(await waitForEvent('resync')).toBe(true);
});

test('with the least jitter, the backoff starts at 1 s and doubles', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(await measureReconnectDelays(6)).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('with the most jitter, the backoff ends at 30 s', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  expect(await measureReconnectDelays(6)).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a successful connection resets the backoff', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  await dropConnection();
  runPendingTimer();
  await waitForEvent('connect');

  await dropConnection();

  expect(runPendingTimer()).toBe(1000);
});

test('checkConnection reconnects without waiting for the backoff', async () => {
  await dropConnection();

  client.checkConnection();

  expect(await waitForEvent('resync')).toBe(true);
});

test('an idle connection sends a heartbeat, whose answer is not passed on', async () => {
  expect(runPendingTimer()).toBe(HEARTBEAT_INTERVAL_MS);
  client.sendFrame('message:send', { id: 'first', body: 'Hello' });

  expect(await waitForEvent('frame')).toMatchObject({ type: 'message:new' });
  expect(chatServer.listFrameData('ping')).toHaveLength(1);
});

test('an unanswered heartbeat ends the connection', () => {
  chatServer.isSendingFrames = false;

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(client.sendFrame('typing', { on: true })).toBe(false);
});

test('a closed client does not reconnect', async () => {
  await dropConnection();

  client.close();

  expect(jest.getTimerCount()).toBe(0);
});
