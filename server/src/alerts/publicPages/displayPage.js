// Nobody operates a display, so it shows both languages at once, the one of `view` first.
import { isClosingKind, isUrgentAlert, selectActiveThreads } from '@quadlight/common/alerts.js';
import { applyTranslation, truncateText } from '@quadlight/common/text.js';
import { html } from 'htm/preact';

import { AlertBody } from './components/AlertBody.js';
import { Document, renderDocument } from './components/Document.js';
import { Icon } from './components/Icon.js';
import {
  describeThread,
  formatInDistrict,
  formatTime,
  getDistrictName,
  getOtherLanguage,
  isRecentlyEndedEmergency,
  joinParts,
  TEXT,
  translateRecord,
} from './presentation.js';
import { findCampuses, selectCampusThreads } from './service.js';
import { readPageAssets } from '../../infrastructure/http/pages.js';

const REFRESH_INTERVALS = { refreshIntervalS: 2, reloadIntervalS: 4 };
// More would make the text too small for a room. Further emergencies get a banner.
const MAX_PANEL_COUNT = 2;
const MAX_BANNER_COUNT = 3;
const BANNER_BODY_MAX_LENGTH = 240;

function listLanguages({ language }) {
  return [language, getOtherLanguage(language)];
}

/** Renders `getText(text, language)` in each language. The style sheet separates the two. */
function renderBilingual(view, getText) {
  return listLanguages(view).map(
    (language) => html`<span lang=${language}>${getText(TEXT[language], language)}</span>`
  );
}

function listTranslations(view, alert) {
  const languages = alert.translations.es ? listLanguages(view) : ['en'];
  return languages.map((language) => translateRecord(alert, language));
}

function renderLabel(view, thread) {
  return renderBilingual(
    view,
    (_, language) => describeThread({ ...view, language }, thread).label
  );
}

/** An all-clear is removed when contact is lost, because a new emergency may have followed it. */
function getCondition({ current }) {
  return isClosingKind(current.kind) ? 'current' : undefined;
}

/** A follow-up also names its original. */
function Title({ view, thread, alert: { title, language } }) {
  const { originalTitle } = describeThread({ ...view, language }, thread);
  return html`
    <h2>${title}</h2>
    ${originalTitle && html`<p class="subject">${TEXT[language].about(originalTitle)}</p>`}
  `;
}

function Panel({ view, thread }) {
  const { appearance, location } = describeThread(view, thread);
  const columns = listTranslations(view, thread.current).map(
    (alert) => html`
      <div lang=${alert.language}>
        <${Title} view=${view} thread=${thread} alert=${alert} />
        <${AlertBody} alert=${alert} />
      </div>
    `
  );
  return html`
    <article id="alert-${thread.id}" class="panel ${appearance}" data-when=${getCondition(thread)}>
      <div class="panel-heading">
        <p class="icon-line label"><${Icon} name=${appearance} />${renderLabel(view, thread)}</p>
        <p class="icon-line">
          <${Icon} name="location" />
          ${joinParts([location, formatTime(view, thread.current.sentAt)])}
        </p>
      </div>
      <div class="translations">${columns}</div>
    </article>
  `;
}

function Banner({ view, thread, hasBody }) {
  const { appearance, location } = describeThread(view, thread);
  const columns = listTranslations(view, thread.current).map(
    (alert) => html`
      <div lang=${alert.language}>
        <${Title} view=${view} thread=${thread} alert=${alert} />
        ${hasBody && html`<p>${truncateText(alert.body, BANNER_BODY_MAX_LENGTH)}</p>`}
      </div>
    `
  );
  return html`
    <article id="alert-${thread.id}" class="banner ${appearance}" data-when=${getCondition(thread)}>
      <p class="icon-line label">
        <${Icon} name=${appearance} />${renderLabel(view, thread)}<span>${location}</span>
      </p>
      <div class="translations">${columns}</div>
    </article>
  `;
}

function Clock({ view, hasActiveAlert }) {
  const time = formatInDistrict(view, view.now, { timeStyle: 'short' });
  const date = formatInDistrict(view, view.now, { weekday: 'long', month: 'long', day: 'numeric' });
  return html`
    <div id="clock" data-when="current" aria-live="off">
      <time datetime=${view.now.toISOString()}>${time}</time>
      <p>${date}</p>
      ${
        !hasActiveAlert &&
        html`
          <p class="icon-line no-alerts">
            <${Icon} name="allClear" />${renderBilingual(view, (text) => text.noActiveAlerts)}
          </p>
        `
      }
    </div>
  `;
}

