import { mdiKey } from '@mdi/js';
import { Alert, Typography } from '@mui/material';
import { SECOND_MS } from '@quadlight/common/time.js';
import { useQuery } from '@tanstack/react-query';

import { IntegrationDialog, INTEGRATIONS_PATH, SecretsDialog } from './IntegrationDialogs.jsx';
import { IntegrationRow } from './IntegrationRow.jsx';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Introduction } from '../../components/layout/Introduction.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { RowList } from '../../components/lists/ListRow.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { CopyField } from '../components/CopyField.jsx';

const STATUS_POLL_INTERVAL_MS = 3 * SECOND_MS;

const PUBLIC_FEEDS = [
  { label: 'CAP feed', path: '/feeds/cap.atom' },
  { label: 'Newest CAP message', path: '/feeds/cap/latest.xml' },
  { label: 'RSS feed of active alerts', path: '/feeds/active.rss' },
];

function MissingGeocodesNotice() {
  const { data: campuses = [] } = useQuery({ queryKey: ['/staff/campuses'] });
  const names = campuses.filter(({ geocodes }) => geocodes.length === 0).map(({ name }) => name);
  if (names.length === 0) {
    return null;
  }
  return (
    <Alert severity="info">
      Under Campuses, add the county’s SAME geocode to {names.join(', ')}. Weather services name
      only the counties in a watch, and cancel a warning county by county.
    </Alert>
  );
}

export function IntegrationsPage() {
  const integrationsQuery = useQuery({
    queryKey: [INTEGRATIONS_PATH],
    refetchInterval: STATUS_POLL_INTERVAL_MS,
  });
  const [dialog, openDialog] = useDialog();
  const hasFeed = integrationsQuery.data?.some(({ feedUrl, revokedAt }) => feedUrl && !revokedAt);

  function showSecrets(integration) {
    if (integration.apiKey || integration.webhookSecret) {
      openDialog(SecretsDialog, { integration });
    }
  }

  function openForm(integration) {
    openDialog(IntegrationDialog, { integration, onSaved: showSecrets });
  }

  return (
    <Page
      title="Integrations"
      actions={<AddButton onClick={() => openForm()}>New integration</AddButton>}>
      <Introduction>
        Weather services, public agencies and fire panels reach dispatch through a feed or a key, in
        the Common Alerting Protocol (CAP). Each message becomes a draft: nothing goes out
        unreviewed. Signs and sirens get your alerts through a webhook.
      </Introduction>
      {hasFeed && <MissingGeocodesNotice />}
      <QueryResult
        query={integrationsQuery}
        empty={
          <EmptyState
            icon={mdiKey}
            title="No integrations yet"
            description="Create one for each feed, sign or panel, so that you can revoke them separately."
          />
        }>
        {(integrations) => (
          <RowList label="Integrations">
            {integrations.map((integration) => (
              <IntegrationRow
                // A new `webhookUrl` discards the result of the last test.
                key={`${integration.id} ${integration.webhookUrl}`}
                integration={integration}
                openDialog={openDialog}
                onEdit={() => openForm(integration)}
              />
            ))}
          </RowList>
        )}
      </QueryResult>
      <Section title="Your alerts on other systems">
        <Typography variant="body2" color="textSecondary">
          Signs and websites can also read the district’s alerts from these public feeds, which need
          no key. For one campus, add “?campus=” and its ID.
        </Typography>
        {PUBLIC_FEEDS.map(({ label, path }) => (
          <CopyField key={path} label={label} value={`${window.location.origin}${path}`} />
        ))}
      </Section>
      {dialog}
    </Page>
  );
}
