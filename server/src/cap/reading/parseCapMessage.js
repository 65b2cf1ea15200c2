import { isValidPosition } from '@quadlight/common/geometry.js';
import { timeSchema } from '@quadlight/common/schemas/fields.js';
import { truncateText } from '@quadlight/common/text.js';

import { ApiError } from '../../infrastructure/errors.js';
import { hashToken } from '../../infrastructure/tokens.js';
import { parseXml } from '../../infrastructure/xml/parseXml.js';

const NAMESPACE_PATTERN = /^urn:oasis:names:tc:emergency:cap:1\.[12]$/;
const MAX_TAG_COUNT = 100_000;
const MAX_INFO_COUNT = 1000;
const MAX_REFERENCE_COUNT = 500;
const ERROR_MAX_LENGTH = 300;

const STATUSES = ['Actual', 'Exercise', 'System', 'Test', 'Draft'];
const MESSAGE_TYPES = ['Alert', 'Update', 'Cancel', 'Ack', 'Error'];
const SCOPES = ['Public', 'Restricted', 'Private'];

function listChildren(element, localName) {
  return Array.from(element.childNodes).filter((child) => child.localName === localName);
}

/** Returns trimmed text that PostgreSQL can store: a character reference can produce NUL. */
function readElementText(element) {
  return element.textContent
    .toWellFormed()
    .split('\n')
    .map((line) => line.replace(/\p{Control}/gu, ' ').trim())
    .join('\n')
    .trim();
}

/** Returns the texts of the children named `localName`, without the empty ones. */
function readTexts(element, localName) {
  return listChildren(element, localName).map(readElementText).filter(Boolean);
}

function readText(element, localName) {
  return readTexts(element, localName)[0] ?? '';
}

function readNamedValues(element, localName) {
  return listChildren(element, localName)
    .map((child) => ({ valueName: readText(child, 'valueName'), value: readText(child, 'value') }))
    .filter(({ value }) => value !== '');
}

// Splits on both commas and spaces, because some senders also put a comma between coordinate pairs.
function parseNumbers(text) {
  return text
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(Number);
}

/** Returns a closed ring of `{lat, lng}`, or null. */
function parsePolygon(text) {
  const numbers = parseNumbers(text);
  const ring = Array.from({ length: Math.ceil(numbers.length / 2) }, (_, index) => ({
    lat: numbers[2 * index],
    lng: numbers[2 * index + 1],
  }));
  return ring.length >= 3 && ring.every(isValidPosition) ? [...ring, ring[0]] : null;
}

function parseCircle(text) {
  const [lat, lng, radiusKm] = parseNumbers(text);
  return isValidPosition({ lat, lng }) && radiusKm >= 0
    ? { lat, lng, radiusM: radiusKm * 1000 }
    : null;
}

/** Returns the union of CAP `<area>` elements. */
function parseArea(elements) {
  const polygons = elements.flatMap((element) => readTexts(element, 'polygon')).map(parsePolygon);
  const circles = elements.flatMap((element) => readTexts(element, 'circle')).map(parseCircle);
  return {
    description: elements.map((element) => readText(element, 'areaDesc')).join('; '),
    polygons: polygons.filter(Boolean),
    circles: circles.filter(Boolean),
    geocodes: elements.flatMap((element) => readNamedValues(element, 'geocode')),
    hasUnreadableShape: polygons.includes(null) || circles.includes(null),
  };
}

function createCapError(message) {
  return new ApiError(400, 'invalid_cap', truncateText(message, ERROR_MAX_LENGTH));
}

function requireValue(value, localName, expectation) {
  if (!value) {
    throw createCapError(`<${localName}> must be ${expectation}`);
  }
  return value;
}

function readEnum(element, localName, values) {
  const text = readText(element, localName).toLowerCase();
  const value = values.find((candidate) => candidate.toLowerCase() === text);
  return requireValue(value, localName, `one of ${values.join(', ')}`);
}

function parseTime(text) {
  return timeSchema.safeParse(text).data ?? null;
}

function createMessageKey(sender, identifier) {
  return hashToken(`${sender},${identifier}`);
}

/** Parses space-separated "sender,identifier,sent" triples. In practice a sender can hold spaces. */
function parseReferences(text) {
  const triples = Array.from(text.matchAll(/([^,]+),([^,]+)(?:,\s*(\S*)|$)/gy));
  return triples.slice(-MAX_REFERENCE_COUNT).map(([, sender, identifier, sent]) => ({
    key: createMessageKey(sender.trim(), identifier.trim()),
    sentAt: parseTime(sent),
  }));
}

function parseInfo(element) {
  return {
    language: readText(element, 'language') || 'en-US',
    event: readText(element, 'event'),
    eventCodes: readNamedValues(element, 'eventCode'),
    isAllClear: readTexts(element, 'responseType').includes('AllClear'),
    severity: readText(element, 'severity'),
    expiresAt: parseTime(readText(element, 'expires')),
    senderName: readText(element, 'senderName'),
    headline: readText(element, 'headline'),
    description: readText(element, 'description'),
    instruction: readText(element, 'instruction'),
    area: parseArea(listChildren(element, 'area')),
  };
}

function parseRootElement(bytes, defaultEncoding) {
  try {
    return parseXml(bytes, { maxTagCount: MAX_TAG_COUNT, defaultEncoding }).documentElement;
  } catch (error) {
    throw createCapError(`Unreadable XML: ${error.message}`);
  }
}

/**
 * Parses a CAP 1.1 or 1.2 document, or throws a 400. Only the header is validated: agencies send
 * real warnings whose `<info>` breaks the schema, and those must still reach a dispatcher.
 */
export function parseCapMessage(bytes, defaultEncoding) {
  const root = parseRootElement(bytes, defaultEncoding);
  if (root.localName !== 'alert' || !NAMESPACE_PATTERN.test(root.namespaceURI)) {
    throw createCapError('The root element must be <alert> in the CAP 1.1 or 1.2 namespace');
  }
  const infoElements = listChildren(root, 'info');
  if (infoElements.length > MAX_INFO_COUNT) {
    throw createCapError(`A message may have at most ${MAX_INFO_COUNT} <info> elements`);
  }
  const identifier = requireValue(readText(root, 'identifier'), 'identifier', 'present');
  const sender = requireValue(readText(root, 'sender'), 'sender', 'present');
  return {
    key: createMessageKey(sender, identifier),
    sender,
    sentAt: requireValue(parseTime(readText(root, 'sent')), 'sent', 'a time with a UTC offset'),
    status: readEnum(root, 'status', STATUSES),
    msgType: readEnum(root, 'msgType', MESSAGE_TYPES),
    scope: readEnum(root, 'scope', SCOPES),
    note: readText(root, 'note'),
    references: parseReferences(readText(root, 'references')),
    infos: infoElements.map(parseInfo),
  };
}
