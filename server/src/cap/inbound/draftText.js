import { ALERT_BODY_MAX_LENGTH, ALERT_TITLE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { countCharacters, truncateText } from '@quadlight/common/text.js';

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

/** Returns the `{title, body}` of `info`. A long description gives way to the instruction. */
export function createInfoText({ headline, event, description, instruction }) {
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

export function createCancellationText({ title }, language) {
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
export function createFullText({ infos, note }) {
  return [...infos.map(formatInfo), note].filter(Boolean).join('\n\n———\n\n');
}
