import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { sortedRecipientsAtom } from '../../state/sharing/selectors.js';
import { Button } from '../ui/Button.js';
import { EmptyState } from '../ui/EmptyState.js';
import { List } from '../ui/List.js';
import { ListRow } from '../ui/ListRow.js';
import { Screen } from '../ui/Screen.js';
import { CHANNEL_ICONS } from '../ui/recipients/channels.js';

export function RecipientsScreen({ navigation }) {
  const { t } = useTranslation();
  const recipients = useAtomValue(sortedRecipientsAtom);
  const openForm = (recipient) => navigation.navigate('RecipientForm', { recipient });

  const addButton = (
    <Button icon="plus" label={t('savedRecipients.add')} onPress={() => openForm(null)} />
  );
  return (
    <Screen title={t('savedRecipients.title')} footer={addButton} isScrollable={false}>
      <List
        data={recipients}
        renderItem={({ item }) => (
          <ListRow
            icon={CHANNEL_ICONS[item.channel]}
            isTonal
            title={item.name}
            description={item.value}
            onPress={() => openForm(item)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="account-multiple-outline"
            title={t('savedRecipients.empty.title')}
            message={t('savedRecipients.empty.message')}
          />
        }
      />
    </Screen>
  );
}
