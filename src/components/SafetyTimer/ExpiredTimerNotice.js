import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { STATUS_APPEARANCES } from './appearances.js';
import { endTimer } from '../../state/safetyTimer/actions.js';
import { confirmedTimerAtom } from '../../state/safetyTimer/selectors.js';
import { Notice } from '../ui/Notice.js';

/** Explains a help request that a timer raised, and offers the late "I'm safe". */
export function ExpiredTimerNotice() {
  const { t } = useTranslation();
  const store = useStore();
  const timer = useAtomValue(confirmedTimerAtom);
  if (timer?.record.state !== 'expired') {
    return null;
  }
  return timer.endRequestedAtMs ? (
    <Notice {...STATUS_APPEARANCES.ending} title={t('safetyTimer.lateEndPending')} />
  ) : (
    <Notice
      {...STATUS_APPEARANCES.expired}
      title={t('safetyTimer.statuses.expired.title')}
      actions={[{ label: t('safetyTimer.end'), onPress: () => endTimer(store) }]}
    />
  );
}
