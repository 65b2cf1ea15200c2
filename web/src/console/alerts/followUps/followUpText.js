import { ALERT_TITLE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { removeModeLabel } from '@quadlight/common/modeLabels.js';
import { applyTranslation, truncateText } from '@quadlight/common/text.js';

import { mapText } from '../text/textValues.js';

// Used when the district has deleted its all-clear template.
const ALL_CLEAR_TEXT = {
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

/** Returns the prefilled text of a follow-up, whose title names the original `alert`. */
export function createFollowUpText(alert, kind, templates = []) {
  const { translations, ...englishText } = {
    update: createUpdateText(alert),
    allClear: templates.find((template) => template.kind === 'allClear') ?? ALL_CLEAR_TEXT,
    cancel: CANCEL_TEXT,
  }[kind];

  function appendSubject({ title, body }, language) {
    const subject = applyTranslation(getUnlabeledText(alert), language).title;
    return { title: truncateText(`${title}: ${subject}`, ALERT_TITLE_MAX_LENGTH), body };
  }

  return {
    ...appendSubject(englishText, 'en'),
    translations: { es: translations.es && appendSubject(translations.es, 'es') },
  };
}
