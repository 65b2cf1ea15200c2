import { isClosingKind } from '@quadlight/common/alerts.js';
import {
  ALERT_BODY_MAX_LENGTH,
  ALERT_TITLE_MAX_LENGTH,
  LABEL_MAX_LENGTH,
} from '@quadlight/common/limits.js';
import { countCharacters, truncateText } from '@quadlight/common/text.js';

import { isInfoInEffect } from './ignoreReasons.js';
import { hasLocatedInfo } from './infoCampuses.js';
import { FULL_TEXT_MAX_LENGTH } from '../limits.js';
import { compareSeverities, toAlertSeverity } from '../severities.js';

/** Omits an empty text, and one that an earlier text already contains. */
function joinParagraphs(texts) {
  const isRepeat = (text, index) => texts.slice(0, index).some((other) => other.includes(text));
  return texts.filter((text, index) => text && !isRepeat(text, index)).join('\n\n');
}

/** Prefers `event` to a headline that is too long, or that only adds who issued it and when. */
function createTitle({ headline, event, phoneText, description, instruction }) {
  const isVerbose =
    countCharacters(headline) > ALERT_TITLE_MAX_LENGTH ||
    (headline.startsWith(event) && / issued \w+ \d+ at \d/.test(headline));
  const headings = isVerbose ? [event, headline] : [headline, event];
  const title = [...headings, phoneText, description, instruction].find(Boolean) ?? 'Alert';
  return truncateText(title.replace(/\s+/g, ' '), ALERT_TITLE_MAX_LENGTH);
}

/** A warning starts with what to do, because a push shows only its first lines. */
function createInfoText(info) {
  const { kind, headline, phoneText, description, instruction } = info;
  const title = createTitle(info);
  const details = description || (headline === title ? '' : headline);
  const texts = isClosingKind(kind)
    ? [details || phoneText, instruction]
    : [phoneText, instruction, details];
  return { title, body: truncateText(joinParagraphs(texts) || title, ALERT_BODY_MAX_LENGTH) };
}

function formatInfo(info) {
  const facts = [
    ['Event', info.event],
    ['Severity', info.severity],
    ['Area', info.area.description],
    ['Issued by', info.senderName],
  ];
  const factLines = facts.filter(([, value]) => value).map((fact) => fact.join(': '));
  const { headline, phoneText, description, instruction } = info;
  return joinParagraphs([headline, phoneText, description, instruction, factLines.join('\n')]);
}

/** Returns the text of `message` in all its languages. */
function createFullText({ infos, note }) {
  const text = [...infos.map(formatInfo), note].filter(Boolean).join('\n\n———\n\n');
  return truncateText(text, FULL_TEXT_MAX_LENGTH);
}

function findLanguage(infos, language) {
  return infos.find((info) => info.language.toLowerCase().split(/[-_]/)[0] === language);
}

function findMainInfo(infos) {
  return findLanguage(infos, 'en') ?? findLanguage(infos, 'es') ?? infos[0];
}

function listCampusIds(infos) {
  return [...new Set(infos.flatMap((info) => info.campusIds))];
}

/**
 * Summarizes the infos that warn a campus, or else those that clear one, or else the expired ones
 * that name one. The most severe English info gives the text.
 */
function summarizeInfos(allInfos, now) {
  const matchedInfos = allInfos.filter((info) => info.campusIds.length > 0);
  const closingInfos = matchedInfos.filter((info) => isClosingKind(info.kind));
  const warningInfos = matchedInfos.filter(
    (info) => !isClosingKind(info.kind) && isInfoInEffect(info, now)
  );
  const infos = [warningInfos, closingInfos, matchedInfos, allInfos]
    .find((candidates) => candidates.length > 0)
    .toSorted((first, second) =>
      compareSeverities(toAlertSeverity(second, now), toAlertSeverity(first, now))
    );
  const mainInfo = findMainInfo(infos);
  const spanishInfo = findLanguage(infos, 'es');
  const warnedIds = listCampusIds(warningInfos);
  return {
    ...createInfoText(mainInfo),
    translations: spanishInfo ? { es: createInfoText(spanishInfo) } : {},
    kind: mainInfo.kind,
    severity: toAlertSeverity(infos[0], now),
    expiresAt: mainInfo.expiresAt,
    campusIds: listCampusIds([...infos, ...closingInfos]),
    clearedCampusIds: listCampusIds(closingInfos).filter((id) => !warnedIds.includes(id)),
  };
}

/** A message without an info has an empty `title`, and its draft takes the thread's text. */
function summarizeHeader({ msgType }, campusIds) {
  const kind = msgType === 'Cancel' ? 'cancel' : 'update';
  return { title: '', body: '', translations: {}, kind, severity: 'info', campusIds };
}

/** Returns the stored fields of `message`, whose infos have their `campusIds`. */
export function createMessageContent(message, { defaultCampusIds, now }) {
  const { infos, sender } = message;
  return {
    ...(infos.length > 0 ? summarizeInfos(infos, now) : summarizeHeader(message, defaultCampusIds)),
    hasArea: hasLocatedInfo(infos),
    sender: truncateText(sender, LABEL_MAX_LENGTH),
    fullText: createFullText(message),
  };
}

/** Returns null for a message without an info. */
export function getMessageTitle({ infos }) {
  return infos.length > 0 ? createTitle(findMainInfo(infos)) : null;
}
