import {
  ALERT_BODY_MAX_LENGTH,
  ALERT_TITLE_MAX_LENGTH,
  LABEL_MAX_LENGTH,
} from '@quadlight/common/limits.js';
import { countCharacters, truncateText } from '@quadlight/common/text.js';

import { isExpired, isInfoInEffect } from './ignoreReasons.js';
import { compareSeverities, toAlertSeverity } from '../severities.js';

const PARAGRAPH_SEPARATOR = '\n\n';
const DESCRIPTION_MIN_LENGTH = 500;

const CANCELLATION_TEXTS = {
  en: { titlePrefix: 'Cancelled', body: 'The sender has cancelled this alert.' },
  es: { titlePrefix: 'Cancelada', body: 'El remitente ha cancelado esta alerta.' },
};

function joinParagraphs(paragraphs) {
  return paragraphs.filter(Boolean).join(PARAGRAPH_SEPARATOR);
}

function formatTitle(text) {
  return truncateText(text.replace(/\s+/g, ' '), ALERT_TITLE_MAX_LENGTH);
}

/**
 * Returns the `{title, body}` of an info. `description` is truncated first, so that `instruction`
 * fits.
 */
function createInfoText({ headline, event, description, instruction }) {
  const heading = headline || event || description || instruction || 'Alert';
  const remainingLength =
    ALERT_BODY_MAX_LENGTH -
    (instruction ? countCharacters(instruction) + PARAGRAPH_SEPARATOR.length : 0);
  const summary = truncateText(description, Math.max(remainingLength, DESCRIPTION_MIN_LENGTH));
  return {
    title: formatTitle(heading),
    body: truncateText(joinParagraphs([summary, instruction]) || heading, ALERT_BODY_MAX_LENGTH),
  };
}

function createCancellationText({ title }, language) {
  const { titlePrefix, body } = CANCELLATION_TEXTS[language];
  return { title: formatTitle(`${titlePrefix}: ${title}`), body };
}

function formatInfo(info) {
  const facts = [
    ['Event', info.event],
    ['Severity', info.severity],
    ['Area', info.area.description],
    ['Issued by', info.senderName],
  ];
  const factLines = facts.filter(([, value]) => value).map((fact) => fact.join(': '));
  return joinParagraphs([info.headline, info.description, info.instruction, factLines.join('\n')]);
}

/** Returns the uncut text of `message`, in all its languages. */
function createFullText({ infos, note }) {
  return [...infos.map(formatInfo), note].filter(Boolean).join('\n\n———\n\n');
}

function findLanguage(infos, language) {
  return infos.find((info) => info.language.toLowerCase().split(/[-_]/)[0] === language);
}

/**
 * Takes the text from the most severe English info, or else a Spanish one, or else any. Infos that
 * are not in effect count only if none is.
 */
function summarizeInfos(allInfos, now) {
  const infosInEffect = allInfos.filter((info) => isInfoInEffect(info, now));
  const infos = (infosInEffect.length > 0 ? infosInEffect : allInfos).toSorted((first, second) =>
    compareSeverities(toAlertSeverity(second.severity), toAlertSeverity(first.severity))
  );
  const spanishInfo = findLanguage(infos, 'es');
  const mainInfo = findLanguage(infos, 'en') ?? spanishInfo ?? infos[0];
  return {
    ...createInfoText(mainInfo),
    translations: spanishInfo ? { es: createInfoText(spanishInfo) } : {},
    kind: mainInfo.isAllClear ? 'allClear' : 'update',
    severity: toAlertSeverity(infos[0].severity),
    expiresAt: mainInfo.expiresAt,
    campusIds: [...new Set(infosInEffect.flatMap((info) => info.campusIds))],
  };
}

function inheritSummary({ title, body, translations, severity, expiresAt, campusIds }) {
  return { title, body, translations, kind: 'update', severity, expiresAt, campusIds };
}

/**
 * Replaces the text of a Cancel whose title equals that of `previousMessage`, which would read as a
 * new warning.
 */
function summarizeCancellation(summary, previousMessage) {
  const kind = summary.kind === 'allClear' ? 'allClear' : 'cancel';
  if (summary.title !== previousMessage.title) {
    return { kind };
  }
  const { es } = summary.translations;
  return {
    ...createCancellationText(summary, 'en'),
    translations: es ? { es: createCancellationText(es, 'es') } : {},
    kind,
    severity: 'info',
  };
}

/**
 * Returns what a dispatcher reviews. `previousMessage` is the thread's latest stored message, if
 * any.
 */
export function createDraftContent(message, previousMessage, now) {
  const summary =
    message.infos.length > 0 ? summarizeInfos(message.infos, now) : inheritSummary(previousMessage);
  const content = {
    ...summary,
    expiresAt: isExpired(summary, now) ? null : summary.expiresAt,
    sender: truncateText(message.sender, LABEL_MAX_LENGTH),
    fullText: createFullText(message),
  };
  if (!previousMessage) {
    return { ...content, kind: 'alert' };
  }
  return {
    ...content,
    campusIds: summary.campusIds.length > 0 ? summary.campusIds : previousMessage.campusIds,
    ...(message.msgType === 'Cancel' && summarizeCancellation(summary, previousMessage)),
  };
}
