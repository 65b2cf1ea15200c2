import { Checkbox } from '@mui/material';
import { stepSchema } from '@quadlight/common/schemas/escalation.js';
import { useController } from 'react-hook-form';
import * as z from 'zod';

import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { ChoiceGroup, ChoicePill } from '../../components/forms/FormChoices.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { mailingListsSchema } from '../campuses/mailingLists.js';

const formSchema = z
  .looseObject({
    delayS: z
      .string()
      .refine((text) => /^\s*\d+\s*$/.test(text), 'Enter whole seconds, such as 60.')
      .transform(Number),
    addresses: mailingListsSchema,
  })
  .pipe(stepSchema);

function DutyPhoneCheckboxes({ dutyDevices }) {
  const { value: selectedIds, onChange } = useController({ name: 'dutyDeviceIds' }).field;

  function toggleDevice(deviceId, isChecked) {
    onChange(isChecked ? [...selectedIds, deviceId] : selectedIds.filter((id) => id !== deviceId));
  }

  return (
    <ChoiceGroup label="Duty phones">
      {dutyDevices.map(({ id, label }) => (
        <ChoicePill
          key={id}
          label={label}
          checked={selectedIds.includes(id)}
          onChange={(event, isChecked) => toggleDevice(id, isChecked)}
          control={<Checkbox />}
        />
      ))}
    </ChoiceGroup>
  );
}

export function StepDialog({ step, dutyDevices, ...dialogProps }) {
  const values = { ...step, delayS: String(step.delayS), addresses: step.addresses.join('\n') };
  return (
    <FormDialog {...dialogProps} schema={formSchema} defaultValues={values}>
      <FormTextField
        name="delayS"
        label="Seconds after the alarm"
        helperText="Enter 0 to page at once."
        slotProps={{ htmlInput: { inputMode: 'numeric' } }}
        autoFocus
      />
      {dutyDevices.length > 0 && <DutyPhoneCheckboxes dutyDevices={dutyDevices} />}
      <FormTextField
        name="addresses"
        label="Email addresses"
        helperText="One on each line. A pager’s or text gateway’s address works too."
        multiline
        minRows={2}
      />
    </FormDialog>
  );
}
