import { timeSchema } from '@quadlight/common/schemas/fields.js';
import { truncateText } from '@quadlight/common/text.js';

import { listChildren, readNamedValues, readText, readTexts } from './elements.js';
import { parseArea } from './parseArea.js';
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
