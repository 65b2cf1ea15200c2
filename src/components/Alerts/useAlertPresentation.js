import { isClosingKind } from '@quadlight/common/alerts.js';
import { applyTranslation } from '@quadlight/common/text.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { unconfirmedAlertIdsAtom } from '../../state/alerts/atoms.js';
import { campusesAtom } from '../../state/directory/selectors.js';
import { campusIdAtom, languageAtom } from '../../state/profile/selectors.js';

// Keyed by kind, mode or severity, in that order of precedence: a drill must not look real.
const APPEARANCES = {
  allClear: { icon: 'check-circle', tone: 'success' },
  cancel: { icon: 'close-circle', tone: 'neutral' },
  drill: { icon: 'bullhorn', tone: 'info' },
  test: { icon: 'flask', tone: 'neutral' },
  emergency: { icon: 'alert-octagon', tone: 'emergency' },
  warning: { icon: 'alert', tone: 'warning' },
  info: { icon: 'information', tone: 'info' },
};

function formatLabel({ mode, kind, severity }, isUnconfirmed, t) {
  const parts = [
    mode !== 'live' && t(`alerts.modes.${mode}`),
    !isClosingKind(kind) && t(`alerts.severities.${severity}`),
    kind !== 'alert' && t(`alerts.kinds.${kind}`),
    isUnconfirmed && t('alerts.unconfirmed.label'),
  ];
  return parts.filter(Boolean).join(' · ');
}

/**
 * Returns how `alert` is shown, in the member's language. `otherCampusNames` is set only if the
 * alert is not for the chosen campus.
 */
export function useAlertPresentation(alert) {
  const { t } = useTranslation();
  const { title, body } = applyTranslation(alert, useAtomValue(languageAtom));
  const isUnconfirmed = useAtomValue(unconfirmedAlertIdsAtom).includes(alert.id);
  const isForChosenCampus = alert.campusIds.includes(useAtomValue(campusIdAtom));
  // A copy from a push also has empty `campusIds` if the ids exceeded the payload limit.
  const isForAllCampuses = alert.campusIds.length === 0 && !alert.isCopy;
  const campusNames = useAtomValue(campusesAtom)
    .filter((campus) => alert.campusIds.includes(campus.id))
    .map((campus) => campus.name)
    .join(', ');

  return {
    ...(APPEARANCES[alert.kind] ?? APPEARANCES[alert.mode] ?? APPEARANCES[alert.severity]),
    title,
    body,
    label: formatLabel(alert, isUnconfirmed, t),
    isUnconfirmed,
    campusNames: isForAllCampuses ? t('alerts.allCampuses') : campusNames,
    otherCampusNames: isForChosenCampus ? '' : campusNames,
  };
}
