import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { SheetRow } from './SheetRow.js';
import { campusesAtom } from '../../../state/directory/selectors.js';
import { saveProfile } from '../../../state/profile/actions.js';
import { profileAtom } from '../../../state/profile/atoms.js';
import { CampusCheckboxList } from '../../ui/profile/CampusCheckboxList.js';

export function ExtraCampusesRow() {
  const { t } = useTranslation();
  const store = useStore();
  const { campusId, extraCampusIds } = useAtomValue(profileAtom);
  const otherCampuses = useAtomValue(campusesAtom).filter(({ id }) => id !== campusId);
  const extraCampuses = otherCampuses.filter(({ id }) => extraCampusIds.includes(id));

  if (otherCampuses.length === 0) {
    return null;
  }
  return (
    <SheetRow
      icon="bell-plus"
      title={t('settings.extraCampuses.title')}
      description={
        extraCampuses.map(({ name }) => name).join(', ') || t('settings.extraCampuses.none')
      }
      message={t('settings.extraCampuses.message')}
      renderContent={() => (
        <CampusCheckboxList
          campuses={otherCampuses}
          value={extraCampusIds}
          onChange={(campusIds) => saveProfile(store, { extraCampusIds: campusIds })}
        />
      )}
    />
  );
}
