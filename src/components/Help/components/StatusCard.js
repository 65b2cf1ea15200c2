import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { submitHelpRequest } from '../../../state/help/actions.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Notice } from '../../ui/Notice.js';
import { Text } from '../../ui/Text.js';

export function StatusCard({ kind, status, icon, tone, isOutdated }) {
  const { t } = useTranslation();
  const store = useStore();
  const title = t(`help.statuses.${status}.title`);
  const retryAction = {
    label: t('common.tryAgain'),
    onPress: () => submitHelpRequest(store, kind),
  };
  useAnnouncement(title);
  useAnnouncement(isOutdated && t('help.outdated'));

  return (
    <Notice icon={icon} tone={tone} actions={status === 'failed' ? [retryAction] : []}>
      <Text role="heading" variant="titleLarge">
        {title}
      </Text>
      <Text variant="bodyMedium" color={isOutdated ? 'warning' : 'text'}>
        {isOutdated ? t('help.outdated') : t(`help.statuses.${status}.message`)}
      </Text>
    </Notice>
  );
}
