import {
  mdiBullhorn,
  mdiClipboardTextClock,
  mdiForum,
  mdiMessageAlert,
  mdiMonitorDashboard,
  mdiWalk,
} from '@mdi/js';
import { Box, Divider, List, Stack } from '@mui/material';

import { AccountSummary } from './AccountSummary.jsx';
import { NavigationLink } from './NavigationLink.jsx';
import { ADMIN_PAGES } from '../admin/pages.js';
import { NotificationPermission } from '../alarm/NotificationPermission.jsx';
import { Brand } from '../components/layout/Brand.jsx';
import { useQueue } from '../live/useQueue.js';
import { useStaffUser } from '../session/SessionGate.jsx';

const DISPATCHER_LINKS = [
  { path: '', label: 'Dashboard', icon: mdiMonitorDashboard, countName: 'total' },
  { path: 'alerts', label: 'Alerts', icon: mdiBullhorn },
  { path: 'tips', label: 'Tips', icon: mdiMessageAlert, countName: 'tips' },
  { path: 'chats', label: 'Chats', icon: mdiForum, countName: 'chats' },
  { path: 'walks', label: 'Walks', icon: mdiWalk, countName: 'walks' },
  { path: 'help-requests', label: 'Past requests', icon: mdiClipboardTextClock },
];

const SIDEBAR_STYLE = {
  width: 230,
  height: '100%',
  p: 1.5,
  overflowY: 'auto',
  bgcolor: 'primary.fill',
  color: 'common.white',
  '& .Mui-focusVisible': { outlineColor: (theme) => theme.vars.palette.secondary.main },
};

export function Sidebar({ onNavigate }) {
  const { counts } = useQueue();
  const isAdmin = useStaffUser().role === 'admin';

  return (
    <Stack spacing={1} sx={SIDEBAR_STYLE}>
      <Box sx={{ px: 0.5, py: 0.25 }}>
        <Brand />
      </Box>
      <Box component="nav" aria-label="Console" sx={{ flexGrow: 1 }}>
        <List>
          {DISPATCHER_LINKS.map(({ countName, ...link }) => (
            <NavigationLink
              key={link.path}
              {...link}
              count={counts[countName]}
              onClick={onNavigate}
            />
          ))}
        </List>
        {isAdmin && (
          <>
            <Divider sx={{ mx: 1.75, borderColor: 'rgb(255 255 255 / 16%)' }} />
            <List aria-label="Administration">
              {ADMIN_PAGES.map((page) => (
                <NavigationLink key={page.path} {...page} onClick={onNavigate} />
              ))}
            </List>
          </>
        )}
      </Box>
      <NotificationPermission />
      <AccountSummary />
    </Stack>
  );
}