/** Is hidden while the page is current. The page's script shows it when a refresh fails. */
function LostContactNotice({ view }) {
  const checkTime = view.staleSince ?? view.now;
  const columns = listLanguages(view).map((language) => {
    const text = TEXT[language];
    const timeText = formatTime({ ...view, language }, checkTime, { hasDate: true });
    return html`
      <div lang=${language}>
        <h2 class="icon-line"><${Icon} name="warning" />${text.lostContact}</h2>
        <p>${text.lostContactNote}</p>
        <p>${text.lastChecked(timeText)}</p>
      </div>
    `;
  });
  return html`
    <div id="lost-contact" class="translations" data-when="stale" hidden=${!view.staleSince}>
      ${columns}
    </div>
  `;
}

function Footer({ view, campuses }) {
  const { snapshot, language } = view;
  const shownCampuses = campuses.length > 0 ? campuses : snapshot.campuses;
  const police =
    shownCampuses.length === 1 &&
    snapshot.contacts.find(
      ({ campusId, kind }) => campusId === shownCampuses[0].id && kind === 'police'
    );
  const { name, phone } = police
    ? applyTranslation(police, language)
    : { name: TEXT[language].publicEmergency, phone: snapshot.district.publicEmergencyNumber };
  return html`
    <footer>
      <h1>${campuses.map((campus) => campus.name).join(', ') || getDistrictName(snapshot)}</h1>
      ${phone && html`<p>${`${name}: ${phone}`}</p>`}
      <p>${new URL(view.publicUrl).host}</p>
    </footer>
  `;
}

/**
 * Returns the threads that fill the screen. A drill or an all-clear does so only while no real
 * emergency or warning is active.
 */
function selectPanelThreads(activeThreads, endedThreads) {
  const emergencies = activeThreads.filter(({ current }) => current.severity === 'emergency');
  if (activeThreads.some(({ current }) => isUrgentAlert(current))) {
    return emergencies.filter(({ current }) => isUrgentAlert(current)).slice(0, MAX_PANEL_COUNT);
  }
  return [...emergencies, ...endedThreads].slice(0, 1);
}

function selectThreads({ snapshot, now, staleSince }, campuses) {
  const threads = selectCampusThreads(snapshot, campuses);
  const activeThreads = selectActiveThreads(threads, now);
  const endedThreads = threads.filter(
    ({ current }) => !staleSince && isRecentlyEndedEmergency(current, now)
  );
  const panelThreads = selectPanelThreads(activeThreads, endedThreads);
  const urgentThreads = activeThreads.filter(({ current }) => isUrgentAlert(current));
  // Beside a real emergency, another alert's "All clear" or "Drill" could be misread.
  const hasRealEmergency = urgentThreads.includes(panelThreads[0]);
  const shownThreads = hasRealEmergency
    ? urgentThreads
    : [...new Set([...urgentThreads, ...endedThreads.slice(0, 1), ...activeThreads])];
  const bannerThreads = shownThreads.filter((thread) => !panelThreads.includes(thread));
  return { panelThreads, bannerThreads, hasActiveAlert: activeThreads.length > 0 };
}

export function renderDisplayPage(view) {
  const { snapshot, language, staleSince } = view;
  const knownCampuses = findCampuses(snapshot, view.campusIds);
  const campuses = knownCampuses ?? [];
  const { panelThreads, bannerThreads, hasActiveAlert } = selectThreads(view, campuses);
  const hasPanel = panelThreads.length > 0;
  const banners = bannerThreads.slice(0, MAX_BANNER_COUNT).map((thread, index) => {
    const hasBody = !hasPanel && index === 0;
    return html`<${Banner} view=${view} thread=${thread} hasBody=${hasBody} />`;
  });
  const omittedCount = bannerThreads.length - banners.length;
  const renderNote = (getText) => html`<p class="note">${renderBilingual(view, getText)}</p>`;

  const document = renderDocument(html`
    <${Document}
      language=${language}
      title="${TEXT[language].statusTitle} · ${getDistrictName(snapshot)}"
      assets=${readPageAssets('display')}
      ...${REFRESH_INTERVALS}>
      <main aria-live="assertive">
        <${LostContactNotice} view=${view} />
        ${panelThreads.map((thread) => html`<${Panel} view=${view} thread=${thread} />`)}
        ${!hasPanel && !staleSince && html`<${Clock} view=${view} hasActiveAlert=${hasActiveAlert} />`}
        ${banners} ${omittedCount > 0 && renderNote((text) => text.moreAlerts(omittedCount))}
        ${!knownCampuses && renderNote((text) => text.unknownCampus)}
      </main>
      <${Footer} view=${view} campuses=${campuses} />
    <//>
  `);
  return { statusCode: staleSince && !hasActiveAlert ? 503 : 200, document };
}
