import { useNavigation } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { confirmCall } from '../../../state/calls/actions.js';
import { securityContactAtom } from '../../../state/calls/selectors.js';
import { ContactRow } from '../../Emergency/ContactRow.js';
import { ListRow } from '../../ui/ListRow.js';
import { SectionHeader } from '../../ui/SectionHeader.js';

export function AlternateRoutes() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const contact = useAtomValue(securityContactAtom);
  return (
    <>
      <SectionHeader title={t('tips.alternates.title')} />
      <ListRow
        icon="forum"
        title={t('chat.title')}
        description={t('tips.alternates.chat')}
        onPress={() => navigation.navigate('Chat')}
      />
      <ContactRow contact={contact} onPress={() => confirmCall(store, contact)} />
    </>
  );
}
