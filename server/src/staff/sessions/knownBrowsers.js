// A browser that has signed in to an account is exempt from the limits that strangers can exhaust.
// Its cookie grants no access.
import { addDuration, DAY_MS } from '@quadlight/common/time.js';

import { listKnownBrowsers, upsertKnownBrowser } from './queries.js';
import { createBatchLoader } from '../../infrastructure/database/batchLoader.js';
import { createToken, hashToken } from '../../infrastructure/tokens.js';

export const KNOWN_BROWSER_LIFETIME_MS = 365 * DAY_MS;

/** Returns `listBrowserEmails(token)`, which resolves to the accounts that a browser has used. */
export function createBrowserLookup({ pool, clock }) {
  const loadBrowser = createBatchLoader('tokenHash', (tokenHashes) =>
    listKnownBrowsers(pool, tokenHashes, clock.getCurrentTime())
  );

  return async function listBrowserEmails(token) {
    const browser = token ? await loadBrowser(hashToken(token)) : undefined;
    return browser?.emails ?? [];
  };
}

/** Resolves to the browser's token. Staff users who share a browser share its `token`. */
export async function rememberBrowser({ pool, clock }, staffUserId, token = createToken()) {
  const now = clock.getCurrentTime();
  const expiresAt = addDuration(now, KNOWN_BROWSER_LIFETIME_MS);
  await upsertKnownBrowser(pool, { tokenHash: hashToken(token), staffUserId, expiresAt, now });
  return token;
}
