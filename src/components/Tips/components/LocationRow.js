import { formatCoordinates, isCoarseFix } from '@quadlight/common/geometry.js';
import { describeProximity } from '@quadlight/common/proximity.js';
import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { proximityLookupAtom } from '../../../state/position/selectors.js';
import { ListRow } from '../../ui/ListRow.js';
import { Text } from '../../ui/Text.js';

export function LocationRow({ location, trailing }) {
  const { t, i18n } = useTranslation();
  const proximity = useAtomValue(proximityLookupAtom)(location);
  return (
    <ListRow
      icon={location.source === 'position' ? 'crosshairs-gps' : 'map-marker'}
      isTonal
      title={
        proximity
          ? describeProximity(proximity, { language: i18n.language })
          : t('location.offCampus')
      }
      description={formatCoordinates(location)}
      trailing={trailing}>
      {isCoarseFix(location) && (
        <Text variant="labelMedium" color="warning">
          {t('location.lowAccuracy')}
        </Text>
      )}
    </ListRow>
  );
}
