import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { startPoliceCountdown } from '../../../state/calls/actions.js';
import { QuietControl } from '../../Help/QuietControl.js';
import { SendForHelpRow } from '../../Help/SendForHelpRow.js';
import { ListRow } from '../../ui/ListRow.js';

/** What a member can do from an active emergency. */
export function EmergencyActions() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();

  return (
    <>
      <SendForHelpRow title={t('alerts.needHelp')} />
      <ListRow
        icon="phone"
        tone="emergency"
        title={t('call.callPolice')}
        onPress={() => startPoliceCountdown(store)}
      />
      <QuietControl note={t('quiet.summary')} />
      <ListRow
        icon="check-circle"
        tone="success"
        isPale
        title={t('alerts.tellSomeone')}
        onPress={() => navigation.navigate('ImOk')}
      />
    </>
  );
}
