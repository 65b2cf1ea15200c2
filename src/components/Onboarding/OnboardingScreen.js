import { deviceSchema } from '@quadlight/common/schemas/devices.js';
import { useState } from 'react';

import { CampusStep } from './components/CampusStep.js';
import { OnboardingBar } from './components/OnboardingBar.js';
import { PermissionsStep } from './components/PermissionsStep.js';
import { RoleStep } from './components/RoleStep.js';
import { WelcomeStep } from './components/WelcomeStep.js';
import { useBackHandler } from '../hooks/useBackHandler.js';
import { useSchemaForm } from '../ui/form/useSchemaForm.js';

const STEPS = [WelcomeStep, CampusStep, RoleStep, PermissionsStep];

export function OnboardingScreen() {
  const form = useSchemaForm(deviceSchema);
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
