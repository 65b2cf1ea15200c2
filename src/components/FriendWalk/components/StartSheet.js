import { formatDistance } from '@quadlight/common/distanceFormat.js';
import { ARRIVAL_RADIUS_M, isArrivalFix } from '@quadlight/common/walks.js';
import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationAccessNotice } from './LocationAccessNotice.js';
import { StartButton } from './StartButton.js';
import { WalkNotice } from './WalkNotice.js';
import { WatcherLeftNotice } from './WatcherLeftNotice.js';
import { permissionsAtom } from '../../../state/permissions/atoms.js';
import { freshPositionAtom, isLocationGrantedAtom } from '../../../state/position/selectors.js';
import { localeAtom } from '../../../state/profile/selectors.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { usePermissionFix } from '../../hooks/usePermissionFix.js';
import { Notice } from '../../ui/Notice.js';
import { Sheet } from '../../ui/Sheet.js';
import { WalkingDistance } from '../../ui/map/WalkingDistance.js';
import { formatDestinationTitle } from '../destinations.js';
import { useWalkText } from '../useWalkText.js';

function createArrivalRadiusAtom(destination) {
  return atom((get) => {
    const position = get(freshPositionAtom);
    return position !== null && isArrivalFix(position, destination);
  });
}

function RemindersOffNotice() {
  const isGranted = useAtomValue(permissionsAtom).notifications.status === 'granted';
  const fixAction = usePermissionFix('notifications');
  return !isGranted && <WalkNotice icon="bell-off" textName="remindersOff" actions={[fixAction]} />;
}

export function StartSheet({ destination, onClose }) {
  const { t } = useTranslation();
  const locale = useAtomValue(localeAtom);
  const isLocationGranted = useAtomValue(isLocationGrantedAtom);
  const isWithinArrivalRadius = useAtomValue(
    useMemo(() => createArrivalRadiusAtom(destination), [destination])
  );
  const privacyText = useWalkText('privacy');
  const title = formatDestinationTitle(destination, t);
  useAnnouncement(title);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <StartButton
          destination={destination}
          disabled={isWithinArrivalRadius || !isLocationGranted}
        />
      }>
      <WalkingDistance destination={destination.building ?? destination} />
      <WatcherLeftNotice />
      <LocationAccessNotice />
      {isWithinArrivalRadius ? (
        <WalkNotice
          icon="map-marker-radius"
          textName="tooClose"
          values={{ distance: formatDistance(ARRIVAL_RADIUS_M, locale) }}
        />
      ) : (
        <Notice {...privacyText} />
      )}
      <RemindersOffNotice />
    </Sheet>
  );
}
