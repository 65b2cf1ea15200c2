import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { sendSilentRequest, stopHelpCountdown } from '../../state/help/actions.js';
import { isHelpCountdownActiveAtom } from '../../state/help/atoms.js';
import { isLocationGrantedAtom } from '../../state/position/selectors.js';
import { CountdownSheet } from '../ui/CountdownSheet.js';

/** Shows the sheet that `startHelpCountdown` asked for, over any screen. */
export function HelpCountdown() {
  const { t } = useTranslation();
  const store = useStore();
  const isLocationGranted = useAtomValue(isLocationGrantedAtom);

  return (
    useAtomValue(isHelpCountdownActiveAtom) && (
      <CountdownSheet
        title={t('help.countdown.title')}
        message={isLocationGranted ? t('help.countdown.located') : t('help.countdown.unlocated')}
        skipLabel={t('help.countdown.sendNow')}
        skipIcon="message-alert"
        onComplete={() => sendSilentRequest(store)}
        onCancel={() => stopHelpCountdown(store)}
      />
    )
  );
}
