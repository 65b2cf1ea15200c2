import { Tab, Tabs } from '@mui/material';
import { Link, Outlet, useMatch } from 'react-router';

import { NewAlertButton } from './NewAlertButton.jsx';
import { Page } from '../components/layout/Page.jsx';

export function AlertsLayout() {
  const tabName = useMatch('/alerts/:tabName')?.params.tabName ?? 'sent';

  return (
    <Page title="Alerts" actions={<NewAlertButton />}>
      <Tabs
        value={tabName}
        aria-label="Alert sections"
        sx={{ borderBottom: 1, borderColor: 'divider' }}>
        <Tab component={Link} to="/alerts" value="sent" label="Sent" />
        <Tab component={Link} to="/alerts/templates" value="templates" label="Templates" />
        <Tab component={Link} to="/alerts/test-phones" value="test-phones" label="Test phones" />
      </Tabs>
      <Outlet />
    </Page>
  );
}
