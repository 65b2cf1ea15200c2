import { Button, Typography } from '@mui/material';
import { NOTE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { exerciseDetailsSchema } from '@quadlight/common/schemas/records.js';
import { useQuery } from '@tanstack/react-query';
import * as z from 'zod';

import { useDistrict } from '../../api/directory.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { FormChoices } from '../../components/forms/FormChoices.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { formatTimeInput, parseTimeInput } from '../../components/forms/timeInput.js';
import { usePatchRecord } from '../../components/forms/useSaveRecord.js';
import { Section } from '../../components/layout/Section.jsx';
import { FactList } from '../../components/lists/FactList.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { UserText } from '../../components/text/UserText.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';

const NOT_RECORDED = 'Not recorded';
const ANNOUNCEMENT_CHOICES = { true: { label: 'Announced' }, false: { label: 'Unannounced' } };
const TEXT_PROPS = { maxLength: NOTE_MAX_LENGTH, multiline: true, minRows: 2 };
const TIME_PROPS = { type: 'datetime-local', slotProps: { inputLabel: { shrink: true } } };

const exerciseFormSchema = exerciseDetailsSchema.extend({ isAnnounced: z.stringbool().nullable() });

function DetailsDialog({ path, details, ...dialogProps }) {
  const mutation = useApiMutation(usePatchRecord(path, details), {
    refreshPaths: [path],
    successMessage: 'Clery record saved',
  });
  return <FormDialog title="Clery record" onSubmit={mutation.mutateAsync} {...dialogProps} />;
}

function ExerciseDialog(props) {
  const { description, isAnnounced, evaluation } = props.details;
  return (
    <DetailsDialog
      {...props}
      schema={exerciseFormSchema}
      defaultValues={{ description, isAnnounced: isAnnounced?.toString() ?? null, evaluation }}>
      <FormTextField
        name="description"
        label="Description"
        helperText="What was practiced, and who took part."
        autoFocus
        {...TEXT_PROPS}
      />
      <FormChoices name="isAnnounced" label="Notice" choices={ANNOUNCEMENT_CHOICES} />
      <FormTextField
        name="evaluation"
        label="Evaluation"
        helperText="What worked, and what will change."
        {...TEXT_PROPS}
      />
    </DetailsDialog>
  );
}

function ThreatDialog({ timeZone, ...props }) {
  const timeSchema = z.string().transform((text) => (text ? parseTimeInput(text, timeZone) : null));
  const formatTime = (time) => (time ? formatTimeInput(time, timeZone) : '');
  const { reportedAt, confirmedAt } = props.details;
  return (
    <DetailsDialog
      {...props}
      maxWidth="xs"
      schema={z.object({ reportedAt: timeSchema, confirmedAt: timeSchema })}
      defaultValues={{ reportedAt: formatTime(reportedAt), confirmedAt: formatTime(confirmedAt) }}>
      <Typography sx={{ mb: 1 }}>Enter the times in the district’s time zone.</Typography>
      <FormTextField name="reportedAt" label="Threat reported" {...TIME_PROPS} />
      <FormTextField name="confirmedAt" label="Threat confirmed" {...TIME_PROPS} />
    </DetailsDialog>
  );
}

function ExerciseDetails({ details: { description, isAnnounced, evaluation } }) {
  const texts = {
    Description: description,
    Notice: ANNOUNCEMENT_CHOICES[isAnnounced]?.label,
    Evaluation: evaluation,
  };
  return Object.entries(texts).map(([label, text]) => (
    <div key={label}>
      <Typography variant="body2" color="textSecondary">
        {label}
      </Typography>
      <UserText>{text || NOT_RECORDED}</UserText>
    </div>
  ));
}

function ThreatDetails({ details: { reportedAt, confirmedAt } }) {
  const { formatDateTime } = useTimeFormat();
  return (
    <FactList
      facts={{
        'Threat reported': reportedAt ? formatDateTime(reportedAt) : NOT_RECORDED,
        'Threat confirmed': confirmedAt ? formatDateTime(confirmedAt) : NOT_RECORDED,
      }}
    />
  );
}

/** What the Clery Act asks about the original `alert`, which staff add after sending it. */
export function ClerySection({ alert }) {
  const [dialog, openDialog] = useDialog();
  const path = `/staff/alerts/${alert.id}/clery-details`;
  const query = useQuery({ queryKey: [path] });
  const timeZone = useDistrict().data?.timeZone;
  const [Details, Dialog] =
    alert.mode === 'live' ? [ThreatDetails, ThreatDialog] : [ExerciseDetails, ExerciseDialog];

  return (
    <Section
      title="Clery record"
      actions={
        <Button
          variant="outlined"
          disabled={!query.data || !timeZone}
          onClick={() => openDialog(Dialog, { path, details: query.data, timeZone })}>
          Edit record
        </Button>
      }>
      <QueryResult query={query}>{(details) => <Details details={details} />}</QueryResult>
      {dialog}
    </Section>
  );
}
