import { ALERT_TITLE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { removeModeLabel } from '@quadlight/common/modeLabels.js';
import { applyTranslation, truncateText } from '@quadlight/common/text.js';

import { mapText } from '../text/textValues.js';

// Speaks of no danger, so that it also suits a closure.
const NEUTRAL_ALL_CLEAR = {
  id: 'neutral',
  name: 'Back to normal',
  title: 'All clear',
  body: 'The situation is over. You can return to your normal activities.',
  translations: {
    es: {
      title: 'Fin de la alerta',
      body: 'La situación ha terminado. Puedes volver a tus actividades normales.',
    },
  },
};

const CANCEL_TEXT = {
  title: 'Sent in error',
  body: 'This alert was sent by mistake. Please disregard it.',
  translations: {
    es: {
      title: 'Enviada por error',
      body: 'Esta alerta se envió por error. Por favor, ignórala.',
    },
  },
};

function getUnlabeledText(alert) {
  return mapText(alert, (text, language) => removeModeLabel(text, alert.mode, language));
}

// An update's `body` replaces the previous one on the phone's banner, so the latest is prefilled.
function createUpdateText(alert) {
  const { body, translations } = getUnlabeledText(alert.followUps.at(-1) ?? alert);
  const es = translations.es && { title: 'Actualización', body: translations.es.body };
  return { title: 'Update', body, translations: { es } };
}

/** Returns the text of a follow-up with a title that also names the original `alert`. */
function addSubject({ translations, ...englishText }, alert) {
  function appendSubject({ title, body }, language) {
    const subject = applyTranslation(getUnlabeledText(alert), language).title;
    return { title: truncateText(`${title}: ${subject}`, ALERT_TITLE_MAX_LENGTH), body };
  }

  return {
    ...appendSubject(englishText, 'en'),
    translations: { es: translations.es && appendSubject(translations.es, 'es') },
  };
}

/** Returns the prefilled text of an update or a cancellation. */
export function createFollowUpText(alert, kind) {
  return addSubject(kind === 'update' ? createUpdateText(alert) : CANCEL_TEXT, alert);
}

/**
 * Returns the all-clear templates as worded for `alert`. The first is the default: one of the alert's
 * Clery category, or else the neutral one.
 */
export function listAllClearTemplates(alert, templates = []) {
  const allClears = templates.filter(({ kind }) => kind === 'allClear');
  // An emergency drill has the category 'test', and practices the emergency's all-clear.
  const category = alert.severity === 'emergency' ? 'emergencyNotification' : alert.cleryCategory;
  const matches = allClears.filter(({ cleryCategory }) => cleryCategory === category);
  return Array.from(new Set([...matches, NEUTRAL_ALL_CLEAR, ...allClears]), (template) => ({
    ...template,
    ...addSubject(template, alert),
  }));
}
