import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CampusMap } from './components/CampusMap.js';
import { campusesAtom } from '../../state/directory/selectors.js';
import { campusIdAtom } from '../../state/profile/selectors.js';
import { Screen } from '../ui/Screen.js';
import { MissingMapPoints } from '../ui/map/MissingMapPoints.js';

/** Opens on the chosen campus. Viewing another one does not change the member's profile. */
export function CampusMapScreen() {
  const { t } = useTranslation();
  const campuses = useAtomValue(campusesAtom);
  const chosenCampusId = useAtomValue(campusIdAtom);
  const [viewedCampusId, setViewedCampusId] = useState(null);
  const campus =
    campuses.find(({ id }) => id === (viewedCampusId ?? chosenCampusId)) ?? campuses[0];

  if (!campus) {
    return (
      <Screen title={t('home.tiles.maps')}>
        <MissingMapPoints />
      </Screen>
    );
  }
  return <CampusMap key={campus.id} campus={campus} onSelectCampus={setViewedCampusId} />;
}
