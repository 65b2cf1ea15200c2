import { isRealEmergency, selectActiveThreads } from '@quadlight/common/alerts.js';
import { applyTranslation } from '@quadlight/common/text.js';
import { DAY_MS, getElapsedMs } from '@quadlight/common/time.js';
import { html } from 'htm/preact';

import { renderDocument } from './components/Document.js';
import { Notice, Page } from './components/Page.js';
import { listEarlierAlerts, ThreadCard } from './components/ThreadCard.js';
import { Disc, ListRow, ListSection, NumberList, ThreadList } from './components/lists.js';
import {
  createPageUrl,
  describeThread,
  formatTime,
  isRecentlyEndedEmergency,
  joinParts,
  TEXT,
} from './presentation.js';
import { findCampuses, selectCampusThreads } from './service.js';

// The page must load on a congested mobile network.
const MAX_PAGE_SIZE_BYTES = 30_000;
const EARLIER_ALERT_LIMITS = [10, 4, 1, 0];
const RECENT_PERIOD_MS = 30 * DAY_MS;
const RECENT_THREAD_COUNT = 8;

/** Past `earlierAlertLimit`, it keeps the newest updates and the original, with its instructions. */
function ProminentThread({ view, thread, earlierAlertLimit }) {
  const text = TEXT[view.language];
  const url = createPageUrl(view, `/a/${thread.id}`);
  const guide = view.snapshot.guides.find(({ id }) => id === thread.current.guideId);
  const earlierAlerts = listEarlierAlerts(thread).filter((alert, index) =>
    alert.id === thread.id ? earlierAlertLimit > 0 : index < earlierAlertLimit - 1
  );
  const isComplete = earlierAlerts.length === thread.alerts.length - 1;

  return html`
    <${ThreadCard}
      view=${view}
      thread=${thread}
      headingTag="h2"
      earlierAlerts=${earlierAlerts}
      isCompact=${earlierAlertLimit === 0}>
      <div class="actions">
        ${
          guide &&
          html`
            <a class="button button-outlined" href="${url}#guide">
              ${text.guide(applyTranslation(guide, view.language).title)}
            </a>
          `
        }
        <a class="button button-text" href=${url}>
          ${isComplete ? text.alertLink : text.allMessages(thread.alerts.length)}
        </a>
      </div>
    <//>
  `;
}

function NoAlertsCard({ view }) {
  const text = TEXT[view.language];
  return html`
    <section id="no-alerts" class="card allClear" data-when="current">
      <${Disc} appearance="allClear" />
      <h2>${text.noActiveAlerts}</h2>
      <p>${text.noActiveAlertsNote}</p>
    </section>
  `;
}

function CampusRow({ view, campus }) {
  const { snapshot, now, staleSince } = view;
  const text = TEXT[view.language];
  const url = createPageUrl(view, '/', [campus]);
  const activeThreads = selectActiveThreads(selectCampusThreads(snapshot, [campus]), now);

  if (activeThreads.length > 0) {
    const { appearance } = describeThread(view, activeThreads[0]);
    const countText = activeThreads.length > 1 && text.activeAlertCount(activeThreads.length);
    return html`
      <${ListRow} url=${url} disc=${html`<${Disc} appearance=${appearance} />`}>
        <strong>${campus.name}</strong>
        <p class="label ${appearance}">${joinParts([text.labels[appearance], countText])}</p>
      <//>
    `;
  }
  const discs = html`
    ${!staleSince && html`<${Disc} appearance="allClear" data-when="current" />`}
    <${Disc} appearance="unknown" data-when="stale" hidden=${!staleSince} />
  `;
  return html`
    <${ListRow} url=${url} disc=${discs}>
      <strong>${campus.name}</strong>
      ${!staleSince && html`<p class="caption" data-when="current">${text.noActiveAlerts}</p>`}
      <p class="caption" data-when="stale" hidden=${!staleSince}>${text.statusUnknown}</p>
    <//>
  `;
}

/** Lists the campuses that the page is not filtered to, so that an emergency there is visible. */
function CampusList({ view, campuses }) {
  const text = TEXT[view.language];
  const rows = view.snapshot.campuses
    .filter((campus) => !campuses.includes(campus))
    .map((campus) => html`<${CampusRow} view=${view} campus=${campus} />`);
  const title = campuses.length > 0 ? text.otherCampuses : text.campuses;
  return html`<${ListSection} id="campuses" title=${title} rows=${rows} />`;
}

