import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { visitedCampusAtom } from '../../../state/position/selectors.js';
import { saveProfile } from '../../../state/profile/actions.js';
import { usePositionWatch } from '../../hooks/usePositionWatch.js';
import { Notice } from '../../ui/Notice.js';

export function CampusSwitchOffer() {
  const { t } = useTranslation();
  const store = useStore();
  const campus = useAtomValue(visitedCampusAtom);
  const [declinedCampusId, setDeclinedCampusId] = useState(null);
  usePositionWatch();

  if (!campus || campus.id === declinedCampusId) {
    return null;
  }
  return (
    <Notice
      icon="map-marker-radius"
      title={t('home.switchOffer.title', { campusName: campus.name })}
      message={t('home.switchOffer.message')}
      actions={[
        {
          label: t('home.switchOffer.accept'),
          onPress: () => saveProfile(store, { campusId: campus.id }),
        },
        { label: t('common.notNow'), onPress: () => setDeclinedCampusId(campus.id) },
      ]}
    />
  );
}
