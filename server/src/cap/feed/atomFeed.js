import { createDocument, createElement } from '../../infrastructure/xml/createElement.js';

function createEntry(alert, publisher) {
  const href = `${publisher.url}/feeds/cap/${alert.id}.xml`;
  return createElement('entry', [
    createElement('id', `urn:uuid:${alert.id}`),
    createElement('title', alert.title),
    createElement('updated', alert.sentAt.toISOString()),
    createElement('summary', alert.body),
    createElement('link', [], { rel: 'alternate', type: 'application/cap+xml', href }),
  ]);
}

/** Returns the Atom index of `alerts`, which are newest first. */
export function createAtomFeed(alerts, { publisher, campusIds }) {
  const url = new URL('/feeds/cap.atom', publisher.url);
  url.search = new URLSearchParams(campusIds.map((campusId) => ['campus', campusId]));
  const updatedAt = alerts[0]?.sentAt ?? new Date(0);
  const children = [
    createElement('id', url.href),
    createElement('title', `${publisher.name} alerts`),
    createElement('updated', updatedAt.toISOString()),
    createElement('author', [createElement('name', publisher.name)]),
    createElement('link', [], { rel: 'self', href: url.href }),
    ...alerts.map((alert) => createEntry(alert, publisher)),
  ];
  return createDocument('feed', children, 'http://www.w3.org/2005/Atom');
}
