import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { useTimerStatus } from './useTimerStatus.js';
import { confirmedTimerAtom } from '../../state/safetyTimer/selectors.js';
import { ListRow } from '../ui/ListRow.js';

function TimerRow({ timer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, notice, deadlineText } = useTimerStatus(timer);
  return (
    <ListRow
      icon="timer-outline"
      tone={notice.tone}
      title={t('safetyTimer.title')}
      description={status === 'running' ? deadlineText : notice.title}
      onPress={() => navigation.navigate('SafetyTimer')}
    />
  );
}

export function TimerBanner() {
  const timer = useAtomValue(confirmedTimerAtom);
  return timer && <TimerRow timer={timer} />;
}
