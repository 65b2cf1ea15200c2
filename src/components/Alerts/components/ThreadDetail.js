import { getThreadStatus } from '@quadlight/common/alerts.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { AlertCard } from './AlertCard.js';
import { EmergencyActions } from './EmergencyActions.js';
import { localeAtom } from '../../../state/profile/selectors.js';
import { formatDateTime } from '../../../text/timeFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { ConnectionNotice } from '../../ui/ConnectionNotice.js';
import { Notice } from '../../ui/Notice.js';
import { SectionHeader } from '../../ui/SectionHeader.js';

export function ThreadDetail({ thread }) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const status = getThreadStatus(thread, useNow());
  const { current } = thread;
  const earlierAlerts = thread.alerts.filter((alert) => alert !== current);

  return (
    <>
      {current.mode !== 'live' && (
        <Notice icon="information" title={t(`alerts.modeNotices.${current.mode}`)} />
      )}
      {status === 'expired' && (
        <Notice
          tone="neutral"
          icon="clock-outline"
          message={t('alerts.expiredAt', { time: formatDateTime(current.expiresAt, locale) })}
        />
      )}
      <AlertCard alert={current} isCurrent isMuted={status === 'expired'} />
      {status === 'active' && current.severity === 'emergency' && <EmergencyActions />}
      {status === 'active' && <ConnectionNotice message={t('alerts.offline')} />}
      {earlierAlerts.length > 0 && <SectionHeader title={t('alerts.earlier')} />}
      {earlierAlerts.map((alert) => (
        <AlertCard key={alert.id} alert={alert} isMuted />
      ))}
    </>
  );
}
