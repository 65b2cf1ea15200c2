import { deviceSchema } from '@quadlight/common/schemas/devices.js';
import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OnboardingBar } from './components/OnboardingBar.js';
import { PermissionsStep } from './components/PermissionsStep.js';
import { StepHeading } from './components/StepHeading.js';
import { WelcomeStep } from './components/WelcomeStep.js';
import { refreshDirectory } from '../../state/directory/actions.js';
import { DIRECTORY_RESOURCES } from '../../state/directory/atoms.js';
import { campusesAtom } from '../../state/directory/selectors.js';
import { useBackHandler } from '../hooks/useBackHandler.js';
import { Button } from '../ui/Button.js';
import { MissingContent } from '../ui/MissingContent.js';
import { Screen } from '../ui/Screen.js';
import { SectionHeader } from '../ui/SectionHeader.js';
import { FieldError } from '../ui/form/FieldError.js';
import { useSchemaForm } from '../ui/form/useSchemaForm.js';
import { CampusCheckboxList } from '../ui/profile/CampusCheckboxList.js';
import { CampusRadioList } from '../ui/profile/CampusRadioList.js';
import { RoleRadioList } from '../ui/profile/RoleRadioList.js';

const STEPS = [WelcomeStep, CampusStep, RoleStep, PermissionsStep];

/** Asks for the form field `name`, with the radio list `Choices`. */
function ChoiceStep({ name, Choices, form, header, onNext, children }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name });

  function handleChange(value) {
    field.onChange(value);
    form.clearErrors(name);
  }

  async function handleContinue() {
    if (await form.trigger(name)) {
      onNext();
    }
  }

  const footer = (
    <>
      <FieldError message={fieldState.invalid && t(`onboarding.${name}.missing`)} />
      <Button label={t('common.continue')} onPress={handleContinue} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <StepHeading
        title={t(`onboarding.${name}.title`)}
        message={t(`onboarding.${name}.message`)}
      />
      <Choices value={field.value} onChange={handleChange} />
      {children}
    </Screen>
  );
}

function ExtraCampusesField({ control }) {
  const { t } = useTranslation();
  const campusId = useWatch({ control, name: 'campusId' });
  const { field } = useController({ control, name: 'extraCampusIds' });
  const otherCampuses = useAtomValue(campusesAtom).filter(({ id }) => id !== campusId);

  if (!campusId || otherCampuses.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('onboarding.extraCampuses')} />
      <CampusCheckboxList campuses={otherCampuses} value={field.value} onChange={field.onChange} />
    </>
  );
}

function CampusStep(stepProps) {
  const hasCampuses = useAtomValue(campusesAtom).length > 0;

  if (hasCampuses) {
    return (
      <ChoiceStep name="campusId" Choices={CampusRadioList} {...stepProps}>
        <ExtraCampusesField control={stepProps.form.control} />
      </ChoiceStep>
    );
  }
  return (
    <Screen header={stepProps.header}>
      <MissingContent
        statusAtom={DIRECTORY_RESOURCES.campuses.statusAtom}
        syncAction={refreshDirectory}
        textKey="onboarding.missingCampuses"
        icon="town-hall"
      />
    </Screen>
  );
}

function RoleStep(stepProps) {
  return <ChoiceStep name="role" Choices={RoleRadioList} {...stepProps} />;
}

export function OnboardingScreen() {
  const form = useSchemaForm(deviceSchema, { defaultValues: { extraCampusIds: [] } });
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useBackHandler(showPreviousStep, stepIndex > 0);

  return (
    <Step
      form={form}
      header={
        <OnboardingBar stepIndex={stepIndex} stepCount={STEPS.length} onBack={showPreviousStep} />
      }
      onNext={() => setStepIndex(stepIndex + 1)}
    />
  );
}
