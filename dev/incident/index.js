import { SECOND_MS } from '@quadlight/common/time.js';
import { parseArgs } from 'node:util';

import { playLockdown } from './lockdown.js';

const MAX_PHONE_COUNT = 20_000;
const MIN_DURATION_MS = 30 * SECOND_MS;
// With this, 10,000 phones send their help requests within one minute.
const DURATION_PER_PHONE_MS = 12;
const USAGE = `Usage: npm run dev:incident -- [phone count, 1 to ${MAX_PHONE_COUNT}] [--training]`;

const { HOST = '127.0.0.1', PORT = 3000 } = process.env;
const serverUrl = `http://${HOST}:${PORT}`;

function parseOptions() {
  const { values, positionals } = parseArgs({
    options: { training: { type: 'boolean' } },
    allowPositionals: true,
  });
  const phoneCount = Number((positionals[0] ?? '200').replaceAll(',', ''));
  if (
    positionals.length > 1 ||
    !Number.isInteger(phoneCount) ||
    phoneCount < 1 ||
    phoneCount > MAX_PHONE_COUNT
  ) {
    throw new Error(USAGE);
  }
  const durationMs = Math.max(MIN_DURATION_MS, phoneCount * DURATION_PER_PHONE_MS);
  return { phoneCount, durationMs, isTraining: values.training };
}

try {
  const options = parseOptions();
  console.log(`Playing a lockdown with ${options.phoneCount} phones against ${serverUrl}.`);
  await playLockdown({ ...options, serverUrl, reportProgress: console.log });
  console.log(
    'The phones have finished. The incident lasts until its alert ends and its requests are closed.'
  );
} catch (error) {
  const isServerDown = error.cause?.code === 'ECONNREFUSED';
  console.error(
    isServerDown ? `No server at ${serverUrl}. Run "npm run dev" first.` : error.message
  );
  process.exit(1);
}
