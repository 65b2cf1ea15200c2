import { mdiClose, mdiEmailFast } from '@mdi/js';
import {
  Alert,
  Autocomplete,
  Box,
  Button,
  createFilterOptions,
  Stack,
  TextField,
  Typography,
} from '@mui/material';
import { districtSchema } from '@quadlight/common/schemas/directory.js';
import { nameSchema } from '@quadlight/common/schemas/fields.js';
import { MINUTE_MS } from '@quadlight/common/time.js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import * as z from 'zod';

import { RetentionSection } from './RetentionSection.jsx';
import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { usePatchRecord } from '../../components/forms/useSaveRecord.js';
import { useSchemaForm } from '../../components/forms/useSchemaForm.js';
import { Icon } from '../../components/icons/Icon.jsx';
import { Columns } from '../../components/layout/Columns.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { ErrorAlert } from '../../components/status/ErrorAlert.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { HoursSection } from '../components/HoursSection.jsx';
import { ListError } from '../components/ListError.jsx';
import { PageForm } from '../components/PageForm.jsx';
import { PhoneField } from '../components/PhoneField.jsx';

const DATE_GRID_STYLE = {
  display: 'grid',
  gap: 1.5,
  gridTemplateColumns: 'repeat(auto-fill, minmax(210px, 1fr))',
  '&:empty': { display: 'none' },
};

// useFieldArray needs objects, so the form holds `closedDates` as `[{date}]`.
const formSchema = districtSchema.extend({
  alarmWords: z
    .string()
    .transform((text) => [...new Set(text.split(/[,;\n]/).map((word) => word.trim()))])
    .transform((words) => words.filter(Boolean))
    .refine(
      (words) => words.every((word) => nameSchema.safeParse(word).success),
      'Put a comma after each word or short phrase.'
    )
    .pipe(districtSchema.shape.alarmWords),
  closedDates: z
    .array(z.object({ date: z.iso.date() }))
    .transform((rows) => [...new Set(rows.map(({ date }) => date))].sort())
    .pipe(districtSchema.shape.closedDates),
});

// Adds the zone's common name, so that a search for "Pacific" finds America/Los_Angeles.
function describeTimeZone(timeZone) {
  const parts = new Intl.DateTimeFormat('en', {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  const commonName = parts.find(({ type }) => type === 'timeZoneName').value;
  return `${timeZone.replaceAll('_', ' ')} (${commonName})`;
}

// The browser's list omits aliases, such as UTC, which the district may already use.
function createLabelsByTimeZone(currentTimeZone) {
  const timeZones = [currentTimeZone, ...Intl.supportedValuesOf('timeZone')];
  return new Map(timeZones.map((timeZone) => [timeZone, describeTimeZone(timeZone)]));
}

function TimeZoneField() {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name: 'timeZone' });
  const [labelsByTimeZone] = useState(() => createLabelsByTimeZone(value));

  return (
    <Autocomplete
      disableClearable
      autoHighlight
      options={[...labelsByTimeZone.keys()]}
      getOptionLabel={(timeZone) => labelsByTimeZone.get(timeZone)}
      filterOptions={createFilterOptions({
        trim: true,
        stringify: (timeZone) => `${timeZone} ${labelsByTimeZone.get(timeZone)}`,
      })}
      value={value}
      onChange={(_, timeZone) => onChange(timeZone)}
      renderInput={(inputProps) => (
        <TextField
          {...inputProps}
          label="Time zone"
          inputRef={ref}
          error={fieldState.invalid}
          helperText={fieldState.error?.message}
        />
      )}
    />
  );
}

function sendTestMail() {
  return sendRequest('/staff/district/test-mail', { method: 'POST', timeoutMs: MINUTE_MS });
}

function DutyMailboxSection({ savedMailbox }) {
  const isSaved = useWatch({ name: 'dutyMailbox' }).trim().toLowerCase() === savedMailbox;
  const testMailMutation = useApiMutation(sendTestMail, { refreshPaths: ['/staff/setup'] });
  const isTested =
    isSaved && testMailMutation.isSuccess && testMailMutation.variables === savedMailbox;
  const mailError = testMailMutation.error?.body?.mailError;

  return (
    <Section title="When nobody answers">
      <FormTextField
        name="dutyMailbox"
        label="Duty mailbox"
        type="email"
        helperText="Gets an email when an alarm waits 30 seconds, or a tip or chat arrives with no console open. Add more people under Paging."
      />
      <Button
        variant="outlined"
        startIcon={<Icon path={mdiEmailFast} />}
        disabled={!isSaved}
        loading={testMailMutation.isPending}
        onClick={() => testMailMutation.mutate(savedMailbox)}
        sx={{ alignSelf: 'flex-start' }}>
        {isSaved ? 'Send a test email' : 'Save to send a test'}
      </Button>
      <ErrorAlert error={testMailMutation.error} />
      {mailError && (
        <Typography variant="body2" color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
          {mailError}
        </Typography>
      )}
      {isTested && (
        <Alert severity="success">
          The mail server accepted it. Check that it arrives at {savedMailbox}, and not as spam.
        </Alert>
      )}
    </Section>
  );
}

function ClosedDatesSection() {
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
      <Box sx={DATE_GRID_STYLE}>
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

function getFormValues(district) {
  const isSetUp = district.name !== null;
  return {
    ...district,
    name: district.name ?? '',
    timeZone: isSetUp ? district.timeZone : Intl.DateTimeFormat().resolvedOptions().timeZone,
    closedDates: district.closedDates.map((date) => ({ date })),
    publicEmergencyNumber: district.publicEmergencyNumber ?? '',
    dutyMailbox: district.dutyMailbox ?? '',
    alarmWords: district.alarmWords.join(', '),
  };
}

function DistrictForm({ district }) {
  const form = useSchemaForm(formSchema, getFormValues(district));
  const saveMutation = useApiMutation(usePatchRecord('/staff/district', district), {
    refreshPaths: ['/staff/district'],
    successMessage: 'Settings saved',
  });

  return (
    <PageForm
      form={form}
      onSubmit={(values) => saveMutation.mutateAsync(values).then(getFormValues)}>
      <Columns sx={{ alignItems: 'start' }}>
        <Stack spacing={2}>
          <Section title="District">
            <FormTextField name="name" label="District name" autoComplete="organization" />
            <TimeZoneField />
            <PhoneField
              name="publicEmergencyNumber"
              label="Public emergency number"
              helperText="For fire, ambulance and anyone off campus. In the US this is 911."
            />
          </Section>
          <DutyMailboxSection savedMailbox={district.dutyMailbox} />
          <RetentionSection district={district} />
        </Stack>
        <Stack spacing={2}>
          <HoursSection name="officeHours" title="Chat office hours">
            Outside these hours, chat offers the non-emergency number. Help requests arrive at any
            hour.
          </HoursSection>
          <ClosedDatesSection />
          <Section title="Alarm words">
            <FormTextField
              name="alarmWords"
              label="Words and phrases"
              helperText="A tip or chat with one of these sounds the alarm and pages. Separate them with commas. Capitals, accents and regular plurals do not matter."
              multiline
              minRows={3}
            />
          </Section>
        </Stack>
      </Columns>
    </PageForm>
  );
}

export function DistrictPage() {
  // DistrictForm reads `district` only at mount, so `gcTime: 0` keeps a stale cached copy from
  // filling it.
  const districtQuery = useQuery({ queryKey: ['/staff/district'], gcTime: 0 });
  return (
    <Page title="District settings">
      <QueryResult query={districtQuery}>
        {(district) => <DistrictForm district={district} />}
      </QueryResult>
    </Page>
  );
}
