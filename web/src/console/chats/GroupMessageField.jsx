import { MESSAGE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { useFormContext } from 'react-hook-form';

import { PresetMenu } from './thread/PresetMenu.jsx';
import { FormTextField } from '../components/forms/FormTextField.jsx';

export function GroupMessageField({ preset, onPresetSelect }) {
  const { setValue, watch } = useFormContext();

  function selectPreset(nextPreset) {
    setValue('body', nextPreset.body, { shouldDirty: true, shouldValidate: true });
    onPresetSelect(nextPreset);
  }

  return (
    <>
      <PresetMenu language="es" onSelect={selectPreset} />
      <FormTextField
        name="body"
        label="Message"
        helperText={
          watch('body') === preset?.body
            ? 'Each person gets it in their app’s language.'
            : 'Everyone gets it as written.'
        }
        maxLength={MESSAGE_MAX_LENGTH}
        multiline
        minRows={3}
        autoFocus
      />
    </>
  );
}
