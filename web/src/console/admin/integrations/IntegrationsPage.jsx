import { mdiKey } from '@mdi/js';
import { Typography } from '@mui/material';
import { useQuery } from '@tanstack/react-query';

import { ApiKeyDialog } from './ApiKeyDialog.jsx';
import { IntegrationRow } from './IntegrationRow.jsx';
import { NewIntegrationDialog } from './NewIntegrationDialog.jsx';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { CopyField } from '../components/CopyField.jsx';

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
