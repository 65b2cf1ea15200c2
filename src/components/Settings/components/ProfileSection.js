import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { ExtraCampusesRow } from './ExtraCampusesRow.js';
import { LanguageRow } from './LanguageRow.js';
import { SettingsSection } from './SettingsSection.js';
import { ChoiceRow } from './SheetRow.js';
import { campusAtom } from '../../../state/directory/selectors.js';
import { saveProfile } from '../../../state/profile/actions.js';
import { profileAtom } from '../../../state/profile/atoms.js';
import { CampusRadioList } from '../../ui/profile/CampusRadioList.js';
import { RoleRadioList } from '../../ui/profile/RoleRadioList.js';

export function ProfileSection() {
  const { t } = useTranslation();
  const store = useStore();
  const profile = useAtomValue(profileAtom);
  const campus = useAtomValue(campusAtom);

  return (
    <SettingsSection>
      <ChoiceRow
        icon="town-hall"
        title={t('profile.campus')}
        description={campus?.name ?? t('home.chooseCampus')}
        message={t('home.campusPickerMessage')}
        Options={CampusRadioList}
        value={profile.campusId}
        onChange={(campusId) => saveProfile(store, { campusId })}
      />
      <ExtraCampusesRow />
      <ChoiceRow
        icon="badge-account"
        title={t('profile.role')}
        description={t(`profile.roles.${profile.role}`)}
        message={t('onboarding.role.message')}
        Options={RoleRadioList}
        value={profile.role}
        onChange={(role) => saveProfile(store, { role })}
      />
      <LanguageRow />
    </SettingsSection>
  );
}
