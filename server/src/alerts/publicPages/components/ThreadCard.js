import { html } from 'htm/preact';

import { AlertBody } from './AlertBody.js';
import { Icon } from './Icon.js';
import { toPublicAlert } from '../../service.js';
import {
  describeThread,
  formatTime,
  getOtherLanguage,
  TEXT,
  translateRecord,
} from '../presentation.js';

/** A link is often passed on to someone who reads the other language. */
function OtherLanguageText({ view, alert }) {
  const translation = translateRecord(alert, getOtherLanguage(view.language));
  return html`
    <details lang=${translation.language}>
      <summary>${TEXT[translation.language].readInLanguage}</summary>
      <h3>${translation.title}</h3>
      <${AlertBody} alert=${translation} />
    </details>
  `;
}

function EarlierAlerts({ view, alerts }) {
  const items = alerts.map((alert) => {
    const translation = translateRecord(alert, view.language);
    return html`
      <li>
        <p class="caption">${formatTime(view, alert.sentAt)}</p>
        <strong lang=${translation.language}>${translation.title}</strong>
        <${AlertBody} alert=${translation} />
      </li>
    `;
  });
  return html`
    <div class="earlier-alerts">
      <h3>${TEXT[view.language].earlierMessages}</h3>
      <ul>
        ${items}
      </ul>
    </div>
  `;
}

export function listEarlierAlerts({ alerts, current }) {
  return alerts.filter((alert) => alert !== current);
}

/**
 * Shows the current alert of `thread` under a `headingTag`, and then `earlierAlerts`. `isCompact`
 * omits the text in the other language.
 */
export function ThreadCard({ view, thread, headingTag, earlierAlerts, isCompact, children }) {
  const { current } = thread;
  const { appearance, label, location, originalTitle } = describeThread(view, thread);
  const translation = translateRecord(current, view.language);
  const { photoUrl, photoAltText } = toPublicAlert(current);
  const hasOtherLanguage = !isCompact && Boolean(current.translations.es);

  return html`
    <article id="alert-${thread.id}" class="card thread ${appearance}">
      <div class="current-alert">
        <p class="icon-line label">
          <${Icon} name=${appearance} />
          <span
            >${`${label} · `}<time datetime=${current.sentAt.toISOString()}
              >${formatTime(view, current.sentAt)}</time
            ></span
          >
        </p>
        <${headingTag} lang=${translation.language}>${translation.title}<//>
        ${originalTitle && html`<p>${TEXT[view.language].about(originalTitle)}</p>`}
        <p class="icon-line"><${Icon} name="location" />${location}</p>
        <${AlertBody} alert=${translation} />
        ${
          photoUrl &&
          html`
            <figure lang="en">
              <img src=${photoUrl} alt=${photoAltText} loading="lazy" />
              <figcaption aria-hidden="true">${photoAltText}</figcaption>
            </figure>
          `
        }
        ${hasOtherLanguage && html`<${OtherLanguageText} view=${view} alert=${current} />`}
      </div>
      ${earlierAlerts.length > 0 && html`<${EarlierAlerts} view=${view} alerts=${earlierAlerts} />`}
      ${children}
    </article>
  `;
}
