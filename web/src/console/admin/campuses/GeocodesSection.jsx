import { mdiClose } from '@mdi/js';
import { Stack, Typography } from '@mui/material';
import { useFieldArray } from 'react-hook-form';

import { AddButton } from '../../components/buttons/AddButton.jsx';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { ListError } from '../components/ListError.jsx';

export function GeocodesSection() {
  const { fields, append, remove } = useFieldArray({ name: 'geocodes' });

  function addGeocode() {
    append({ valueName: 'SAME', value: '' }, { focusName: `geocodes.${fields.length}.value` });
  }

  return (
    <Section
      title="Geocodes"
      actions={
        <AddButton variant="outlined" size="small" onClick={addGeocode}>
          Add geocode
        </AddButton>
      }>
      <Typography variant="body2" color="textSecondary">
        Weather and public agencies often name an area by a code instead of a shape. Add the codes
        that cover this campus, so that their messages reach dispatch: for example SAME 006067 for a
        county, or UGC CAZ017 for a forecast zone.
      </Typography>
      {fields.map((field, index) => (
        <Stack
          key={field.id}
          role="group"
          aria-label={`Geocode ${index + 1}`}
          direction="row"
          spacing={1}
          sx={{ alignItems: 'flex-start', maxWidth: 480 }}>
          <FormTextField name={`geocodes.${index}.valueName`} label="System" size="small" />
          <FormTextField name={`geocodes.${index}.value`} label="Code" size="small" />
          <IconAction
            icon={mdiClose}
            label="Remove"
            subject={`geocode ${index + 1}`}
            onClick={() => remove(index)}
          />
        </Stack>
      ))}
      <ListError name="geocodes" />
    </Section>
  );
}
