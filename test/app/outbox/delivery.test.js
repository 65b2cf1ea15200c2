import { RECONNECT_MAX_DELAY_MS } from '@quadlight/common/socketClient.js';
import { HOUR_MS } from '@quadlight/common/time.js';
import { waitFor } from '@testing-library/react-native';

import { ApiError } from '../../../src/api/errors.js';
import { getServices } from '../../../src/state/core/services.js';
import {
  addToOutbox,
  discardOutboxEntry,
  flushOutbox,
  READINESS_CHECK_INTERVAL_MS,
} from '../../../src/state/outbox/actions.js';
import { outboxAtom, outboxTypesAtom } from '../../../src/state/outbox/atoms.js';
import { selectPendingCount } from '../../../src/state/outbox/selectors.js';
import { advanceTimers } from '../../support/app/environment.js';
import { loadStore } from '../../support/app/phone.js';

const NETWORK_ERROR = new ApiError({ code: 'network' });
const REFUSAL = new ApiError({ code: 'invalid_request', field: 'description', status: 400 });
const ENDLESS_REQUEST = new Promise(() => {});

let store;
let handlers;

beforeEach(async () => {
  store = await loadStore();
  handlers = { send: jest.fn(), onSent: jest.fn(), onDiscard: jest.fn() };
  store.set(outboxTypesAtom, { normal: handlers, urgent: { ...handlers, isUrgent: true } });
});

async function addEntry(id, fields) {
  await addToOutbox(store, { id, type: 'normal', payload: {}, ...fields });
  await advanceTimers(0);
}

function listSentIds() {
  return handlers.send.mock.calls.map(([, entry]) => entry.id);
}

test('the result of a request reaches its completion, and the entry is removed', async () => {
  handlers.send.mockResolvedValue('result');

  await addEntry('first');

  expect(handlers.onSent).toHaveBeenCalledWith(store, expect.anything(), 'result');
  expect(store.get(outboxAtom)).toEqual([]);
});

test.each(['network', 'unavailable', 'rate_limit'])('a %s error is retried', async (code) => {
  handlers.send.mockRejectedValueOnce(new ApiError({ code }));
  await addEntry('first');

  await advanceTimers(RECONNECT_MAX_DELAY_MS);

  expect(listSentIds()).toEqual(['first', 'first']);
});

test("a retry waits for the server's retryAfterMs", async () => {
  handlers.send.mockRejectedValueOnce(new ApiError({ code: 'rate_limit', retryAfterMs: HOUR_MS }));
  await addEntry('first');

  await advanceTimers(HOUR_MS / 2);
  expect(listSentIds()).toEqual(['first']);
  await advanceTimers(HOUR_MS / 2);
  expect(listSentIds()).toEqual(['first', 'first']);
});

test('a refused entry is kept and does not block its subject', async () => {
  handlers.send.mockRejectedValueOnce(REFUSAL);

  await addEntry('first', { subject: 'walk', payload: { text: 'kept' } });
  await addEntry('second', { subject: 'walk' });
  await flushOutbox(store);

  expect(listSentIds()).toEqual(['first', 'second']);
  expect(store.get(outboxAtom)).toMatchObject([
    { payload: { text: 'kept' }, refusal: { code: 'invalid_request', field: 'description' } },
  ]);
});

test('entries of one subject keep their order across a retry', async () => {
  handlers.send.mockRejectedValueOnce(NETWORK_ERROR);
  await addEntry('first', { subject: 'walk' });
  await addEntry('second', { subject: 'walk', type: 'urgent' });

  await flushOutbox(store);

  expect(listSentIds()).toEqual(['first', 'first', 'second']);
});

test('an entry that is backing off does not hold up another subject', async () => {
  handlers.send.mockRejectedValueOnce(NETWORK_ERROR);

  await addEntry('first');
  await addEntry('second');

  expect(listSentIds()).toEqual(['first', 'second']);
});

test('only an urgent entry starts while a slow upload is in flight', async () => {
  handlers.send.mockReturnValueOnce(ENDLESS_REQUEST);

  await addEntry('upload');
  await addEntry('share');
  await addEntry('help', { type: 'urgent' });

  expect(listSentIds()).toEqual(['upload', 'help']);
});

test('adding a pending id again queues nothing', async () => {
  handlers.send.mockReturnValue(ENDLESS_REQUEST);

  await addEntry('first');
  await addEntry('first');

  expect(store.get(outboxAtom)).toHaveLength(1);
});

test('adding a refused id again sends the new payload', async () => {
  handlers.send.mockRejectedValueOnce(REFUSAL);
  await addEntry('first');

  await addEntry('first', { payload: { text: 'edited' } });

  expect(handlers.send.mock.lastCall[1].payload).toEqual({ text: 'edited' });
  expect(store.get(outboxAtom)).toEqual([]);
});

test('the pending count leaves out refused entries and other types', async () => {
  handlers.send.mockRejectedValueOnce(REFUSAL).mockRejectedValue(NETWORK_ERROR);

  await addEntry('refused');
  await addEntry('pending');
  await addEntry('other', { type: 'urgent' });

  expect(store.get(selectPendingCount('normal'))).toBe(1);
});

test('a sender that throws a programming error keeps its entry', async () => {
  handlers.send.mockRejectedValue(new TypeError('undefined is not an object'));

  await addEntry('first');

  await waitFor(() => expect(store.get(outboxAtom)[0].refusal).toEqual({ code: 'unexpected' }));
});

test('an entry that is not ready does not hold up another subject', async () => {
  handlers.isReady = (_, entry) => entry.id !== 'first';

  await addEntry('first');
  await addEntry('second');

  expect(listSentIds()).toEqual(['second']);
});

test('an entry is sent once it is ready', async () => {
  handlers.isReady = () => false;
  await addEntry('first');

  handlers.isReady = () => true;
  await advanceTimers(READINESS_CHECK_INTERVAL_MS);

  expect(listSentIds()).toEqual(['first']);
});

test('a flush does not shorten the delay of an entry', async () => {
  handlers.getDelayMs = () => HOUR_MS;
  await addEntry('first');

  await flushOutbox(store);

  expect(listSentIds()).toEqual([]);
});

test('adding an unknown type throws and queues nothing', () => {
  expect(() => addToOutbox(store, { type: 'misspelt' })).toThrow('Outbox type "misspelt"');
  expect(store.get(outboxAtom)).toEqual([]);
});

test('a stored entry of an unknown type is reported and blocks no other entry', async () => {
  store.set(outboxAtom, [{ id: 'first', type: 'removed', subject: 'walk', refusal: null }]);

  await addEntry('second', { subject: 'walk' });

  expect(listSentIds()).toEqual(['second']);
  expect(getServices(store).crashReporter.reportedErrors).toEqual([
    new Error('Outbox type "removed" is not in OUTBOX_TYPES'),
  ]);
});

test('discarding an entry lets its type clean up', async () => {
  handlers.send.mockRejectedValue(REFUSAL);
  await addEntry('first');

  await discardOutboxEntry(store, 'first');

  expect(handlers.onDiscard).toHaveBeenCalledWith(store, expect.objectContaining({ id: 'first' }));
  expect(store.get(outboxAtom)).toEqual([]);
});