function AppOffer({ view }) {
  const text = TEXT[view.language];
  const { appStoreUrl, playStoreUrl } = view.snapshot.district;
  const links = [
    { url: appStoreUrl, label: 'App Store' },
    { url: playStoreUrl, label: 'Google Play' },
  ]
    .filter(({ url }) => url)
    .map(({ url, label }) => html`<a class="button button-primary" href=${url}>${label}</a>`);
  return (
    links.length > 0 &&
    html`
      <section id="app" class="card">
        <h2>${text.getApp}</h2>
        <p>${text.getAppNote}</p>
        <div class="actions">${links}</div>
      </section>
    `
  );
}

function Heading({ view, campuses }) {
  const text = TEXT[view.language];
  const time = formatTime(view, view.now, { hasDate: true });
  return html`
    <div class="heading">
      <div>
        <h1>${campuses.map((campus) => campus.name).join(', ') || text.statusTitle}</h1>
        ${
          !view.staleSince &&
          html`
            <p class="caption" data-when="current">
              ${joinParts([text.asOf(time), text.refreshesItself])}
            </p>
          `
        }
      </div>
      ${
        campuses.length > 0 &&
        html`<a class="button button-text" href=${createPageUrl(view, '/')}>${text.allCampuses}</a>`
      }
    </div>
  `;
}

function StatusPage({ view, status, earlierAlertLimit }) {
  const { language, snapshot } = view;
  const { campuses, isCampusUnknown, activeThreads, recentThreads, isUnavailable } = status;
  const text = TEXT[language];
  const [firstThread] = activeThreads;
  const appOffer = html`<${AppOffer} view=${view} />`;
  const threadCards = [...activeThreads, ...status.endedThreads].map(
    (thread) =>
      html`<${ProminentThread}
        view=${view}
        thread=${thread}
        earlierAlertLimit=${earlierAlertLimit} />`
  );

  // The poster leads here, so on a day without alerts the app is offered on the first screen.
  return html`
    <${Page}
      view=${view}
      title=${firstThread ? applyTranslation(firstThread.current, language).title : text.statusTitle}
      path="/"
      campuses=${campuses}
      isLive
      isUnavailable=${isUnavailable}>
      <${Heading} view=${view} campuses=${campuses} />
      ${isCampusUnknown && html`<${Notice} appearance="info" title=${text.unknownCampus} />`}
      <div class="columns">
        <div>
          ${threadCards} ${!firstThread && !isUnavailable && html`<${NoAlertsCard} view=${view} />`}
          ${!firstThread && !isUnavailable && appOffer}
          ${snapshot.campuses.length > 1 && html`<${CampusList} view=${view} campuses=${campuses} />`}
        </div>
        <div>
          <${NumberList} view=${view} campuses=${campuses} />
          <${ThreadList}
            view=${view}
            id="recent"
            title=${text.recentAlerts}
            threads=${recentThreads} />
          ${firstThread && appOffer}
        </div>
      </div>
    <//>
  `;
}

function describeStatus({ snapshot, campusIds, now, staleSince }) {
  const knownCampuses = findCampuses(snapshot, campusIds);
  const campuses = knownCampuses ?? [];
  const threads = selectCampusThreads(snapshot, campuses);
  const activeThreads = selectActiveThreads(threads, now);
  // A stale page with only ended alerts would read as "No active alerts".
  const isUnavailable = Boolean(staleSince) && activeThreads.length === 0;
  const recentThreads = threads
    .filter((thread) => !isUnavailable && !activeThreads.includes(thread))
    .filter(({ current }) => getElapsedMs(current.sentAt, now) < RECENT_PERIOD_MS)
    .slice(0, RECENT_THREAD_COUNT);
  // Beside a real emergency, or on a stale page that may lack one, an all-clear could be misread.
  const canShowEnding =
    !staleSince && !activeThreads.some(({ current }) => isRealEmergency(current));
  const endedThreads = recentThreads
    .filter(({ current }) => canShowEnding && isRecentlyEndedEmergency(current, now))
    .slice(0, 1);
  return {
    campuses,
    isCampusUnknown: !knownCampuses,
    activeThreads,
    endedThreads,
    recentThreads,
    isUnavailable,
  };
}

/** Leaves out earlier messages until the page fits, but never an active alert's current text. */
export function renderStatusPage(view) {
  const status = describeStatus(view);
  let document;
  for (const limit of EARLIER_ALERT_LIMITS) {
    document = renderDocument(
      html`<${StatusPage} view=${view} status=${status} earlierAlertLimit=${limit} />`
    );
    if (Buffer.byteLength(document) < MAX_PAGE_SIZE_BYTES) {
      break;
    }
  }
  return { statusCode: status.isUnavailable ? 503 : 200, document };
}
