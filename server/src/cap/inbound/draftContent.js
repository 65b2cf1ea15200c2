import { LABEL_MAX_LENGTH } from '@quadlight/common/limits.js';
import { truncateText } from '@quadlight/common/text.js';

import { createCancellationText, createFullText, createInfoText } from './draftText.js';
import { isExpired, isInfoInEffect } from './ignoreReasons.js';
import { compareSeverities, toAlertSeverity } from '../severities.js';

function findLanguage(infos, language) {
  return infos.find((info) => info.language.toLowerCase().split(/[-_]/)[0] === language);
}

/** Takes the text from the most severe English info that is in effect, or else the nearest to that. */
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

/** A Cancel that has no text, or that repeats the warning's title, must not read as the warning. */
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

/** Returns what a dispatcher reviews. `previousMessage` is the latest of the thread, if we hold one. */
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
