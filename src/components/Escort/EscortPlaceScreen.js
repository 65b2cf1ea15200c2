import { formatCoordinates } from '@quadlight/common/geometry.js';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { proximityLookupAtom } from '../../state/position/selectors.js';
import { DestinationPicker } from '../FriendWalk/DestinationPicker.js';
import { Button } from '../ui/Button.js';
import { Sheet } from '../ui/Sheet.js';
import { Text } from '../ui/Text.js';

/** Dispatch gets only this text, so a spot outside any building has its coordinates in it. */
function describePlace(place, { buildingName }, t) {
  if (place.building) {
    return place.building.name;
  }
  const phrases = [
    place.label,
    buildingName && t('escort.place.near', { buildingName }),
    formatCoordinates(place),
  ];
  return phrases.filter(Boolean).join(' · ');
}

/** Fills in the escort form's `fieldName` from the map. */
export function EscortPlaceScreen({ navigation, route }) {
  const { t } = useTranslation();
  const getProximity = useAtomValue(proximityLookupAtom);
  const [place, setPlace] = useState(null);
  const { fieldName } = route.params;
  const text = place && describePlace(place, getProximity(place), t);
  const confirmPlace = () => navigation.popTo('Escort', { choice: { fieldName, text } });

  const sheet = place ? (
    <Sheet
      title={t(`escort.${fieldName}.label`)}
      onClose={() => setPlace(null)}
      footer={<Button label={t('escort.place.confirm')} onPress={confirmPlace} />}>
      <Text>{text}</Text>
    </Sheet>
  ) : (
    <Sheet title={t(`escort.${fieldName}.label`)}>
      <Text>{t('escort.place.hint')}</Text>
    </Sheet>
  );
  return <DestinationPicker shouldOfferCar destination={place} onChange={setPlace} sheet={sheet} />;
}
