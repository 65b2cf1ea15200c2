import { Alert, Checkbox, FormControlLabel, FormHelperText } from '@mui/material';
import { integrationSchema } from '@quadlight/common/schemas/integrations.js';
import { useController, useWatch } from 'react-hook-form';

import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { DeleteDialog } from '../../components/dialogs/DeleteDialog.jsx';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { CampusCheckboxes } from '../../components/forms/CampusCheckboxes.jsx';
import { ChoiceGroup } from '../../components/forms/FormChoices.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { usePatchRecord } from '../../components/forms/useSaveRecord.js';
import { CopyField } from '../components/CopyField.jsx';
import { SecretDialog } from '../components/SecretDialog.jsx';

export const INTEGRATIONS_PATH = '/staff/integrations';

const NEW_INTEGRATION_VALUES = {
  name: '',
  defaultCampusIds: [],
  feedUrl: '',
  webhookUrl: '',
  includesDrills: false,
};

function CampusesField() {
  const { value, onChange } = useController({ name: 'defaultCampusIds' }).field;

  return (
    <ChoiceGroup label="Default campuses">
      <CampusCheckboxes selectedIds={value} onChange={onChange} />
      <FormHelperText sx={{ width: '100%' }}>
        For messages that name no area, such as a fire panel’s. A webhook gets the alerts of these
        campuses, or of every campus if you choose none.
      </FormHelperText>
    </ChoiceGroup>
  );
}

function DrillsField() {
  const { value, onChange } = useController({ name: 'includesDrills' }).field;
  const webhookUrl = useWatch({ name: 'webhookUrl' });

  return webhookUrl ? (
    <FormControlLabel
      label="Send drills to this webhook too"
      control={<Checkbox checked={value} onChange={(event) => onChange(event.target.checked)} />}
    />
  ) : null;
}

/** Edits `integration`, or creates one, and calls `onSaved(savedIntegration)`. */
export function IntegrationDialog({ integration, onSaved, onClose }) {
  const patchIntegration = usePatchRecord(`${INTEGRATIONS_PATH}/${integration?.id}`, integration);
  const postIntegration = (body) => sendRequest(INTEGRATIONS_PATH, { method: 'POST', body });
  const mutation = useApiMutation(integration ? patchIntegration : postIntegration, {
    refreshPaths: [INTEGRATIONS_PATH, '/staff/status'],
    successMessage: integration && 'Integration saved',
  });

  return (
    <FormDialog
      title={integration ? 'Edit integration' : 'New integration'}
      schema={integrationSchema}
      defaultValues={integration ?? NEW_INTEGRATION_VALUES}
      submitLabel={integration ? 'Save' : 'Create'}
      onSubmit={(values) => mutation.mutateAsync(values).then(onSaved)}
      onClose={onClose}>
      <FormTextField
        name="name"
        label="Name of the system"
        helperText="Dispatchers see this on each of its messages."
        autoComplete="off"
        autoFocus
      />
      <CampusesField />
      <FormTextField
        name="feedUrl"
        type="url"
        label="Feed address (optional)"
        helperText="To receive warnings: a weather service’s or agency’s Atom, RSS or CAP feed. It is checked every 30 seconds."
        autoComplete="off"
      />
      <FormTextField
        name="webhookUrl"
        type="url"
        label="Webhook address (optional)"
        helperText="To reach signs and sirens: each alert is posted here as CAP. Test alerts never are."
        autoComplete="off"
      />
      <DrillsField />
    </FormDialog>
  );
}

export function SecretsDialog({ integration: { name, apiKey, webhookSecret }, onClose }) {
  return (
    <SecretDialog title={`${apiKey ? 'Key' : 'Signing secret'} for ${name}`} onClose={onClose}>
      <Alert severity="warning">
        Copy what the other system needs now. It cannot be shown again.
      </Alert>
      {webhookSecret && (
        <CopyField
          label="Signing secret"
          value={webhookSecret}
          helperText="The webhook can check each alert with this: the X-Quadlight-Signature header holds the body’s HMAC-SHA256."
        />
      )}
      {apiKey && (
        <>
          <CopyField
            label="Key"
            value={apiKey}
            helperText="Only a system that posts its messages to you needs this. A feed does not."
          />
          <CopyField
            label="Address"
            value={`${window.location.origin}/integrations/cap`}
            helperText="It posts CAP 1.1 or 1.2 here as application/cap+xml, with the key as a Bearer token."
          />
        </>
      )}
    </SecretDialog>
  );
}

export function RevokeDialog({ integration: { id, name, webhookUrl }, onClose }) {
  return (
    <DeleteDialog
      title={`Revoke ${name}?`}
      confirmLabel="Revoke"
      path={`${INTEGRATIONS_PATH}/${id}`}
      refreshPaths={[INTEGRATIONS_PATH, '/staff/status']}
      successMessage="Integration revoked"
      onClose={onClose}>
      Its messages stop reaching dispatch at once.{' '}
      {webhookUrl && 'It gets no more alerts, not even the all-clear of one that it shows now. '}
      This cannot be undone.
    </DeleteDialog>
  );
}
