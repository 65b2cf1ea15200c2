import { deleteFailingCheck, findStatus, insertFailingCheck } from './queries.js';

/**
 * A channel ('push' or 'mail') is failing while its last 'send' or its last 'probe' failed. They are
 * separate because a reachable server can still refuse every message.
 */
export function recordCheckResult(database, check, { isFailing }) {
  return isFailing ? insertFailingCheck(database, check) : deleteFailingCheck(database, check);
}

async function probeChannel({ pool, logger }, channel, adapter) {
  let isFailing = false;
  try {
    await adapter?.checkHealth();
  } catch (error) {
    logger.warn({ err: error, channel }, 'Health probe failed');
    isFailing = true;
  }
  await recordCheckResult(pool, { channel, operation: 'probe' }, { isFailing });
}

/** Detects an outage before an alert depends on the channel. */
export function probeChannels(context) {
  return Promise.all([
    probeChannel(context, 'push', context.pushGateway),
    probeChannel(context, 'mail', context.mailer),
  ]);
}

export function getStatus(database) {
  return findStatus(database);
}
