import { formatMinutesAndSeconds } from '@quadlight/common/durationFormat.js';
import { getElapsedMs, SECOND_MS } from '@quadlight/common/time.js';
import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { cancelScheduledFakeCall } from '../../../state/toolbox/actions.js';
import { useNow } from '../../hooks/useNow.js';
import { Notice } from '../../ui/Notice.js';

export function ScheduledCallNotice({ call: { callerName, ringsAt } }) {
  const { t } = useTranslation();
  const store = useStore();
  const remainingMs = getElapsedMs(useNow(SECOND_MS), ringsAt);
  return (
    <Notice
      icon="phone-clock"
      title={t('fakeCall.scheduledTitle', { callerName })}
      message={t('fakeCall.ringsIn', { duration: formatMinutesAndSeconds(remainingMs) })}
      actions={[{ label: t('fakeCall.cancel'), onPress: () => cancelScheduledFakeCall(store) }]}
    />
  );
}
