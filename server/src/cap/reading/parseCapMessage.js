import { DEFAULT_ALERT_DURATION_MS } from '@quadlight/common/alerts.js';
import { isValidPosition } from '@quadlight/common/geometry.js';
import { timeSchema } from '@quadlight/common/schemas/fields.js';
import { truncateText } from '@quadlight/common/text.js';
import { addDuration } from '@quadlight/common/time.js';

import { listChildren, readText, readTexts } from './elements.js';
import { getInfoKind } from './infoKind.js';
import { toPlainText } from './plainText.js';
import { ApiError } from '../../infrastructure/errors.js';
import { hashToken } from '../../infrastructure/tokens.js';
import { parseXml } from '../../infrastructure/xml/parseXml.js';
import { DOCUMENT_MAX_TAG_COUNT, FULL_TEXT_MAX_LENGTH } from '../limits.js';

const NAMESPACE_PATTERN = /^urn:oasis:names:tc:emergency:cap:1\.[12]$/;
const MAX_INFO_COUNT = 1000;
const MAX_REFERENCE_COUNT = 500;
const ERROR_MAX_LENGTH = 300;

const STATUSES = ['Actual', 'Exercise', 'System', 'Test', 'Draft'];
const MESSAGE_TYPES = ['Alert', 'Update', 'Cancel', 'Ack', 'Error'];
const SCOPES = ['Public', 'Restricted', 'Private'];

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
  return triples.map(([, sender, identifier, sent]) => ({
    key: createMessageKey(sender.trim(), identifier.trim()),
    sentAt: parseTime(sent),
  }));
}

/** Returns the values of the `<parameter>` elements named `name`, separated by spaces. */
function readParameter(infoElement, name) {
  return readNamedValues(infoElement, 'parameter')
    .filter(({ valueName }) => valueName.toLowerCase() === name.toLowerCase())
    .map(({ value }) => value)
    .join(' ');
}

function parseProse(text) {
  const isPlaceholder = /^(none|n\/a)\.?$/i.test(text);
  return isPlaceholder ? '' : toPlainText(truncateText(text, FULL_TEXT_MAX_LENGTH));
}

/** Omits the product code, such as "TORSTO", that the National Weather Service puts first. */
function readDescription(infoElement) {
  const lines = readText(infoElement, 'description').split('\n');
  const hasProductCode = lines[0] === readParameter(infoElement, 'AWIPSidentifier');
  return parseProse(lines.slice(hasProductCode ? 1 : 0).join('\n'));
}

/** Returns when the hazard ends. `<expires>` is only the message's lifetime, and can precede it. */
function readEndTime(infoElement, onsetAt) {
  const endTime = parseTime(readParameter(infoElement, 'eventEndingTime'));
  const expiresAt = parseTime(readText(infoElement, 'expires'));
  const isExpiredAtOnset = expiresAt !== null && onsetAt !== null && expiresAt < onsetAt;
  return (
    endTime ?? (isExpiredAtOnset ? addDuration(onsetAt, DEFAULT_ALERT_DURATION_MS) : expiresAt)
  );
}

function parseInfo(element, msgType) {
  const event = parseProse(readText(element, 'event'));
  const urgency = readText(element, 'urgency');
  const onsetAt = parseTime(readText(element, 'onset'));
  return {
    kind: getInfoKind({
      msgType,
      event,
      urgency,
      responseTypes: readTexts(element, 'responseType'),
      certainty: readText(element, 'certainty'),
      vtec: readParameter(element, 'VTEC'),
    }),
    language: readText(element, 'language') || 'en-US',
    event,
    eventCodes: readNamedValues(element, 'eventCode'),
    urgency,
    severity: readText(element, 'severity'),
    onsetAt,
    expiresAt: readEndTime(element, onsetAt),
    senderName: readText(element, 'senderName'),
    headline: parseProse(readText(element, 'headline')).replace(/\s+/g, ' '),
    // The text of a Wireless Emergency Alert, in up to 360 or 90 characters.
    phoneText: parseProse(
      readParameter(element, 'CMAMlongtext') || readParameter(element, 'CMAMtext')
    ),
    description: readDescription(element),
    instruction: parseProse(readText(element, 'instruction')),
    area: parseArea(listChildren(element, 'area')),
  };
}

/**
 * An Alert starts a new thread, whatever its `<references>`. But the National Weather Service moves
 * expired references to a parameter, and sends a follow-up that has no others as an Alert.
 */
function readReferences(root, infoElements, msgType) {
  return [
    ...infoElements.map((element) => readParameter(element, 'expiredReferences')),
    msgType === 'Alert' ? '' : readText(root, 'references'),
  ]
    .flatMap(parseReferences)
    .slice(-MAX_REFERENCE_COUNT);
}

function parseRootElement(bytes, defaultEncoding) {
  try {
    return parseXml(bytes, { maxTagCount: DOCUMENT_MAX_TAG_COUNT, defaultEncoding })
      .documentElement;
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
  const msgType = readEnum(root, 'msgType', MESSAGE_TYPES);
  return {
    key: createMessageKey(sender, identifier),
    sender,
    sentAt: requireValue(parseTime(readText(root, 'sent')), 'sent', 'a time with a UTC offset'),
    status: readEnum(root, 'status', STATUSES),
    msgType,
    scope: readEnum(root, 'scope', SCOPES),
    note: readText(root, 'note'),
    references: readReferences(root, infoElements, msgType),
    infos: infoElements.map((element) => parseInfo(element, msgType)),
  };
}
