import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

import { EVENT_CHANNEL } from './events.js';
import { getConnectionOptions } from '../database/pool.js';
import { requireWritable } from '../database/validatingPool.js';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 5000;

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
    // An event whose handler fails is lost too, and is recovered in the same way.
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
