import { mdiKey } from '@mdi/js';
import { Alert, Button, FormHelperText, Typography } from '@mui/material';
import { integrationSchema } from '@quadlight/common/schemas/directory.js';
import { useQuery } from '@tanstack/react-query';
import { useController } from 'react-hook-form';

import { sendRequest } from '../../../ui/request.js';
import { useCampusName } from '../../api/directory.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { DeleteDialog } from '../../components/dialogs/DeleteDialog.jsx';
import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { CampusCheckboxes } from '../../components/forms/CampusCheckboxes.jsx';
import { ChoiceGroup } from '../../components/forms/FormChoices.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { StatusChip } from '../../components/status/StatusChip.jsx';
import { useTimeFormat } from '../../components/text/useTimeFormat.js';
import { CopyField } from '../components/CopyField.jsx';
import { SecretDialog } from '../components/SecretDialog.jsx';

function DefaultCampusesField() {
  const { value, onChange } = useController({ name: 'defaultCampusIds' }).field;

  return (
    <ChoiceGroup label="Default campuses">
      <CampusCheckboxes selectedIds={value} onChange={onChange} />
      <FormHelperText sx={{ width: '100%' }}>
        For messages that name no area, such as a fire panel’s.
      </FormHelperText>
    </ChoiceGroup>
  );
}

function NewIntegrationDialog({ onCreated, onClose }) {
  const createMutation = useApiMutation(
    (body) => sendRequest('/staff/integrations', { method: 'POST', body }).then(onCreated),
    { refreshPaths: ['/staff/integrations'] }
  );
  return (
    <FormDialog
      title="New key"
      schema={integrationSchema}
      defaultValues={{ name: '', defaultCampusIds: [] }}
      submitLabel="Create key"
      onSubmit={createMutation.mutateAsync}
      onClose={onClose}>
      <FormTextField
        name="name"
        label="Name of the system"
        helperText="Dispatchers see this on each of its messages."
        autoComplete="off"
        autoFocus
      />
      <DefaultCampusesField />
    </FormDialog>
  );
}

function ApiKeyDialog({ integration: { name, apiKey }, onClose }) {
  return (
    <SecretDialog title={`Key for ${name}`} onClose={onClose}>
      <Alert severity="warning">Copy the key now. It cannot be shown again.</Alert>
      <CopyField label="Key" value={apiKey} />
      <CopyField
        label="Address"
        value={`${window.location.origin}/integrations/cap`}
        helperText="The other system posts CAP 1.1 or 1.2 here as application/cap+xml, with the key as a Bearer token."
      />
    </SecretDialog>
  );
}

function RevokeDialog({ integration: { id, name }, onClose }) {
  return (
    <DeleteDialog
      title={`Revoke the key of ${name}?`}
      confirmLabel="Revoke"
      path={`/staff/integrations/${id}`}
      refreshPaths={['/staff/integrations']}
      successMessage="Key revoked"
      onClose={onClose}>
      Its messages stop reaching dispatch at once. This cannot be undone.
    </DeleteDialog>
  );
}

function IntegrationRow({ integration, openDialog }) {
  const { name, defaultCampusIds, createdAt, revokedAt } = integration;
  const { formatDate } = useTimeFormat();
  const campusText = defaultCampusIds.map(useCampusName()).join(', ') || 'none';

  const revokeButton = (
    <Button
      color="error"
      aria-label={`Revoke: ${name}`}
      onClick={() => openDialog(RevokeDialog, { integration })}>
      Revoke
    </Button>
  );
  return (
    <ListRow
      icon={mdiKey}
      tone={revokedAt ? 'neutral' : 'primary'}
      title={name}
      subtitle={`Created ${formatDate(createdAt)} · Default campuses: ${campusText}`}
      actions={!revokedAt && revokeButton}>
      {revokedAt && <StatusChip label={`Revoked ${formatDate(revokedAt)}`} />}
    </ListRow>
  );
}

export function IntegrationsPage() {
  const integrationsQuery = useQuery({ queryKey: ['/staff/integrations'] });
  const [dialog, openDialog] = useDialog();

  function addIntegration() {
    openDialog(NewIntegrationDialog, {
      onCreated: (integration) => openDialog(ApiKeyDialog, { integration }),
    });
  }

  return (
    <Page title="Integrations" actions={<AddButton onClick={addIntegration}>New key</AddButton>}>
      <Introduction>
        Fire panels, weather services and public agencies can send Common Alerting Protocol (CAP)
        messages with a key. Each becomes a draft for a dispatcher: nothing goes out unreviewed.
      </Introduction>
      <QueryResult
        query={integrationsQuery}
        empty={
          <EmptyState
            icon={mdiKey}
            title="No keys yet"
            description="Create one for each system, so that you can revoke them separately."
          />
        }>
        {(integrations) => (
          <RowList label="Keys">
            {integrations.map((integration) => (
              <IntegrationRow
                key={integration.id}
                integration={integration}
                openDialog={openDialog}
              />
            ))}
          </RowList>
        )}
      </QueryResult>
      <Section title="Your alerts on other systems">
        <Typography variant="body2" color="textSecondary">
          Sirens, signs and websites can read the district’s alerts from this public feed. It needs
          no key.
        </Typography>
        <CopyField label="CAP feed" value={`${window.location.origin}/feeds/cap.atom`} />
      </Section>
      {dialog}
    </Page>
  );
}
