import { Tab, Tabs } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { Link, Outlet, useMatch } from 'react-router';

import { NewAlertButton } from './NewAlertButton.jsx';
import { Page } from '../components/layout/Page.jsx';
import { SCHEDULED_ALERTS_QUERY } from '../live/useQueue.js';

export function AlertsLayout() {
  const tabName = useMatch('/alerts/:tabName')?.params.tabName ?? 'sent';
  const scheduledCount = useQuery(SCHEDULED_ALERTS_QUERY).data?.length;

  return (
    <Page title="Alerts" actions={<NewAlertButton />}>
      <Tabs
        value={tabName}
        variant="scrollable"
        aria-label="Alert sections"
        sx={{ borderBottom: 1, borderColor: 'divider' }}>
        <Tab component={Link} to="/alerts" value="sent" label="Sent" />
        <Tab
          component={Link}
          to="/alerts/scheduled"
          value="scheduled"
          label={scheduledCount > 0 ? `Scheduled (${scheduledCount})` : 'Scheduled'}
        />
        <Tab component={Link} to="/alerts/templates" value="templates" label="Templates" />
        <Tab component={Link} to="/alerts/test-phones" value="test-phones" label="Test phones" />
      </Tabs>
      <Outlet />
    </Page>
  );
}
