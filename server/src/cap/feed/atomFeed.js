import { getThreadStatus, groupAlertThreads, isClosingKind } from '@quadlight/common/alerts.js';
import { max as getLatestTime } from 'date-fns/max';

import { getAlertPageUrl, getFeedUrl } from './urls.js';
import { createDocument, createElement } from '../../infrastructure/xml/createElement.js';

const ENDINGS_BY_STATUS = {
  allClear: { titlePrefix: 'Ended', notice: 'This alert has ended with an all-clear.' },
  cancel: { titlePrefix: 'Ended, sent in error', notice: 'This alert was sent in error.' },
  expired: { titlePrefix: 'Ended', notice: 'This alert has expired.' },
};

/** Returns `alert` with its thread's `status`, its `updatedAt`, and text that says if it has ended. */
function describeEntry(alert, thread, now) {
  const status = getThreadStatus(thread, now);
  if (status === 'active' || isClosingKind(alert.kind)) {
    return { ...alert, status, updatedAt: alert.sentAt };
  }
  const { titlePrefix, notice } = ENDINGS_BY_STATUS[status];
  return {
    ...alert,
    status,
    title: `${titlePrefix}: ${alert.title}`,
    body: `${notice} It said: ${alert.body}`,
    updatedAt: status === 'expired' ? thread.current.expiresAt : thread.current.sentAt,
  };
}

function createEntry(entry, publisher) {
  const createLink = (type, href) => createElement('link', [], { rel: 'alternate', type, href });
  return createElement('entry', [
    createElement('id', `urn:uuid:${entry.id}`),
    createElement('title', entry.title),
    createElement('published', entry.sentAt.toISOString()),
    createElement('updated', entry.updatedAt.toISOString()),
    createElement('category', [], { term: entry.status }),
    createElement('summary', entry.body),
    createLink('application/cap+xml', `${publisher.url}/feeds/cap/${entry.id}.xml`),
    createLink('text/html', getAlertPageUrl(publisher, entry)),
  ]);
}

/** Returns the Atom index of the latest `alerts`, which are newest first. */
export function createAtomFeed(alerts, { publisher, campusIds, now }) {
  const url = getFeedUrl(publisher, '/feeds/cap.atom', campusIds);
  const threadsById = new Map(groupAlertThreads(alerts).map((thread) => [thread.id, thread]));
  const entries = alerts.map((alert) =>
    describeEntry(alert, threadsById.get(alert.parentId ?? alert.id), now)
  );
  const updatedAt = getLatestTime([0, ...entries.map((entry) => entry.updatedAt)]);
  const children = [
    createElement('id', url),
    createElement('title', `${publisher.name} alerts${publisher.titleSuffix}`),
    createElement('updated', updatedAt.toISOString()),
    createElement('author', [createElement('name', publisher.name)]),
    createElement('link', [], { rel: 'self', href: url }),
    ...entries.map((entry) => createEntry(entry, publisher)),
  ];
  return createDocument('feed', children, { xmlns: 'http://www.w3.org/2005/Atom' });
}
