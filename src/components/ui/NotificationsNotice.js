import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice.js';
import { notificationProblemAtom } from '../../state/permissions/selectors.js';
import { usePermissionFix } from '../hooks/usePermissionFix.js';

export function NotificationsNotice() {
  const { t } = useTranslation();
  const problem = useAtomValue(notificationProblemAtom);
  const fixAction = usePermissionFix('notifications');

  if (!problem) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off"
      title={t(`home.${problem}.title`)}
      message={t(`home.${problem}.message`)}
      actions={[fixAction]}
    />
  );
}
