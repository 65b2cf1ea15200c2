import { ALERT_TITLE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { truncateText } from '@quadlight/common/text.js';

import { listChildren, readText } from './elements.js';
import { hashToken } from '../../infrastructure/tokens.js';
import { parseXml } from '../../infrastructure/xml/parseXml.js';
import { DOCUMENT_MAX_TAG_COUNT } from '../limits.js';

const MAX_ENTRY_COUNT = 2000;
// In order of preference, because an entry can link to a web page as well as to its CAP document.
const LINK_TYPE_PATTERNS = [/cap\+xml|common-alerting/i, /\/xml/i, /^$/];

/** Reads an Atom `<link>`, or an RSS `<link>` or `<enclosure>`. */
function parseLink(element) {
  const href =
    element.getAttribute('href') || element.getAttribute('url') || element.textContent.trim();
  return { href, type: element.getAttribute('type') ?? '' };
}

function findDocumentUrl(entry, feedUrl) {
  const links = [...listChildren(entry, 'link'), ...listChildren(entry, 'enclosure')]
    .map(parseLink)
    .filter(({ href }) => href && URL.canParse(href, feedUrl));
  const [link] = LINK_TYPE_PATTERNS.flatMap((pattern) =>
    links.filter(({ type }) => pattern.test(type))
  );
  return link ? new URL(link.href, feedUrl).href : null;
}

function parseEntry(element, feedUrl) {
  const readFirstText = (...names) => names.map((name) => readText(element, name)).find(Boolean);
  const url = findDocumentUrl(element, feedUrl);
  return {
    // Some senders publish every message at one URL, under a new entry id.
    key: hashToken(`${readFirstText('id', 'guid')} ${url}`),
    url,
    title: truncateText(readText(element, 'title'), ALERT_TITLE_MAX_LENGTH) || null,
    timeMs: Date.parse(readFirstText('updated', 'published', 'pubDate')) || 0,
  };
}

function parseRootElement(bytes, defaultEncoding) {
  try {
    return parseXml(bytes, { maxTagCount: DOCUMENT_MAX_TAG_COUNT, defaultEncoding })
      .documentElement;
  } catch {
    // The parser's message quotes the response, which must not be shown.
    return null;
  }
}

function parseIndex(entryElements, feedUrl) {
  const entries = entryElements
    .map((element) => parseEntry(element, feedUrl))
    .sort((first, second) => second.timeMs - first.timeMs);
  const entriesByKey = new Map(entries.map((entry) => [entry.key, entry]));
  return { format: 'index', entries: [...entriesByKey.values()].slice(0, MAX_ENTRY_COUNT) };
}

/**
 * Returns `{format, entries?}` for the response of a feed at `url`. `format` is 'cap', 'index' (Atom
 * or RSS) or 'unknown'. The `entries` of an index are `{key, url, title}`, newest first.
 */
export function parseFeed({ bytes, charset, url }) {
  const root = parseRootElement(bytes, charset);
  switch (root?.localName) {
    case 'alert':
      return { format: 'cap' };
    case 'feed':
      return parseIndex(listChildren(root, 'entry'), url);
    case 'rss': {
      const items = listChildren(root, 'channel').flatMap((channel) =>
        listChildren(channel, 'item')
      );
      return parseIndex(items, url);
    }
    default:
      return { format: 'unknown' };
  }
}
