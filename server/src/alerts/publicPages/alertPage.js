import { getThreadStatus, isUrgentAlert, selectActiveThreads } from '@quadlight/common/alerts.js';
import { applyTranslation } from '@quadlight/common/text.js';
import { html } from 'htm/preact';

import { renderDocument } from './components/Document.js';
import { Markdown } from './components/Markdown.js';
import { Notice, Page } from './components/Page.js';
import { listEarlierAlerts, ThreadCard } from './components/ThreadCard.js';
import { NumberList, ThreadList } from './components/lists.js';
import { createPageUrl, formatTime, TEXT, translateRecord } from './presentation.js';
import { findCampuses, findThread } from './service.js';

function Guide({ view, guide }) {
  const { title, bodyMarkdown, language } = translateRecord(guide, view.language);
  return html`
    <section id="guide" class="card" lang=${language}>
      <h2>${TEXT[language].guide(title)}</h2>
      <${Markdown} source=${bodyMarkdown} />
    </section>
  `;
}

/**
 * Also lists the other real emergencies and warnings. They come first unless `thread` is one too, so
 * that an old link to an all-clear or a drill does not suggest that the campus is safe.
 */
function AlertLayout({ view, thread, children, ...pageProps }) {
  const { snapshot, now } = view;
  const text = TEXT[view.language];
  const urgentThreads = selectActiveThreads(snapshot.threads, now).filter(({ current }) =>
    isUrgentAlert(current)
  );
  const otherThreads = urgentThreads.filter((urgentThread) => urgentThread !== thread);
  const otherAlerts = html`
    <${ThreadList}
      view=${view}
      id="active"
      title=${text.otherActiveAlerts}
      threads=${otherThreads} />
  `;
  const campuses = findCampuses(snapshot, thread?.current.campusIds ?? []) ?? [];

  // An empty path keeps the address, whose id may be malformed.
  return html`
    <${Page} view=${view} path="" isLive ...${pageProps}>
      <div class="columns">
        <div>
          ${urgentThreads.includes(thread) ? [children, otherAlerts] : [otherAlerts, children]}
        </div>
        <div>
          <${NumberList} view=${view} campuses=${campuses} />
          <a class="button button-primary" href=${createPageUrl(view, '/')}>${text.statusTitle}</a>
        </div>
      </div>
    <//>
  `;
}

function AlertPage({ view, thread }) {
  const { current } = thread;
  const { title } = applyTranslation(current, view.language);
  const guide = view.snapshot.guides.find(({ id }) => id === current.guideId);
  const status = getThreadStatus(thread, view.now);
  const expiryText = TEXT[view.language].expiredAt(formatTime(view, current.expiresAt));
  const earlierAlerts = listEarlierAlerts(thread);

  return html`
    <${AlertLayout} view=${view} title=${title} thread=${thread}>
      ${status === 'expired' && html`<${Notice} appearance="expired" title=${expiryText} />`}
      <${ThreadCard} view=${view} thread=${thread} headingTag="h1" earlierAlerts=${earlierAlerts} />
      ${status === 'active' && guide && html`<${Guide} view=${view} guide=${guide} />`}
    <//>
  `;
}

function NotFoundPage({ view }) {
  const text = TEXT[view.language];
  return html`
    <${AlertLayout} view=${view} title=${text.alertNotFound}>
      <div class="card prose">
        <h1>${text.alertNotFound}</h1>
        <p>${text.alertNotFoundNote}</p>
      </div>
    <//>
  `;
}

function UnavailablePage({ view }) {
  const { alertTitle } = TEXT[view.language];
  return html`
    <${AlertLayout} view=${view} title=${alertTitle} isUnavailable>
      <h1 class="visually-hidden">${alertTitle}</h1>
    <//>
  `;
}

/** Shows the whole thread of `view.alertId`, so that an old link opens the latest update. */
export function renderAlertPage(view) {
  const thread = findThread(view.snapshot, view.alertId);
  const isActive = thread && getThreadStatus(thread, view.now) === 'active';
  const renderAs = (statusCode, Component) => ({
    statusCode,
    document: renderDocument(html`<${Component} view=${view} thread=${thread} />`),
  });

  if (view.staleSince && !isActive) {
    return renderAs(503, UnavailablePage);
  }
  return thread ? renderAs(200, AlertPage) : renderAs(404, NotFoundPage);
}
