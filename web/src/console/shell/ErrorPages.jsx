import { mdiAlertCircleOutline, mdiSignDirection } from '@mdi/js';
import { Button } from '@mui/material';
import { Link } from 'react-router';

import { Page } from '../components/layout/Page.jsx';
import { EmptyState } from '../components/status/EmptyState.jsx';

export function NotFoundPage() {
  return (
    <Page title="Page not found">
      <EmptyState
        icon={mdiSignDirection}
        title="There is nothing at this address"
        description="The link may be out of date, or the page may be for administrators only."
        action={
          <Button variant="contained" component={Link} to="/">
            Go to the Dashboard
          </Button>
        }
      />
    </Page>
  );
}

export function RenderErrorPage() {
  return (
    <EmptyState
      icon={mdiAlertCircleOutline}
      title="This page could not be shown"
      description="Reload to continue. Your drafts are kept."
      action={
        <Button variant="contained" onClick={() => window.location.reload()}>
          Reload
        </Button>
      }
    />
  );
}
