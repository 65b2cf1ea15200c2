import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { permissionsAtom } from '../../../state/permissions/atoms.js';
import { usePermissionFix } from '../../hooks/usePermissionFix.js';
import { Notice } from '../../ui/Notice.js';

export function NotificationsNotice() {
  const { t } = useTranslation();
  const { status, isEmergencyMuted } = useAtomValue(permissionsAtom).notifications;
  const fixAction = usePermissionFix('notifications');

  if (status === 'granted' && !isEmergencyMuted) {
    return null;
  }
  const cause = status === 'granted' ? 'emergencyMuted' : 'notificationsOff';
  return (
    <Notice
      tone="warning"
      icon="bell-off"
      title={t(`home.${cause}.title`)}
      message={t(`home.${cause}.message`)}
      actions={[fixAction]}
    />
  );
}
