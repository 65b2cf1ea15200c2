import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openWalkingDirections } from '../../../state/ui/actions.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Button } from '../../ui/Button.js';
import { Sheet } from '../../ui/Sheet.js';
import { SlideIn } from '../../ui/SlideIn.js';
import { Text } from '../../ui/Text.js';
import { WalkingDistance } from '../../ui/map/WalkingDistance.js';
import { useMapPointTitle } from '../../ui/map/useMapPointTitle.js';

export function MapPointSheet({ mapPoint, onClose }) {
  const { t } = useTranslation();
  const store = useStore();
  const getTitle = useMapPointTitle();
  const title = getTitle(mapPoint);
  useAnnouncement(title);

  const directionsButton = (
    <Button
      icon="directions"
      label={t('map.directions')}
      onPress={() => openWalkingDirections(store, mapPoint)}
    />
  );
  return (
    <SlideIn>
      <Sheet title={title} onClose={onClose} footer={directionsButton}>
        <View>
          <Text>{mapPoint.notes || t(`map.types.${mapPoint.type}`)}</Text>
          <WalkingDistance destination={mapPoint} />
        </View>
      </Sheet>
    </SlideIn>
  );
}
