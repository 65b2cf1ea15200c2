import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelWalkButton } from './CancelWalkButton.js';
import { StartSheet } from './StartSheet.js';
import { WatcherChip } from './WatcherChip.js';
import { WatcherLeftNotice } from './WatcherLeftNotice.js';
import { suggestedDestinationAtom, watcherNameAtom } from '../../../state/walks/selectors.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useServices } from '../../hooks/useServices.js';
import { Sheet } from '../../ui/Sheet.js';
import { Text } from '../../ui/Text.js';
import { DestinationPicker } from '../DestinationPicker.js';
import { useWalkText } from '../useWalkText.js';

function DestinationPrompt() {
  const { t } = useTranslation();
  const hasMap = useServices().map.isAvailable;
  const watcherName = useAtomValue(watcherNameAtom);
  const { title, message } = useWalkText('accepted');
  useAnnouncement(title);

  return (
    <Sheet title={title}>
      <WatcherLeftNotice />
      <Text>{hasMap ? t('walk.destination.hint', { watcherName }) : message}</Text>
      <CancelWalkButton variant="outlined" label={t('walk.cancel.action')} />
    </Sheet>
  );
}

export function AcceptedWalk() {
  const [destination, setDestination] = useState(useAtomValue(suggestedDestinationAtom));
  const sheet = destination ? (
    <StartSheet destination={destination} onClose={() => setDestination(null)} />
  ) : (
    <DestinationPrompt />
  );
  return (
    <DestinationPicker
      shouldOfferCar
      destination={destination}
      onChange={setDestination}
      chips={<WatcherChip />}
      sheet={sheet}
    />
  );
}
