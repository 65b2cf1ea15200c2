import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { AnonymousTipRow } from './components/AnonymousTipRow.js';
import { SentTipRow } from './components/SentTipRow.js';
import { UnsentTipRow } from './components/UnsentTipRow.js';
import { isDisconnectedAtom } from '../../state/connection/selectors.js';
import { refreshTips } from '../../state/tips/actions.js';
import { tipRowsAtom } from '../../state/tips/selectors.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import { ConnectionNotice } from '../ui/ConnectionNotice.js';
import { EmptyState } from '../ui/EmptyState.js';
import { List } from '../ui/List.js';
import { Screen } from '../ui/Screen.js';

function renderRow({ item: { kind, record } }) {
  if (kind === 'unsent') {
    return <UnsentTipRow entry={record} />;
  }
  return kind === 'sent' ? <SentTipRow tip={record} /> : <AnonymousTipRow tip={record} />;
}

/**
 * Sends no request on mount: an authenticated request seconds after an anonymous tip would let the
 * server link the tip to the device by time.
 */
export function MyTipsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rows = useAtomValue(tipRowsAtom);
  const isDisconnected = useAtomValue(isDisconnectedAtom);

  return (
    <Screen title={t('tips.list.title')} isScrollable={false}>
      <List
        data={rows}
        renderItem={renderRow}
        refreshControl={useRefreshControl(refreshTips)}
        ListHeaderComponent={
          isDisconnected ? <ConnectionNotice message={t('tips.list.offline')} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="message-alert-outline"
            title={t('tips.list.empty')}
            message={t('tips.list.emptyMessage')}
            action={{ label: t('tips.title'), onPress: () => navigation.popTo('ReportTip') }}
          />
        }
      />
    </Screen>
  );
}
