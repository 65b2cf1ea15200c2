import { createDialUrl } from '@quadlight/common/phoneNumbers.js';
import { applyTranslation } from '@quadlight/common/text.js';
import { html } from 'htm/preact';

import { Icon } from './Icon.js';
import {
  createPageUrl,
  describeThread,
  formatTime,
  joinParts,
  TEXT,
  translateRecord,
} from '../presentation.js';

/** Renders nothing without `rows`. */
export function ListSection({ id, title, rows }) {
  return (
    rows.length > 0 &&
    html`
      <section id=${id}>
        <h2>${title}</h2>
        <ul class="card">
          ${rows}
        </ul>
      </section>
    `
  );
}

export function Disc({ appearance, icon = appearance, ...attributes }) {
  return html`<span class="disc ${appearance}" ...${attributes}><${Icon} name=${icon} /></span>`;
}

export function ListRow({ url, disc, hasArrow = true, children }) {
  return html`
    <li>
      <a class="row" href=${url}>
        ${disc}
        <div>${children}</div>
        ${hasArrow && html`<${Icon} name="next" />`}
      </a>
    </li>
  `;
}

export function ThreadList({ view, threads, ...sectionProps }) {
  const rows = threads.map((thread) => {
    const { appearance, label, location } = describeThread(view, thread);
    const original = thread.alerts.find((alert) => alert.id === thread.id);
    const { title, language } = translateRecord(original, view.language);
    const disc = html`<${Disc} appearance=${appearance} />`;
    return html`
      <${ListRow} url=${createPageUrl(view, `/a/${thread.id}`)} disc=${disc}>
        <p class="label ${appearance}">${label}</p>
        <strong lang=${language}>${title}</strong>
        <p class="caption">${joinParts([location, formatTime(view, thread.current.sentAt)])}</p>
      <//>
    `;
  });
  return html`<${ListSection} ...${sectionProps} rows=${rows} />`;
}

/** Returns every number of a single campus, or else the police of each one. */
function listCampusNumbers({ snapshot, language }, campuses) {
  return campuses.flatMap((campus) => {
    const contacts = snapshot.contacts
      .filter((contact) => contact.campusId === campus.id)
      .map((contact) => applyTranslation(contact, language));
    if (campuses.length === 1) {
      return contacts;
    }
    const policeContacts = contacts.filter((contact) => contact.kind === 'police');
    return policeContacts.slice(0, 1).map((contact) => ({ ...contact, description: campus.name }));
  });
}

/** An empty `campuses` means every campus. */
export function NumberList({ view, campuses }) {
  const { snapshot } = view;
  const text = TEXT[view.language];
  const contacts = [
    { name: text.publicEmergency, phone: snapshot.district.publicEmergencyNumber },
    ...listCampusNumbers(view, campuses.length > 0 ? campuses : snapshot.campuses),
  ];
  const rows = contacts
    .filter((contact) => contact.phone)
    .map(({ name, phone, kind, description }) => {
      const appearance = kind === 'nonEmergency' ? 'info' : 'emergency';
      const disc = html`<${Disc} appearance=${appearance} icon="phone" />`;
      return html`
        <${ListRow} url=${createDialUrl(phone)} disc=${disc} hasArrow=${false}>
          <strong>${name}</strong>
          ${description && html`<p class="caption">${description}</p>`}
          <p class="phone">${phone}</p>
        <//>
      `;
    });
  return html`<${ListSection} id="numbers" title=${text.numbers} rows=${rows} />`;
}
