import { getThreadStatus } from '@quadlight/common/alerts.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { OutdatedAlertsNotice } from './OutdatedAlertsNotice.js';
import { ThreadRow } from './components/ThreadRow.js';
import { refreshAlerts } from '../../state/alerts/actions.js';
import { alertThreadsAtom, areAlertsOutdatedAtom } from '../../state/alerts/selectors.js';
import { useNow } from '../hooks/useNow.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import { EmptyState } from '../ui/EmptyState.js';
import { List } from '../ui/List.js';
import { Screen } from '../ui/Screen.js';

export function NotificationHistoryScreen() {
  const { t } = useTranslation();
  const threads = useAtomValue(alertThreadsAtom);
  const areAlertsOutdated = useAtomValue(areAlertsOutdatedAtom);
  const now = useNow();

  return (
    <Screen title={t('alerts.historyTitle')} isScrollable={false}>
      <List
        data={threads}
        renderItem={({ item }) => <ThreadRow thread={item} status={getThreadStatus(item, now)} />}
        refreshControl={useRefreshControl(refreshAlerts)}
        ListHeaderComponent={areAlertsOutdated ? <OutdatedAlertsNotice /> : null}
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
