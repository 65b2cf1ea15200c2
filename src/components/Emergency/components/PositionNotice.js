import { formatCoordinates, isAccurateFix } from '@quadlight/common/geometry.js';
import { describeProximity } from '@quadlight/common/proximity.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { proximityAtom } from '../../../state/position/selectors.js';
import { useCurrentPosition } from '../../hooks/useCurrentPosition.js';
import { LocationDeniedNotice } from '../../ui/LocationDeniedNotice.js';
import { Notice } from '../../ui/Notice.js';
import { Text } from '../../ui/Text.js';

function describePosition({ status, position, proximity, language }, t) {
  if (status !== 'fresh') {
    const summary = status === 'locating' ? t('location.locating') : t('location.unavailable');
    return { summary, detail: t('emergency.describeSurroundings') };
  }
  const coordinates = formatCoordinates(position);
  return {
    summary: proximity ? describeProximity(proximity, { language }) : t('location.approximate'),
    detail: isAccurateFix(position) ? coordinates : `${coordinates} · ${t('location.lowAccuracy')}`,
  };
}

/** Renders the same lines with and without a fix, so that the contact rows below do not shift. */
export function PositionNotice() {
  const { t, i18n } = useTranslation();
  const { status, position } = useCurrentPosition();
  const proximity = useAtomValue(proximityAtom);

  if (status === 'denied') {
    return <LocationDeniedNotice message={t('emergency.locationDenied')} />;
  }
  const { summary, detail } = describePosition(
    { status, position, proximity, language: i18n.language },
    t
  );
  return (
    <Notice icon="map-marker">
      <Text variant="bodyMedium" color="secondaryText">
        {t('emergency.tellThem')}
      </Text>
      <Text variant="titleMedium">{summary}</Text>
      <Text variant="bodyMedium" color="secondaryText" selectable>
        {detail}
      </Text>
    </Notice>
  );
}
