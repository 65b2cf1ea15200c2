import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingPosition } from './components/MissingPosition.js';
import { PendingShares } from './components/PendingShares.js';
import { ShareSheet } from './components/ShareSheet.js';
import { usePositionSummary } from './usePositionSummary.js';
import { PillBar } from '../ui/PillBar.js';
import { Screen } from '../ui/Screen.js';
import { MapScreen } from '../ui/map/MapScreen.js';

const PREVIEW_ZOOM = 17;

function PositionPreview({ summary, header }) {
  const { t } = useTranslation();
  const mapRef = useRef(null);
  const { lat, lng } = summary.position;
  // The blue dot stands for a current position, so an old one gets a pin.
  const pin = { id: 'lastKnown', kind: 'pin', lat, lng, label: t('shareLocation.lastKnownPin') };

  useEffect(() => {
    mapRef.current?.moveCamera({ lat, lng });
  }, [lat, lng]);

  return (
    <MapScreen
      mapRef={mapRef}
      mapProps={{
        initialCamera: { lat, lng, zoom: PREVIEW_ZOOM },
        markers: summary.status === 'fresh' ? [] : [pin],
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
