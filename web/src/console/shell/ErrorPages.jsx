import { mdiAlertCircleOutline, mdiSignDirection } from '@mdi/js';
import { Button } from '@mui/material';
import { Link } from 'react-router';

import { EmptyState } from '../components/EmptyState.jsx';
import { Page } from '../components/Page.jsx';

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
