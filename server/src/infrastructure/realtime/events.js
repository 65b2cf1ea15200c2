// An event reaches every server process when the transaction that published it commits.
import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

import { getConnectionOptions, runQuery } from '../database/pool.js';
import { requireWritable } from '../database/validatingPool.js';

const EVENT_CHANNEL = 'quadlight_events';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 5000;

/** Publishes `{type, ...}` to its handler in background.js. Its JSON must be under 8,000 bytes. */
export function publishEvent(database, event) {
  return runQuery(database, 'SELECT pg_notify($1, $2)', [EVENT_CHANNEL, JSON.stringify(event)]);
}

/**
 * Sends a small `frame` to `topics`. A record that can exceed the size limit is published by id.
 * With that `recordId`, the frame waits for the record's earlier events.
 */
export function publishFrame(database, topics, frame, { recordId } = {}) {
  return publishEvent(database, { type: 'sockets:send', id: recordId, topics, frame });
}

/** Like publishEvent for each of `events`, in one statement. */
export function publishEvents(database, events) {
  const sql = 'SELECT count(pg_notify($1, event::text)) FROM json_array_elements($2) AS event';
  return runQuery(database, sql, [EVENT_CHANNEL, JSON.stringify(events)]);
}

/** Like publishFrame for each `{topics, frame}` of `addressedFrames`, in one statement. */
export function publishFrames(database, addressedFrames) {
  return publishEvents(
    database,
    addressedFrames.map((fields) => ({ type: 'sockets:send', ...fields }))
  );
}

export function publishDisconnect(database, topic) {
  return publishEvent(database, { type: 'sockets:close', topic });
}

/**
 * Listens for events on one connection, and resolves to `{stop}` once it does. Events published
 * while the connection is down are lost, so `onListening` runs after each successful LISTEN.
 * Keeps `status.isListening` current.
 */
export function startEventListener({ databaseUrl, logger, status, onEvent, onListening }) {
  const stopController = new AbortController();

  async function listenUntilFailure(onReady) {
    const failureController = new AbortController();
    const signal = AbortSignal.any([stopController.signal, failureController.signal]);
    const socket = new Socket();
    const client = new pg.Client({
      ...getConnectionOptions(databaseUrl),
      stream: socket,
      application_name: 'quadlight-listener',
      query_timeout: PROBE_INTERVAL_MS,
    });
    client.on('error', (error) => failureController.abort(error));
    // When `onEvent` rejects, the listener reconnects, so that `onListening` recovers the lost
    // event.
    client.on('notification', ({ payload }) =>
      onEvent(JSON.parse(payload)).catch((error) => failureController.abort(error))
    );
    try {
      await client.connect();
      await requireWritable(client);
      await client.query(`LISTEN ${EVENT_CHANNEL}`);
      await onListening();
      status.isListening = true;
      onReady();
      // The probe detects a connection that was lost without a TCP reset.
      for (;;) {
        await sleep(PROBE_INTERVAL_MS, undefined, { signal });
        await requireWritable(client);
      }
    } finally {
      status.isListening = false;
      // end() waits for the server to close the connection, which a dropped one never does.
      const closure = client.end();
      socket.destroy();
      await closure;
    }
  }

  async function listenUntilStopped(onReady) {
    while (!stopController.signal.aborted) {
      await listenUntilFailure(onReady).catch(async (error) => {
        if (!stopController.signal.aborted) {
          logger.warn({ err: error.cause ?? error }, 'Event listener disconnected; reconnecting');
          await sleep(RECONNECT_DELAY_MS);
        }
      });
    }
  }

  return new Promise((resolve) => {
    const completion = listenUntilStopped(() => resolve({ stop: stopListener }));

    function stopListener() {
      stopController.abort();
      return completion;
    }
  });
}

/**
 * Returns `dispatchEvent(event)`, which calls `handlers[event.type](context, event)`. Events with
 * the same `id` run one at a time, so a record loaded earlier is never sent after a later one.
 */
export function createEventDispatcher(context, handlers) {
  const lastRunsById = new Map();

  return async function dispatchEvent(event) {
    const attemptHandler = async () => handlers[event.type](context, event);
    // A rejection restarts the listener and makes every client refetch, so the handler gets one
    // retry.
    const runHandler = () => attemptHandler().catch(attemptHandler);
    if (!event.id) {
      return runHandler();
    }
    const previousRun = lastRunsById.get(event.id) ?? Promise.resolve();
    const currentRun = previousRun.then(runHandler, runHandler);
    lastRunsById.set(event.id, currentRun);
    return currentRun.finally(() => {
      if (lastRunsById.get(event.id) === currentRun) {
        lastRunsById.delete(event.id);
      }
    });
  };
}
