import { useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateTimerPlan } from '../../state/safetyTimer/actions.js';
import { DestinationPicker } from '../FriendWalk/DestinationPicker.js';
import { Button } from '../ui/Button.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';
import { WalkingDistance } from '../ui/map/WalkingDistance.js';

/** Chooses the destination of the `activity` 'walk', or the building of 'work'. */
export function TimerPlaceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const store = useStore();
  const [destination, setDestination] = useState(null);
  const { activity = 'walk' } = route.params;
  const isValid = Boolean(activity === 'work' ? destination?.building : destination);

  function confirmPlace() {
    const { building, ...place } = destination;
    const changes =
      activity === 'work'
        ? { building: { ...place, buildingId: building.id } }
        : { destination: place, durationMs: null };
    updateTimerPlan(store, changes);
    navigation.goBack();
  }

  const sheet = isValid ? (
    <Sheet
      title={destination.label ?? t('safetyTimer.place.pin')}
      onClose={() => setDestination(null)}
      footer={<Button label={t('safetyTimer.place.confirm')} onPress={confirmPlace} />}>
      <WalkingDistance destination={destination.building ?? destination} />
    </Sheet>
  ) : (
    <Sheet title={t(`safetyTimer.activities.${activity}.question`)}>
      <Text>{t(`safetyTimer.activities.${activity}.hint`)}</Text>
    </Sheet>
  );
  return <DestinationPicker destination={destination} onChange={setDestination} sheet={sheet} />;
}
