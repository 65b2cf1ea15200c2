import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { pendingQuietCountAtom } from '../../state/help/selectors.js';
import { localeAtom } from '../../state/profile/selectors.js';
import { endQuietPeriod } from '../../state/quiet/actions.js';
import { isIncidentQuietAtom, quietUntilMsAtom } from '../../state/quiet/atoms.js';
import { quietRollCallsAtom } from '../../state/rollCalls/selectors.js';
import { formatTime } from '../../text/timeFormat.js';
import { Notice } from '../ui/Notice.js';

/**
 * The server selects each push's sound, so a quiet change is unconfirmed while it is in the outbox.
 */
export function QuietNotice() {
  const { t } = useTranslation();
  const store = useStore();
  const locale = useAtomValue(localeAtom);
  const quietUntilMs = useAtomValue(quietUntilMsAtom);
  const isIncidentQuiet = useAtomValue(isIncidentQuietAtom);
  const areAnswersReceived = useAtomValue(quietRollCallsAtom).every(({ receivedAt }) => receivedAt);
  const isConfirmed = useAtomValue(pendingQuietCountAtom) === 0 && areAnswersReceived;

  if (quietUntilMs === null && !isIncidentQuiet) {
    return !isConfirmed && <Notice tone="warning" icon="volume-off" message={t('quiet.ending')} />;
  }
  const status = isConfirmed ? 'confirmed' : 'unconfirmed';
  const time = quietUntilMs && formatTime(quietUntilMs, locale);
  return (
    <Notice
      tone={isConfirmed ? 'info' : 'warning'}
      icon="volume-off"
      title={
        isConfirmed && isIncidentQuiet
          ? t('quiet.untilAlertEnds')
          : t(`quiet.${status}.title`, { time })
      }
      message={t(`quiet.${status}.message`)}
      actions={[{ label: t('quiet.end'), onPress: () => endQuietPeriod(store) }]}
    />
  );
}
