import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import {
  sendSilentRequest,
  startHelpCountdown,
  stopHelpCountdown,
} from '../../state/help/actions.js';
import { isHelpCountdownActiveAtom } from '../../state/help/atoms.js';
import { canLocateAtom } from '../../state/tracking/selectors.js';
import { CountdownSheet } from '../ui/CountdownSheet.js';
import { ListRow } from '../ui/ListRow.js';

export function SendForHelpRow({ title }) {
  const { t } = useTranslation();
  const store = useStore();
  const canLocate = useAtomValue(canLocateAtom);

  return (
    <ListRow
      icon="message-alert"
      tone="emergency"
      title={title}
      description={canLocate ? t('help.summary.located') : t('help.summary.unlocated')}
      onPress={() => startHelpCountdown(store)}
    />
  );
}

/** Shows the countdown over any screen after `startHelpCountdown`, then sends the request. */
export function HelpCountdown() {
  const { t } = useTranslation();
  const store = useStore();
  const canLocate = useAtomValue(canLocateAtom);

  return (
    useAtomValue(isHelpCountdownActiveAtom) && (
      <CountdownSheet
        title={t('help.countdown.title')}
        message={canLocate ? t('help.countdown.located') : t('help.countdown.unlocated')}
        skipLabel={t('help.countdown.sendNow')}
        skipIcon="message-alert"
        onComplete={() => sendSilentRequest(store)}
        onCancel={() => stopHelpCountdown(store)}
      />
    )
  );
}
