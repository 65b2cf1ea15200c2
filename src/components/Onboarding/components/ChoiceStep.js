import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepHeading } from './StepHeading.js';
import { Button } from '../../ui/Button.js';
import { Screen } from '../../ui/Screen.js';
import { FieldError } from '../../ui/form/FieldError.js';

/** Asks for the form field `name`, with the radio list `Choices`. */
export function ChoiceStep({ name, Choices, form, header, onNext }) {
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
    </Screen>
  );
}
