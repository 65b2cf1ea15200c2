import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { isCallReported } from '../../state/calls/actions.js';
import { isLocationGrantedAtom } from '../../state/position/selectors.js';

/** Returns the sentence that says what a call to `contact` sends to dispatch, or null. */
export function useCallReportNote(contact) {
  const { t } = useTranslation();
  const isLocationGranted = useAtomValue(isLocationGrantedAtom);

  if (!isCallReported(contact)) {
    return null;
  }
  return isLocationGranted ? t('call.report.located') : t('call.report.unlocated');
}
