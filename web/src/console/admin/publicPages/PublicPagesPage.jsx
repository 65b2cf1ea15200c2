import { Box, Button, MenuItem, Stack, TextField, Typography } from '@mui/material';
import { districtSchema } from '@quadlight/common/schemas/directory.js';
import { useState } from 'react';

import { Poster } from './Poster.jsx';
import { useCampusOptions, useDistrict } from '../../api/directory.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { PrintButton } from '../../components/buttons/PrintButton.jsx';
import { Form, FormError, SubmitButton } from '../../components/forms/Form.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { usePatchRecord } from '../../components/forms/useSaveRecord.js';
import { useSchemaForm } from '../../components/forms/useSchemaForm.js';
import { Columns } from '../../components/layout/Columns.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { CopyField } from '../components/CopyField.jsx';

// Only the poster is printed.
const PRINT_STYLE = { '@media print': { '& :has(> h1)': { display: 'none' } } };

const storeLinksSchema = districtSchema.pick({ appStoreUrl: true, playStoreUrl: true });

function AddressesSection({ publicUrl }) {
  const [campusId, setCampusId] = useState('');
  const options = [{ value: '', label: 'All campuses' }, ...useCampusOptions()];
  const query = campusId && `?campus=${campusId}`;

  return (
    <Section
      title="Addresses"
      actions={
        <Button size="small" href={`/${query}`} target="_blank">
          Open the status page
        </Button>
      }>
      <TextField
        select
        label="Campus"
        value={campusId}
        onChange={(event) => setCampusId(event.target.value)}
        slotProps={{ select: { displayEmpty: true }, inputLabel: { shrink: true } }}>
        {options.map(({ value, label }) => (
          <MenuItem key={value} value={value}>
            {label}
          </MenuItem>
        ))}
      </TextField>
      <CopyField
        label="Status page"
        value={`${publicUrl}/${query}`}
        helperText="For parents and visitors. Link to it from the college's website."
      />
      <CopyField
        label="Display"
        value={`${publicUrl}/display${query}`}
        helperText="For a classroom or lobby screen: a clock that becomes the emergency."
      />
      <CopyField
        label="Privacy policy"
        value={`${publicUrl}/privacy`}
        helperText="Both app stores ask for this address."
      />
    </Section>
  );
}

function StoreLinksSection({ district }) {
  const form = useSchemaForm(storeLinksSchema, district);
  const saveMutation = useApiMutation(usePatchRecord('/staff/district', district), {
    refreshPaths: ['/district'],
    successMessage: 'Store links saved',
  });

  return (
    <Section title="Store links">
      <Typography variant="body2" color="textSecondary">
        Once your app is published, paste its links here. The status page and the poster then offer
        it.
      </Typography>
      <Form form={form} onSubmit={saveMutation.mutateAsync}>
        <FormTextField name="appStoreUrl" label="App Store link" type="url" />
        <FormTextField name="playStoreUrl" label="Google Play link" type="url" />
        <FormError />
        <SubmitButton sx={{ alignSelf: 'flex-end' }}>Save</SubmitButton>
      </Form>
    </Section>
  );
}

export function PublicPagesPage() {
  const districtQuery = useDistrict();
  return (
    <Box sx={PRINT_STYLE}>
      <Page title="Public pages" actions={<PrintButton>Print the poster</PrintButton>}>
        <QueryResult query={districtQuery}>
          {(district) => (
            <Columns sx={{ alignItems: 'start', displayPrint: 'block' }}>
              <Stack spacing={2} sx={{ displayPrint: 'none' }}>
                <AddressesSection publicUrl={district.publicUrl} />
                <StoreLinksSection district={district} />
              </Stack>
              <Poster district={district} />
            </Columns>
          )}
        </QueryResult>
      </Page>
    </Box>
  );
}
