import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CampusMap } from './components/CampusMap.js';
import { campusesAtom } from '../../state/directory/selectors.js';
import { localCampusAtom } from '../../state/position/selectors.js';
import { Screen } from '../ui/Screen.js';
import { MissingMapPoints } from '../ui/map/MissingMapPoints.js';

/** Opens on the local campus. Viewing another one does not change the member's profile. */
export function CampusMapScreen() {
  const { t } = useTranslation();
  const campuses = useAtomValue(campusesAtom);
  const localCampus = useAtomValue(localCampusAtom);
  const [viewedCampusId, setViewedCampusId] = useState(null);
  const campus = campuses.find(({ id }) => id === viewedCampusId) ?? localCampus;

  if (!campus) {
    return (
      <Screen title={t('home.tiles.maps')}>
        <MissingMapPoints />
      </Screen>
    );
  }
  return <CampusMap campus={campus} onSelectCampus={setViewedCampusId} />;
}
