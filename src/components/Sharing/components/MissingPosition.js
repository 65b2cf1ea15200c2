import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { locatePhone } from '../../../state/position/actions.js';
import { usePermissionFix } from '../../hooks/usePermissionFix.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { LoadingState } from '../../ui/LoadingState.js';

/** Says why there is no position to share. `status` is 'locating', 'denied' or 'stale'. */
export function MissingPosition({ status }) {
  const { t } = useTranslation();
  const store = useStore();
  const permissionFix = usePermissionFix('location');

  if (status === 'locating') {
    return <LoadingState label={t('location.locating')} />;
  }
  return status === 'denied' ? (
    <EmptyState
      icon="map-marker-off"
      tone="warning"
      title={t('location.denied')}
      message={t('shareLocation.denied')}
      action={{ ...permissionFix, variant: 'filled' }}
    />
  ) : (
    <EmptyState
      icon="crosshairs-question"
      tone="warning"
      title={t('location.unavailable')}
      message={t('shareLocation.noFix')}
      action={{ label: t('common.tryAgain'), onPress: () => locatePhone(store) }}
    />
  );
}
