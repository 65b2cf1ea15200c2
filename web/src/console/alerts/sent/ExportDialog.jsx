import { Stack, Typography } from '@mui/material';
import * as z from 'zod';

import { RequestError } from '../../../ui/request.js';
import { useCampusOptions } from '../../api/directory.js';
import { createUrl } from '../../api/queryClient.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { EMPTY_OPTION_SLOT_PROPS } from '../../components/forms/selectOptions.js';

const DATE_PROPS = { type: 'date', slotProps: { inputLabel: { shrink: true } } };

const filtersSchema = z
  .object({ campus: z.string(), from: z.string(), to: z.string() })
  .refine(({ from, to }) => !to || from <= to, {
    path: ['to'],
    message: 'Choose a day on or after the first day.',
  });

// A plain link would save an error response as the file.
async function downloadCsv(filters) {
  const response = await fetch(createUrl(['/staff/alerts/export.csv', filters]));
  if (!response.ok) {
    throw new RequestError(response.status, await response.json());
  }
  const href = URL.createObjectURL(await response.blob());
  const download = `${['alerts', ...Object.values(filters)].filter(Boolean).join('_')}.csv`;
  Object.assign(document.createElement('a'), { href, download }).click();
  URL.revokeObjectURL(href);
}

export function ExportDialog({ onClose }) {
  const campusOptions = useCampusOptions();

  return (
    <FormDialog
      title="Export alerts"
      submitLabel="Download CSV"
      schema={filtersSchema}
      defaultValues={{ campus: '', from: '', to: '' }}
      onSubmit={downloadCsv}
      onClose={onClose}>
      <Typography sx={{ mb: 1 }}>
        The file has each alert’s text, Clery category, author, times and delivery counts. Leave the
        days empty to export everything.
      </Typography>
      <FormTextField
        name="campus"
        label="Campus"
        options={[{ value: '', label: 'All campuses' }, ...campusOptions]}
        slotProps={EMPTY_OPTION_SLOT_PROPS}
      />
      <Stack direction={{ xs: 'column', sm: 'row' }} spacing={2}>
        <FormTextField name="from" label="First day" {...DATE_PROPS} />
        <FormTextField name="to" label="Last day" {...DATE_PROPS} />
      </Stack>
    </FormDialog>
  );
}
