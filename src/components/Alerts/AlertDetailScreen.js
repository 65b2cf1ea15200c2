import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { ThreadDetail } from './components/ThreadDetail.js';
import { refreshAlerts } from '../../state/alerts/actions.js';
import { alertSyncStatusAtom } from '../../state/alerts/atoms.js';
import { alertThreadsAtom } from '../../state/alerts/selectors.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import { MissingContent } from '../ui/MissingContent.js';
import { Screen } from '../ui/Screen.js';

/** Shows the whole thread of `alertId`, so that an old notification never opens old instructions. */
export function AlertDetailScreen({ route }) {
  const { t } = useTranslation();
  const { alertId } = route.params;
  const thread = useAtomValue(alertThreadsAtom).find(
    ({ id, alerts }) => id === alertId || alerts.some((alert) => alert.id === alertId)
  );

  return (
    <Screen title={t('alerts.detailTitle')} refreshControl={useRefreshControl(refreshAlerts)}>
      {thread ? (
        <ThreadDetail thread={thread} />
      ) : (
        <MissingContent
          statusAtom={alertSyncStatusAtom}
          syncAction={refreshAlerts}
          textKey="alerts.missingAlert"
          icon="bell-outline"
        />
      )}
    </Screen>
  );
}
