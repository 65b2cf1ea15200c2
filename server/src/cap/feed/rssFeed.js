import { escapeText } from 'entities';

import { getAlertPageUrl, getFeedUrl } from './urls.js';
import { createDocument, createElement } from '../../infrastructure/xml/createElement.js';

function createItem(alert, publisher) {
  return createElement('item', [
    createElement('title', alert.title),
    createElement('link', getAlertPageUrl(publisher, alert)),
    // RSS readers render a description as HTML.
    createElement('description', escapeText(alert.body)),
    createElement('category', alert.severity),
    // An update has its own `guid`, so that a reader shows it as new.
    createElement('guid', `urn:uuid:${alert.id}`, { isPermaLink: false }),
    createElement('pubDate', alert.sentAt.toUTCString()),
  ]);
}

/** Returns an RSS 2.0 feed with one item, the latest alert, for each of `threads`. */
export function createRssFeed(threads, { publisher, campusIds }) {
  const channel = createElement('channel', [
    createElement('title', `${publisher.name} active alerts${publisher.titleSuffix}`),
    createElement('link', getFeedUrl(publisher, '/', campusIds)),
    createElement('description', `The alerts of ${publisher.name} that are in effect now.`),
    createElement('language', 'en-US'),
    createElement('ttl', 1),
    ...threads.map(({ current }) => createItem(current, publisher)),
  ]);
  return createDocument('rss', [channel], { version: '2.0' });
}
