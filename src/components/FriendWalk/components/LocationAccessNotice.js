import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import { isLocationGrantedAtom } from '../../../state/position/selectors.js';
import { LocationDeniedNotice } from '../../ui/LocationDeniedNotice.js';
import { TrackingNotice } from '../../ui/TrackingNotice.js';

/** Before a walk starts, it explains a denied location or warns of an approximate one. */
export function LocationAccessNotice() {
  const { t } = useTranslation();
  return useAtomValue(isLocationGrantedAtom) ? (
    <TrackingNotice />
  ) : (
    <LocationDeniedNotice message={t('walk.locationDenied')} />
  );
}
