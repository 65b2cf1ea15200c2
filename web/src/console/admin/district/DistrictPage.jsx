import { Stack } from '@mui/material';
import { districtSchema } from '@quadlight/common/schemas/directory.js';
import { useQuery } from '@tanstack/react-query';
import * as z from 'zod';

import { ClosedDatesSection } from './ClosedDatesSection.jsx';
import { DutyMailboxSection } from './DutyMailboxSection.jsx';
import { OfficeHoursSection } from './OfficeHoursSection.jsx';
import { TimeZoneField } from './TimeZoneField.jsx';
import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { useSchemaForm } from '../../components/forms/useSchemaForm.js';
import { Columns } from '../../components/layout/Columns.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { PageForm } from '../components/PageForm.jsx';

// useFieldArray needs a list of objects.
const formSchema = districtSchema.extend({
  closedDates: z
    .array(z.object({ date: z.iso.date() }))
    .transform((rows) => [...new Set(rows.map(({ date }) => date))].sort())
    .pipe(districtSchema.shape.closedDates),
});

function getFormValues(district) {
  if (district.name !== null) {
    return { ...district, closedDates: district.closedDates.map((date) => ({ date })) };
  }
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return { ...district, name: '', timeZone, publicEmergencyNumber: '', dutyMailbox: '' };
}

function DistrictForm({ district }) {
  const form = useSchemaForm(formSchema, getFormValues(district));
  const saving = useApiMutation((body) => sendRequest('/staff/district', { method: 'PUT', body }), {
    refreshPaths: ['/staff/district'],
    successMessage: 'Settings saved',
  });

  return (
    <PageForm form={form} onSubmit={saving.mutateAsync}>
      <Columns sx={{ alignItems: 'start' }}>
        <Stack spacing={2}>
          <Section title="District">
            <FormTextField name="name" label="District name" autoComplete="organization" />
            <TimeZoneField />
            <FormTextField
              name="publicEmergencyNumber"
              label="Public emergency number"
              type="tel"
              helperText="For fire, ambulance and anyone off campus. In the US this is 911."
            />
          </Section>
          <DutyMailboxSection savedMailbox={district.dutyMailbox} />
        </Stack>
        <Stack spacing={2}>
          <OfficeHoursSection />
          <ClosedDatesSection />
        </Stack>
      </Columns>
    </PageForm>
  );
}

export function DistrictPage() {
  // The form keeps the values that it starts with, so they must not come from the cache.
  const districtQuery = useQuery({ queryKey: ['/staff/district'], gcTime: 0 });
  return (
    <Page title="District settings">
      <QueryResult query={districtQuery}>
        {(district) => <DistrictForm district={district} />}
      </QueryResult>
    </Page>
  );
}
