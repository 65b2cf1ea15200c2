// Keeps a page that the server renders up to date, without the reload that would lose the reader's
// position and, when the server is unreachable, the page itself.
import { SECOND_MS } from '@quadlight/common/time.js';
import morphdom from 'morphdom';

const STALE_TIMEOUT_MS = 3 * SECOND_MS;
// Longer than STALE_TIMEOUT_MS, so that an alert still arrives over a congested network.
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Resolves to the page's HTML, or to null if the server did not send it. */
async function fetchPage() {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    // 'no-cache' revalidates by ETag, so an unchanged page is not transferred.
    const options = { cache: 'no-cache', signal: controller.signal };
    const response = await fetch(window.location.href, options);
    // The 404 of an unknown alert is a page too.
    return response.status < 500 ? await response.text() : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** Returns null for HTML that is not one of these pages, such as a captive portal's. */
function parsePage(source) {
  const root = new DOMParser().parseFromString(source, 'text/html').documentElement;
  // DOMParser parses the content of <noscript>, whose reload would take effect once inserted.
  root.querySelector('noscript')?.remove();
  return root.dataset.refreshIntervalS ? root : null;
}

function keepDetailsOpen(element, nextElement) {
  if (element instanceof HTMLDetailsElement) {
    nextElement.open = element.open;
  }
  return true;
}

/** Removes what only current data can support, such as "No active alerts", and shows the notice. */
function markPageStale() {
  document.querySelectorAll('[data-when="current"]').forEach((element) => element.remove());
  document.querySelectorAll('[data-when="stale"]').forEach((element) => (element.hidden = false));
}

/** Refreshes the page at its `data-refresh-interval-s`, if it has one, and then calls `onChange`. */
export function startPageRefresh(onChange = () => {}) {
  const intervalMs = document.documentElement.dataset.refreshIntervalS * SECOND_MS;
  let refreshTimer = null;
  let isRefreshing = false;

  function showPage(root) {
    if (root) {
      morphdom(document.documentElement, root, { onBeforeElUpdated: keepDetailsOpen });
    } else {
      markPageStale();
    }
    onChange();
  }

  async function refreshPage() {
    if (isRefreshing) {
      return;
    }
    isRefreshing = true;
    clearTimeout(refreshTimer);
    const staleTimer = setTimeout(() => showPage(null), STALE_TIMEOUT_MS);
    const source = await fetchPage();
    clearTimeout(staleTimer);
    isRefreshing = false;
    refreshTimer = setTimeout(refreshPage, intervalMs);
    showPage(source && parsePage(source));
  }

  if (intervalMs) {
    // A browser can restore an old copy of the page, so the first refresh is immediate.
    refreshPage();
    document.addEventListener('visibilitychange', () => document.hidden || refreshPage());
    window.addEventListener('online', refreshPage);
    window.addEventListener('offline', refreshPage);
  }
}
