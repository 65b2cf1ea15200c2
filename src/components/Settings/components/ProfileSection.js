import { LANGUAGES } from '@quadlight/common/enums.js';
import { useAtomValue, useStore } from 'jotai';
import { useTranslation } from 'react-i18next';

import { ExtraCampusesRow } from './ExtraCampusesRow.js';
import { SettingsSection } from './SettingsSection.js';
import { ChoiceRow } from './SheetRow.js';
import { campusAtom } from '../../../state/directory/selectors.js';
import { saveLanguageOverride, saveProfile } from '../../../state/profile/actions.js';
import { languageOverrideAtom, profileAtom } from '../../../state/profile/atoms.js';
import { RadioList } from '../../ui/RadioList.js';
import { CampusRadioList } from '../../ui/profile/CampusRadioList.js';
import { RoleRadioList } from '../../ui/profile/RoleRadioList.js';

function getLanguageName(language, t) {
  return t(`settings.language.names.${language ?? 'system'}`);
}

function LanguageRadioList(radioListProps) {
  const { t } = useTranslation();
  const options = [null, ...LANGUAGES].map((language) => ({
    value: language,
    title: getLanguageName(language, t),
  }));
  return <RadioList label={t('settings.language.title')} options={options} {...radioListProps} />;
}

function LanguageRow() {
  const { t } = useTranslation();
  const store = useStore();
  const languageOverride = useAtomValue(languageOverrideAtom);
  return (
    <ChoiceRow
      icon="translate"
      title={t('settings.language.title')}
      description={getLanguageName(languageOverride, t)}
      message={t('settings.language.message')}
      Options={LanguageRadioList}
      value={languageOverride}
      onChange={(language) => saveLanguageOverride(store, language)}
    />
  );
}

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
