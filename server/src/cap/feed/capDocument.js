import { isAlertForCampuses, isClosingKind } from '@quadlight/common/alerts.js';
import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';
import { randomUUID } from 'node:crypto';

import { getAlertPageUrl } from './urls.js';
import { createDocument, createElement } from '../../infrastructure/xml/createElement.js';
import { toCapSeverity } from '../severities.js';

const CAP_NAMESPACE = 'urn:oasis:names:tc:emergency:cap:1.2';
const STATUSES = { live: 'Actual', drill: 'Exercise', test: 'Test' };
const MESSAGE_TYPES = { alert: 'Alert', update: 'Update', allClear: 'Update', cancel: 'Cancel' };
const URGENCIES = { emergency: 'Immediate', warning: 'Expected', info: 'Unknown' };
const LOCALES = {
  en: { languageTag: 'en-US', event: 'Campus alert' },
  es: { languageTag: 'es-US', event: 'Alerta del campus' },
};

/** CAP allows neither fractional seconds nor "Z", and writes UTC as "-00:00". */
export function formatCapTime(time) {
  return time.toISOString().replace(/\.\d+Z$/, '-00:00');
}

function createArea({ id, name, lat, lng, radiusM }) {
  return createElement('area', [
    createElement('areaDesc', name),
    createElement('circle', `${lat.toFixed(5)},${lng.toFixed(5)} ${radiusM / 1000}`),
    // `campus.geocodes` is omitted: it names whole counties, so a reader would widen the area to
    // them.
    createElement('geocode', [
      createElement('valueName', 'QuadlightCampus'),
      createElement('value', id),
    ]),
  ]);
}

function createInfo(alert, [language, { title, body }], { publisher, campuses }) {
  return createElement('info', [
    createElement('language', LOCALES[language].languageTag),
    createElement('category', 'Safety'),
    createElement('event', LOCALES[language].event),
    alert.kind === 'allClear' && createElement('responseType', 'AllClear'),
    createElement('urgency', isClosingKind(alert.kind) ? 'Past' : URGENCIES[alert.severity]),
    createElement('severity', toCapSeverity(alert.severity)),
    createElement('certainty', alert.kind === 'cancel' ? 'Unlikely' : 'Likely'),
    createElement('effective', formatCapTime(alert.sentAt)),
    createElement('expires', formatCapTime(alert.expiresAt)),
    createElement('senderName', publisher.name),
    createElement('headline', title),
    createElement('description', body),
    alert.mode !== 'test' && createElement('web', getAlertPageUrl(publisher, alert)),
    ...campuses.filter((campus) => isAlertForCampuses(alert, [campus.id])).map(createArea),
  ]);
}

/** Returns the CAP 1.2 document of `alert`, which follows `earlierAlerts` in its thread. */
export function createCapDocument(alert, { earlierAlerts, publisher, campuses }) {
  const sender = `quadlight@${new URL(publisher.url).hostname}`;
  const references = earlierAlerts.map(
    ({ id, sentAt }) => `${sender},${id},${formatCapTime(sentAt)}`
  );
  const texts = Object.entries({ en: alert, ...alert.translations });
  const children = [
    createElement('identifier', alert.id),
    createElement('sender', sender),
    createElement('sent', formatCapTime(alert.sentAt)),
    createElement('status', STATUSES[alert.mode]),
    createElement('msgType', MESSAGE_TYPES[alert.kind]),
    createElement('scope', 'Public'),
    references.length > 0 && createElement('references', references.join(' ')),
    ...texts.map((text) => createInfo(alert, text, { publisher, campuses })),
  ];
  return createDocument('alert', children, { xmlns: CAP_NAMESPACE });
}

/** Returns a document with the status Test, which belongs to no stored alert. */
export function createTestDocument({ publisher, campuses, now }) {
  const alert = {
    id: randomUUID(),
    kind: 'alert',
    mode: 'test',
    severity: 'info',
    title: 'TEST: Connection test',
    body: 'This is only a test of the connection. No action is needed.',
    translations: {},
    campusIds: [],
    sentAt: now,
    expiresAt: addDuration(now, MINUTE_MS),
  };
  return createCapDocument(alert, { earlierAlerts: [], publisher, campuses });
}
