import { useAtomValue } from 'jotai';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepHeading } from './StepHeading.js';
import { refreshDirectory } from '../../../state/actions/directory.js';
import { DIRECTORY_RESOURCES } from '../../../state/atoms/directory.js';
import { campusesAtom } from '../../../state/selectors/directory.js';
import { Button } from '../../ui/Button.js';
import { MissingContent } from '../../ui/MissingContent.js';
import { Screen } from '../../ui/Screen.js';
import { SectionHeader } from '../../ui/SectionHeader.js';
import { FieldError } from '../../ui/form/FieldError.js';
import { CampusRadioList } from '../../ui/profile/CampusRadioList.js';
import { RoleRadioList } from '../../ui/profile/RoleRadioList.js';

export function ProfileStep({ form: { control, handleSubmit }, header, onNext }) {
  const { t } = useTranslation();
  const hasCampuses = useAtomValue(campusesAtom).length > 0;
  const campus = useController({ control, name: 'campusId' });
  const role = useController({ control, name: 'role' });
  const missingName = [campus, role].find(({ fieldState }) => fieldState.invalid)?.field.name;

  if (!hasCampuses) {
    return (
      <Screen header={header}>
        <MissingContent
          statusAtom={DIRECTORY_RESOURCES.campuses.statusAtom}
          syncAction={refreshDirectory}
          textKey="onboarding.missingCampuses"
          icon="town-hall"
        />
      </Screen>
    );
  }
  // The error is beside the button, because the list that it names may be scrolled out of view.
  const footer = (
    <>
      <FieldError message={missingName && t(`onboarding.missing.${missingName}`)} />
      <Button label={t('common.continue')} onPress={() => handleSubmit(onNext)()} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <StepHeading title={t('onboarding.profileTitle')} message={t('onboarding.profileMessage')} />
      <SectionHeader title={t('profile.campus')} />
      <CampusRadioList value={campus.field.value} onChange={campus.field.onChange} />
      <SectionHeader title={t('profile.role')} />
      <RoleRadioList value={role.field.value} onChange={role.field.onChange} />
    </Screen>
  );
}
