import { createMailer } from './mailer.js';
import { createPushGateway } from './pushGateway.js';
import { createSecondFactor } from './secondFactor.js';
import { createPool } from '../database/pool.js';
import { createThreadPool } from '../threadPool.js';

/** Creates the real adapters. `pushGateway` is null when the district runs no relay. */
export function createServices(config) {
  const clock = { getCurrentTime: () => new Date() };
  return {
    clock,
    createPool,
    createThreadPool,
    mailer: createMailer(config, clock),
    pushGateway: config.pushRelayUrl ? createPushGateway(config, clock) : null,
    secondFactor: createSecondFactor(),
  };
}
