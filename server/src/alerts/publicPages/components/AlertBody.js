import { parseAlertBody } from '@quadlight/common/alertBody.js';
import { html } from 'htm/preact';

function renderSpans(spans) {
  return spans.map(({ text, url }) => (url ? html`<a href=${url}>${text}</a>` : text));
}

function Steps({ steps }) {
  // Safari drops the semantics of a list without markers, unless it has a role.
  return html`
    <ol role="list">
      ${steps.map(({ number, spans }) => html`<li value=${number}>${renderSpans(spans)}</li>`)}
    </ol>
  `;
}

/** `alert` comes from translateRecord. */
export function AlertBody({ alert }) {
  const blocks = parseAlertBody(alert.body).map((block) =>
    block.type === 'steps'
      ? html`<${Steps} steps=${block.steps} />`
      : html`<p>${renderSpans(block.spans)}</p>`
  );
  return html`<div class="alert-body" lang=${alert.language}>${blocks}</div>`;
}
