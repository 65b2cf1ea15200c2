const LABELS = {
  live: { en: '', es: '' },
  drill: { en: 'DRILL: ', es: 'DRILL / SIMULACRO: ' },
  test: { en: 'TEST: ', es: 'TEST / PRUEBA: ' },
};

/** Returns the label of any mode and language that `text` starts with, or ''. */
export function findModeLabel(text) {
  const labels = Object.values(LABELS).flatMap(Object.values);
  return labels.find((label) => label !== '' && text.startsWith(label)) ?? '';
}

export function removeModeLabel(text, mode, language) {
  const label = LABELS[mode][language];
  return text.startsWith(label) ? text.slice(label.length) : text;
}

export function addModeLabel(text, mode, language) {
  return `${LABELS[mode][language]}${removeModeLabel(text, mode, language)}`;
}

/** Labels every text of `alert`. The server stores the result, so no channel can omit the label. */
export function applyModeLabel(alert) {
  const addFieldLabels = ({ title, body }, language) => ({
    title: addModeLabel(title, alert.mode, language),
    body: addModeLabel(body, alert.mode, language),
  });
  const translations = Object.entries(alert.translations).map(([language, fields]) => [
    language,
    addFieldLabels(fields, language),
  ]);
  return {
    ...alert,
    ...addFieldLabels(alert, 'en'),
    translations: Object.fromEntries(translations),
  };
}
