import { mdiPencil } from '@mdi/js';
import { Alert, Stack, Typography } from '@mui/material';
import { formatMonthCount } from '@quadlight/common/privacyPolicy.js';
import { retentionSchema } from '@quadlight/common/schemas/directory.js';
import { formatCount } from '@quadlight/common/text.js';
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { FormDialogFrame } from '../../components/dialogs/FormDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { usePatchRecord } from '../../components/forms/useSaveRecord.js';
import { useSchemaForm } from '../../components/forms/useSchemaForm.js';
import { Section } from '../../components/layout/Section.jsx';
import { FactList } from '../../components/lists/FactList.jsx';

const PERIODS = [
  {
    name: 'tipRetentionMonths',
    label: 'Tips',
    start: 'closing',
    noun: 'tip',
    countName: 'tipCount',
  },
  {
    name: 'chatRetentionMonths',
    label: 'Chat messages',
    start: 'sending',
    noun: 'chat message',
    countName: 'chatMessageCount',
  },
  {
    name: 'helpRequestRetentionMonths',
    label: 'Help requests',
    start: 'closing',
    noun: 'help request',
    countName: 'helpRequestCount',
  },
];

const MONTH_COUNTS = [1, 3, 6, 12, 24, 36, 48, 60, 72, 84, 96, 108, 120];

/** The API accepts any number of months, so `storedMonthCount` may be outside MONTH_COUNTS. */
function listPeriodOptions(storedMonthCount) {
  return [...new Set([...MONTH_COUNTS, storedMonthCount])]
    .sort((first, second) => first - second)
    .map((monthCount) => ({ value: monthCount, label: formatMonthCount(monthCount) }));
}

function DeletionWarning({ period, settings }) {
  const path = '/staff/district/retention-preview';
  const { data: counts } = useQuery({
    queryKey: [path, settings],
    queryFn: () => sendRequest(path, { method: 'POST', body: settings }),
  });
  return (
    <Alert severity="warning">
      Within five minutes, this deletes every older {period.noun} that is not on hold, for good.
      {counts && ` Today that is ${formatCount(counts[period.countName], period.noun)}.`}
    </Alert>
  );
}

function PeriodDialog({ period, district, onClose }) {
  const { name, label, start } = period;
  const form = useSchemaForm(retentionSchema, retentionSchema.parse(district));
  const settings = useWatch({ control: form.control });
  const isShortened = settings[name] < district[name];
  const mutation = useApiMutation(usePatchRecord('/staff/district', district), {
    refreshPaths: ['/staff/district'],
    successMessage: 'Retention period saved',
  });

  return (
    <FormDialogFrame
      form={form}
      title={`How long to keep ${label.toLowerCase()}`}
      maxWidth="xs"
      {...(isShortened && { submitLabel: 'Shorten and delete', submitColor: 'error' })}
      onSubmit={(values) => mutation.mutateAsync(values).then(onClose)}
      onClose={onClose}>
      <FormTextField
        name={name}
        label={`Time after ${start}`}
        options={listPeriodOptions(district[name])}
      />
      {isShortened && <DeletionWarning period={period} settings={settings} />}
    </FormDialogFrame>
  );
}

/** Each period is saved in its own dialog, because shortening one deletes records. */
export function RetentionSection({ district }) {
  const [dialog, openDialog] = useDialog();
  return (
    <Section title="How long records are kept">
      <Typography variant="body2" color="textSecondary">
        The Clery Act asks you to keep supporting records for seven years. A record on hold is kept
        longer. The app’s privacy policy shows these periods.
      </Typography>
      {PERIODS.map((period) => (
        <Stack key={period.name} direction="row" sx={{ justifyContent: 'space-between' }}>
          <FactList
            facts={{
              [period.label]: `${formatMonthCount(district[period.name])} after ${period.start}`,
            }}
          />
          <IconAction
            icon={mdiPencil}
            label="Change"
            subject={period.label}
            onClick={() => openDialog(PeriodDialog, { period, district })}
          />
        </Stack>
      ))}
      {dialog}
    </Section>
  );
}
