import { MINUTE_MS } from '@quadlight/common/time.js';
import { LRUCache } from 'lru-cache';

import { addEtag } from '../../infrastructure/http/responses.js';

const MAX_PAGE_COUNT = 200;

// A snapshot is replaced when its rows change, and its pages are collected with it.
const pagesBySnapshot = new WeakMap();

/** A page shows the time to the minute, and changes when one of `threads` expires. */
function getExpiryTimeMs({ threads }, now) {
  const nextMinuteMs = (Math.floor(now / MINUTE_MS) + 1) * MINUTE_MS;
  const expiryTimes = threads.map(({ current }) => current.expiresAt).filter((time) => time > now);
  return Math.min(nextMinuteMs, ...expiryTimes);
}

/**
 * Returns the response for `renderPage(view)`, which returns `{statusCode, document}`. `view` is
 * `parameters` with `snapshot`, `now` and `publicUrl`.
 */
export function getCachedPage({ clock, config }, snapshot, renderPage, parameters) {
  if (!pagesBySnapshot.has(snapshot)) {
    pagesBySnapshot.set(snapshot, new LRUCache({ max: MAX_PAGE_COUNT }));
  }
  const pages = pagesBySnapshot.get(snapshot);
  const key = `${renderPage.name} ${JSON.stringify(parameters)}`;
  const now = clock.getCurrentTime();
  const cachedPage = pages.get(key);
  if (cachedPage && now < cachedPage.expiryTimeMs) {
    return cachedPage;
  }

  const view = { ...parameters, snapshot, now, publicUrl: config.publicUrl };
  const { statusCode, document } = renderPage(view);
  const page = {
    ...addEtag({ body: Buffer.from(document), type: 'text/html; charset=utf-8' }),
    statusCode,
    expiryTimeMs: getExpiryTimeMs(snapshot, now),
  };
  pages.set(key, page);
  return page;
}
