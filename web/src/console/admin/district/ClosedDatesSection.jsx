import { mdiClose } from '@mdi/js';
import { Box, Stack, Typography } from '@mui/material';
import { useFieldArray } from 'react-hook-form';

import { AddButton } from '../../components/buttons/AddButton.jsx';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { ListError } from '../components/ListError.jsx';

const GRID_STYLE = {
  display: 'grid',
  gap: 1.5,
  gridTemplateColumns: 'repeat(auto-fill, minmax(210px, 1fr))',
  '&:empty': { display: 'none' },
};

export function ClosedDatesSection() {
  const { fields, append, remove } = useFieldArray({ name: 'closedDates' });
  return (
    <Section
      title="Closed dates"
      actions={
        <AddButton variant="outlined" size="small" onClick={() => append({ date: '' })}>
          Add date
        </AddButton>
      }>
      <Typography variant="body2" color="textSecondary">
        Holidays and breaks. Office hours that start on these dates do not apply.
      </Typography>
      <Box sx={GRID_STYLE}>
        {fields.map((field, index) => (
          <Stack key={field.id} direction="row" sx={{ alignItems: 'flex-start' }}>
            <FormTextField
              name={`closedDates.${index}.date`}
              label="Closed on"
              type="date"
              size="small"
              slotProps={{ inputLabel: { shrink: true } }}
            />
            <IconAction
              icon={mdiClose}
              label="Remove"
              subject={`closed date ${index + 1}`}
              onClick={() => remove(index)}
            />
          </Stack>
        ))}
      </Box>
      <ListError name="closedDates" />
    </Section>
  );
}
