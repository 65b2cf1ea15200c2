import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { areAlertsOutdatedAtom } from '../../state/alerts/selectors.js';
import { isDisconnectedAtom } from '../../state/connection/selectors.js';
import { Notice } from '../ui/Notice.js';

/** Appears while the phone may lack an alert. `message` replaces the default explanation. */
export function OutdatedAlertsNotice({ message }) {
  const { t } = useTranslation();
  const isDisconnected = useAtomValue(isDisconnectedAtom);
  return (
    useAtomValue(areAlertsOutdatedAtom) && (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        title={isDisconnected ? t('common.notConnected') : t('alerts.checkFailed')}
        message={message ?? t('alerts.offline')}
      />
    )
  );
}
