import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Resolves to the first truthy result of `getValue()`. */
export async function waitUntil(getValue, { timeoutMs = 30_000 } = {}) {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition not met within ${timeoutMs} ms: ${getValue}`);
}
