import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { isCallReported } from '../../state/actions/calls.js';
import { isLocationGrantedAtom } from '../../state/selectors/position.js';

/** Returns the sentence that says what a call to `contact` sends to dispatch, or null. */
export function useCallReportNote(contact) {
  const { t } = useTranslation();
  const isLocationGranted = useAtomValue(isLocationGrantedAtom);

  if (!isCallReported(contact)) {
    return null;
  }
  return isLocationGranted ? t('call.report.located') : t('call.report.unlocated');
}
