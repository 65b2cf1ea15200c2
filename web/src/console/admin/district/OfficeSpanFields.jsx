import { mdiClose } from '@mdi/js';
import { Stack } from '@mui/material';
import { useWatch } from 'react-hook-form';

import { IconAction } from '../../components/buttons/IconAction.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';

const TIME_FIELD_PROPS = {
  type: 'time',
  size: 'small',
  slotProps: { inputLabel: { shrink: true } },
  sx: { flex: '1 1 132px' },
};

function describeClosing({ opensAt, closesAt }) {
  if (!closesAt || closesAt > opensAt) {
    return null;
  }
  return closesAt === opensAt ? 'Open 24 hours' : 'The next day';
}

export function OfficeSpanFields({ name, dayName, onRemove }) {
  const [opensAt, closesAt] = useWatch({ name: [`${name}.opensAt`, `${name}.closesAt`] });
  return (
    <Stack direction="row" sx={{ alignItems: 'flex-start', pt: 1.5, pb: 0.75 }}>
      <Stack direction="row" sx={{ flex: 1, flexWrap: 'wrap', columnGap: 1, rowGap: 1.5 }}>
        <FormTextField name={`${name}.opensAt`} label="Opens" {...TIME_FIELD_PROPS} />
        <FormTextField
          name={`${name}.closesAt`}
          label="Closes"
          helperText={describeClosing({ opensAt, closesAt })}
          {...TIME_FIELD_PROPS}
        />
      </Stack>
      <IconAction
        icon={mdiClose}
        label="Remove hours"
        subject={dayName}
        edge="end"
        onClick={onRemove}
      />
    </Stack>
  );
}
