import { getThreadStatus } from '@quadlight/common/alerts.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { ThreadRow } from './components/ThreadRow.js';
import { refreshAlerts } from '../../state/alerts/actions.js';
import { alertThreadsAtom } from '../../state/alerts/selectors.js';
import { isDisconnectedAtom } from '../../state/connection/selectors.js';
import { useNow } from '../hooks/useNow.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import { ConnectionNotice } from '../ui/ConnectionNotice.js';
import { EmptyState } from '../ui/EmptyState.js';
import { List } from '../ui/List.js';
import { Screen } from '../ui/Screen.js';

export function NotificationHistoryScreen() {
  const { t } = useTranslation();
  const threads = useAtomValue(alertThreadsAtom);
  const isDisconnected = useAtomValue(isDisconnectedAtom);
  const now = useNow();

  return (
    <Screen title={t('alerts.historyTitle')} isScrollable={false}>
      <List
        data={threads}
        renderItem={({ item }) => <ThreadRow thread={item} status={getThreadStatus(item, now)} />}
        refreshControl={useRefreshControl(refreshAlerts)}
        ListHeaderComponent={
          isDisconnected ? <ConnectionNotice message={t('alerts.offline')} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="bell-outline"
            title={t('alerts.empty')}
            message={t('alerts.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
