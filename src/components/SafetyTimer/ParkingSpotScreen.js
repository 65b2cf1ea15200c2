import { isCoarseFix } from '@quadlight/common/geometry.js';
import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { freshPositionAtom } from '../../state/position/selectors.js';
import { removeParkingSpot, saveParkingSpot } from '../../state/safetyTimer/actions.js';
import { parkingSpotAtom } from '../../state/safetyTimer/atoms.js';
import { showToast } from '../../state/ui/actions.js';
import { DestinationPicker } from '../FriendWalk/DestinationPicker.js';
import { Button } from '../ui/Button.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';

function CurrentPositionButton({ onSelect }) {
  const { t } = useTranslation();
  const position = useAtomValue(freshPositionAtom);
  return (
    <Button
      icon="crosshairs-gps"
      label={t('parkingSpot.saveHere')}
      disabled={!position || isCoarseFix(position)}
      onPress={() => onSelect(position)}
    />
  );
}

export function ParkingSpotScreen({ navigation }) {
  const { t } = useTranslation();
  const store = useStore();
  const hasSavedSpot = useAtomValue(parkingSpotAtom) !== null;
  const [destination, setDestination] = useState(null);

  function saveSpot(position) {
    saveParkingSpot(store, position);
    showToast(store, 'parkingSpot.saved');
    navigation.goBack();
  }

  const sheet = destination ? (
    <Sheet
      title={destination.label ?? t('safetyTimer.place.pin')}
      onClose={() => setDestination(null)}
      footer={
        <Button icon="car" label={t('parkingSpot.save')} onPress={() => saveSpot(destination)} />
      }>
      <Text>{t('parkingSpot.privacy')}</Text>
    </Sheet>
  ) : (
    <Sheet title={t('parkingSpot.question')}>
      <Text>{t('parkingSpot.hint')}</Text>
      <CurrentPositionButton onSelect={saveSpot} />
      {hasSavedSpot && (
        <Button
          variant="text"
          label={t('parkingSpot.remove')}
          onPress={() => removeParkingSpot(store)}
        />
      )}
    </Sheet>
  );
  return <DestinationPicker destination={destination} onChange={setDestination} sheet={sheet} />;
}
