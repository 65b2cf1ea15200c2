import { html } from 'htm/preact';

import { Document } from './Document.js';
import { Icon } from './Icon.js';
import { readPageAssets } from '../../../infrastructure/http/pages.js';
import {
  createPageUrl,
  formatTime,
  getDistrictName,
  getOtherLanguage,
  TEXT,
} from '../presentation.js';

// A reload interrupts a screen reader, so it is less frequent than the script's refresh.
const REFRESH_INTERVALS = { refreshIntervalS: 10, reloadIntervalS: 60 };

export function Notice({ appearance, title, children }) {
  return html`
    <div class="notice ${appearance}">
      <${Icon} name=${appearance} />
      <div><strong>${title}</strong>${children}</div>
    </div>
  `;
}

/** Is hidden while the page is current. The page's script shows it when a refresh fails. */
function StaleNotice({ view, isUnavailable }) {
  const text = TEXT[view.language];
  const checkTime = formatTime(view, view.staleSince ?? view.now, { hasDate: true });
  return html`
    <div id="stale-notice" role="alert" data-when="stale" hidden=${!view.staleSince}>
      <${Notice} appearance="warning" title=${isUnavailable ? text.unavailable : text.outOfDate}>
        <p>${isUnavailable ? text.unavailableNote : text.outOfDateNote}</p>
        <p class="caption">${text.lastChecked(checkTime)}</p>
      <//>
    </div>
  `;
}

/**
 * The frame of a page at `path`, filtered to `campuses`. A page that `isLive` refreshes by itself, and
 * screen readers announce each change of its `title`.
 */
export function Page({ view, title, path, campuses, isLive, isUnavailable, children }) {
  const { language, snapshot } = view;
  const text = TEXT[language];
  const assets = readPageAssets('status');
  const otherLanguage = getOtherLanguage(language);
  const otherLanguageUrl = createPageUrl({ language: otherLanguage }, path, campuses);

  return html`
    <${Document}
      language=${language}
      title="${title} · ${getDistrictName(snapshot)}"
      assets=${assets}
      ...${isLive && REFRESH_INTERVALS}>
      <header class="page-bar">
        <a class="home-link" href=${createPageUrl(view, '/')}>
          <img src=${assets.iconUrl} alt="" width="40" height="40" />
          ${getDistrictName(snapshot)}
        </a>
        <a class="button button-text" href=${otherLanguageUrl} lang=${otherLanguage}>
          ${TEXT[otherLanguage].languageName}
        </a>
      </header>
      <main>
        ${
          isLive &&
          html`
            <p id="announcement" class="visually-hidden" role="status">${title}</p>
            <${StaleNotice} view=${view} isUnavailable=${isUnavailable} />
          `
        }
        ${children}
      </main>
      <footer>
        <a class="button button-text" href=${createPageUrl(view, '/privacy')}>${text.privacy}</a>
        <a class="button button-text" href="/console">${text.staffSignIn}</a>
      </footer>
    <//>
  `;
}
