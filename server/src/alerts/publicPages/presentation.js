import { tz } from '@date-fns/tz';
import { getThreadStatus, isClosingKind } from '@quadlight/common/alerts.js';
import { applyTranslation } from '@quadlight/common/text.js';
import { getElapsedMs, MINUTE_MS } from '@quadlight/common/time.js';
import { isSameDay } from 'date-fns/isSameDay';

import { en } from './locales/en.js';
import { es } from './locales/es.js';

export const TEXT = { en, es };

const ENDING_DURATION_MS = 15 * MINUTE_MS;

export function getOtherLanguage(language) {
  return language === 'en' ? 'es' : 'en';
}

export function getDistrictName({ district }) {
  return district.name ?? 'Quadlight';
}

/** Returns `record` in `language` if it has that translation, with the `language` that it is in. */
export function translateRecord(record, language) {
  const isTranslated = Boolean(record.translations[language]);
  return { ...applyTranslation(record, language), language: isTranslated ? language : 'en' };
}

export function formatInDistrict({ snapshot, language }, time, options) {
  const { timeZone } = snapshot.district;
  return time.toLocaleString(`${language}-US`, { timeZone, ...options });
}

/** Names the district's time zone, since a parent may be in another. Omits today's date. */
export function formatTime(view, time, { hasDate = false } = {}) {
  const isToday = isSameDay(time, view.now, { in: tz(view.snapshot.district.timeZone) });
  return formatInDistrict(view, time, {
    ...((hasDate || !isToday) && { year: 'numeric', month: 'short', day: 'numeric' }),
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}

/** Returns a link to `path` that keeps the reader's language. */
export function createPageUrl({ language }, path, campuses = []) {
  const campusParameters = campuses.map(({ id }) => ['campus', id]);
  return `${path}?${new URLSearchParams([...campusParameters, ['lang', language]])}`;
}

export function joinParts(parts) {
  return parts.filter(Boolean).join(' · ');
}

export function isRecentlyEndedEmergency({ severity, kind, sentAt }, now) {
  const isRecent = getElapsedMs(sentAt, now) < ENDING_DURATION_MS;
  return severity === 'emergency' && isClosingKind(kind) && isRecent;
}

/**
 * Returns how `thread` is shown. `appearance` names its icon and colors: its ending, else 'drill',
 * else its severity, so that neither an ended alert nor a drill looks like an emergency.
 */
export function describeThread({ language, now }, thread) {
  const { labels, allCampuses } = TEXT[language];
  const { kind, mode, severity, campusNames, buildingName } = thread.current;
  const status = getThreadStatus(thread, now);
  const activeAppearance = mode === 'drill' ? 'drill' : severity;
  const original = thread.alerts.find((alert) => alert.id === thread.id);
  const originalTitle = applyTranslation(original, language).title;
  const isOriginalNamed = applyTranslation(thread.current, language).title.includes(originalTitle);
  return {
    appearance: status === 'active' ? activeAppearance : status,
    label: joinParts([
      status === 'expired' && labels.expired,
      mode === 'drill' && labels.drill,
      mode === 'live' && !isClosingKind(kind) && labels[severity],
      kind !== 'alert' && labels[kind],
    ]),
    location: joinParts([campusNames.join(', ') || allCampuses, buildingName]),
    originalTitle: isOriginalNamed ? null : originalTitle,
  };
}
