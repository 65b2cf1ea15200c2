import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { watcherNameAtom, watcherStatusAtom } from '../../../state/walks/selectors.js';
import { Notice } from '../../ui/Notice.js';

export function WatcherLeftNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const watcherName = useAtomValue(watcherNameAtom);
  return (
    useAtomValue(watcherStatusAtom) === 'left' && (
      <Notice
        tone="warning"
        icon="eye-off"
        message={t('walk.watcherDetails.left', { watcherName })}
        actions={[
          { label: t('safetyTimer.offer'), onPress: () => navigation.navigate('SafetyTimer') },
        ]}
      />
    )
  );
}
