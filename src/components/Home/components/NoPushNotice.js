import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { isPushUnavailableAtom } from '../../../state/alerts/selectors.js';
import { permissionsAtom } from '../../../state/permissions/atoms.js';
import { Notice } from '../../ui/Notice.js';

export function NoPushNotice() {
  const { t } = useTranslation();
  const isPushUnavailable = useAtomValue(isPushUnavailableAtom);
  // Without the permission, NotificationsNotice already says the same.
  const hasPermission = useAtomValue(permissionsAtom).notifications.status === 'granted';

  if (!isPushUnavailable || !hasPermission) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off"
      title={t('home.noPush.title')}
      message={t('home.noPush.message')}
    />
  );
}
