import { mdiCellphone, mdiCellphoneOff, mdiRadioHandheld } from '@mdi/js';
import { Typography } from '@mui/material';
import { nameSchema } from '@quadlight/common/schemas/fields.js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import { DUTY_DEVICES_PATH } from '../../admin/paging/pagingPaths.js';
import { createId } from '../../api/createId.js';
import { useRecordAction } from '../../api/useRecordAction.js';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { FormChoices } from '../../components/forms/FormChoices.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { HELP_REQUESTS_PATH } from '../helpRequestText.js';

// The `recipient` of an officer without a duty phone. Any other is a duty device's id.
const OTHER_RECIPIENT = 'other';

const formSchema = z.preprocess(
  ({ recipient, label }) =>
    recipient === OTHER_RECIPIENT ? { label } : { dutyDeviceId: recipient },
  z.object({ label: nameSchema.optional(), dutyDeviceId: z.string().optional() })
);

function RecipientChoices({ dutyDevices }) {
  if (dutyDevices.length === 0) {
    return null;
  }
  const deviceChoices = dutyDevices.map(({ id, label, problem }) => [
    id,
    problem
      ? { label: `${label} (can’t be reached)`, icon: mdiCellphoneOff, tone: 'warning' }
      : { label, icon: mdiCellphone },
  ]);
  const choices = {
    ...Object.fromEntries(deviceChoices),
    [OTHER_RECIPIENT]: { label: 'Radio or outside police', icon: mdiRadioHandheld },
  };
  return <FormChoices name="recipient" label="Who is going?" choices={choices} />;
}

function LabelField() {
  return (
    useWatch({ name: 'recipient' }) === OTHER_RECIPIENT && (
      <FormTextField
        name="label"
        label="Officer or unit"
        helperText="Such as “Unit 12” or “City police”. You get a link to pass on."
        autoComplete="off"
      />
    )
  );
}

/** Calls `onLinkCreated(responder)` for a link that no duty phone gets. */
export function SendOfficerDialog({ helpRequest, onLinkCreated, onClose }) {
  const { id, revision, acknowledgedAt } = helpRequest;
  const devicesQuery = useQuery({ queryKey: [DUTY_DEVICES_PATH] });
  const dutyDevices = devicesQuery.data?.filter(({ enrolledAt }) => enrolledAt) ?? [];
  const assignment = useRecordAction({ listPath: HELP_REQUESTS_PATH, id, action: 'responders' });
  const acknowledgement = useRecordAction({
    listPath: HELP_REQUESTS_PATH,
    id,
    action: 'acknowledge',
    hasErrorToast: true,
  });
  // A retry for the same officer repeats its id, and one for another officer must not.
  const [idsByRecipient] = useState(() => new Map());

  async function sendOfficer({ dutyDeviceId, label }) {
    const recipient = dutyDeviceId ?? label;
    idsByRecipient.set(recipient, idsByRecipient.get(recipient) ?? createId());
    const responder = await assignment.mutateAsync({
      id: idsByRecipient.get(recipient),
      label: label ?? dutyDevices.find((device) => device.id === dutyDeviceId)?.label,
      dutyDeviceId,
    });
    if (!acknowledgedAt) {
      acknowledgement.mutate({ revision, shouldStayQueued: true });
    }
    if (!dutyDeviceId) {
      onLinkCreated(responder);
    }
  }

  return (
    <FormDialog
      title="Send an officer"
      submitLabel="Assign"
      maxWidth="xs"
      schema={formSchema}
      defaultValues={{ recipient: OTHER_RECIPIENT, label: '' }}
      onSubmit={sendOfficer}
      onClose={onClose}>
      <QueryResult query={devicesQuery}>
        {() => <RecipientChoices dutyDevices={dutyDevices} />}
      </QueryResult>
      <LabelField />
      <Typography variant="body2" color="textSecondary">
        {!acknowledgedAt && 'This also acknowledges the request. '}
        The member reads that an officer is on the way only once the officer or you say so.
      </Typography>
    </FormDialog>
  );
}
