import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { permissionsAtom } from '../../../state/permissions/atoms.js';
import { isWalkActivity } from '../../../state/safetyTimer/rules.js';
import { usePermissionFix } from '../../hooks/usePermissionFix.js';
import { Notice } from '../../ui/Notice.js';
import { TrackingNotice } from '../../ui/TrackingNotice.js';

/** A timer runs without either permission. These notices say what it then lacks. */
export function TimerWarnings({ activity }) {
  const { t } = useTranslation();
  const canNotify = useAtomValue(permissionsAtom).notifications.status === 'granted';
  const fixAction = usePermissionFix('notifications');
  return (
    <>
      {isWalkActivity(activity) && <TrackingNotice />}
      {!canNotify && (
        <Notice
          tone="warning"
          icon="bell-off"
          title={t('walk.remindersOff.title')}
          message={t('safetyTimer.remindersOff')}
          actions={[fixAction]}
        />
      )}
    </>
  );
}
