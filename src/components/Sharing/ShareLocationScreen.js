import { getAccuracyCorners, isCoarseFix } from '@quadlight/common/geometry.js';
import { useStore } from 'jotai';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingShares } from './components/PendingShares.js';
import { ShareSheet } from './components/ShareSheet.js';
import { usePositionSummary } from './usePositionSummary.js';
import { locatePhone } from '../../state/position/actions.js';
import { usePermissionFix } from '../hooks/usePermissionFix.js';
import { EmptyState } from '../ui/EmptyState.js';
import { LoadingState } from '../ui/LoadingState.js';
import { PillBar } from '../ui/PillBar.js';
import { Screen } from '../ui/Screen.js';
import { MapScreen } from '../ui/map/MapScreen.js';

const PREVIEW_ZOOM = 17;

/** Shows why there is no position to share. `status` is 'locating', 'denied' or 'stale'. */
function MissingPosition({ status }) {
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

function PositionPreview({ summary, header }) {
  const { t } = useTranslation();
  const mapRef = useRef(null);
  const { lat, lng, accuracyM } = summary.position;
  const isCoarse = isCoarseFix(summary.position);
  // The dot implies a fresh fix, so a stale fix is a pin. A coarse one is always only a circle.
  const hasPin = summary.status !== 'fresh' && !isCoarse;
  const pin = { id: 'lastKnown', kind: 'pin', lat, lng, label: t('shareLocation.lastKnownPin') };

  useEffect(() => {
    if (isCoarse) {
      mapRef.current?.fitPositions(getAccuracyCorners({ lat, lng, accuracyM }));
    } else {
      mapRef.current?.moveCamera({ lat, lng });
    }
  }, [lat, lng, accuracyM, isCoarse]);

  return (
    <MapScreen
      mapKey={isCoarse ? 'coarse' : 'accurate'}
      mapRef={mapRef}
      mapProps={{
        initialCamera: { lat, lng, zoom: PREVIEW_ZOOM },
        markers: hasPin ? [pin] : [],
        position: hasPin ? null : summary.position,
      }}
      header={header}
      sheet={<ShareSheet summary={summary} />}
    />
  );
}

export function ShareLocationScreen() {
  const { t } = useTranslation();
  const summary = usePositionSummary();
  const header = (
    <PillBar title={t('shareLocation.title')} trailing={<PendingShares type="shareMap" />} />
  );

  return summary.position ? (
    <PositionPreview summary={summary} header={header} />
  ) : (
    <Screen header={header}>
      <MissingPosition status={summary.status} />
    </Screen>
  );
}
