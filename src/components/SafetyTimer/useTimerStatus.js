import { SECOND_MS } from '@quadlight/common/time.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { STATUS_APPEARANCES } from './appearances.js';
import { localeAtom } from '../../state/profile/selectors.js';
import { getRemainingMs, getTimerStatus } from '../../state/safetyTimer/rules.js';
import { formatTime } from '../../text/timeFormat.js';
import { useNow } from '../hooks/useNow.js';

/** Describes a confirmed `timer`, each second. `notice` is `{icon, tone, title, message}`. */
export function useTimerStatus(timer) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const now = useNow(SECOND_MS);
  const status = getTimerStatus(timer, now);
  const remainingMs = getRemainingMs(timer, now);
  return {
    status,
    remainingMs,
    deadlineText: t('safetyTimer.deadline', { time: formatTime(now + remainingMs, locale) }),
    notice: {
      ...STATUS_APPEARANCES[status],
      title: t(`safetyTimer.statuses.${status}.title`),
      message: t(`safetyTimer.statuses.${status}.message`),
    },
  };
}
