// The wording of drafts that end a warning, for all of an alert's campuses or for some.
import { ALERT_BODY_MAX_LENGTH, ALERT_TITLE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { applyTranslation, truncateText } from '@quadlight/common/text.js';

const CLOSING_TITLE_PATTERN =
  /\b(cancel|lifted|ended|expired|withdrawn|all.clear|has passed|is over|no longer|in error|fin de la|finaliz|por error)/i;

const WORDINGS = {
  en: {
    allClear: { titlePrefix: 'Ended', body: 'This alert is no longer in effect.' },
    cancel: { titlePrefix: 'Cancelled', body: 'The sender has cancelled this alert.' },
    describeCampuses: (warned, cleared) => `Still in effect for ${warned}. Ended for ${cleared}.`,
  },
  es: {
    allClear: { titlePrefix: 'Finalizada', body: 'Esta alerta ya no está vigente.' },
    cancel: { titlePrefix: 'Cancelada', body: 'El remitente ha cancelado esta alerta.' },
    describeCampuses: (warned, cleared) => `Sigue vigente en ${warned}. Terminó en ${cleared}.`,
  },
};

/** Returns `{title, body, translations}` of `message` after `convertText(text, language)`. */
function mapLanguages(message, convertText) {
  const { es } = message.translations;
  return { ...convertText(message, 'en'), translations: es ? { es: convertText(es, 'es') } : {} };
}

/**
 * Returns the text of a closing `message`. Senders often repeat the headline and instructions of
 * the earlier `warnings`, which would read as a new warning.
 */
export function createClosingText(message, warnings) {
  const isRepeatedParagraph = (paragraph) =>
    warnings.some(({ fullText }) => fullText.includes(paragraph.replace(/…$/, '')));

  return mapLanguages(message, ({ title, body }, language) => {
    const wording = WORDINGS[language][message.kind];
    const isClosingTitle =
      CLOSING_TITLE_PATTERN.test(title) &&
      warnings.every((warning) => applyTranslation(warning, language).title !== title);
    const prefixedTitle = truncateText(`${wording.titlePrefix}: ${title}`, ALERT_TITLE_MAX_LENGTH);
    const newParagraphs = body.split('\n\n').filter((paragraph) => !isRepeatedParagraph(paragraph));
    return {
      title: isClosingTitle ? title : prefixedTitle,
      body: newParagraphs.join('\n\n') || wording.body,
    };
  });
}

/** Returns the text of `warning`, after the names of the campuses where it continues and ends. */
export function createPartialClosingText(warning, { warnedCampuses, clearedCampuses }) {
  return mapLanguages(warning, ({ title, body }, language) => {
    const formatNames = (campuses) =>
      new Intl.ListFormat(language).format(campuses.map(({ name }) => name));
    const summary = WORDINGS[language].describeCampuses(
      formatNames(warnedCampuses),
      formatNames(clearedCampuses)
    );
    return { title, body: truncateText(`${summary}\n\n${body}`, ALERT_BODY_MAX_LENGTH) };
  });
}
