import {
  mdiAlertOctagon,
  mdiBullhorn,
  mdiClipboardTextClock,
  mdiForum,
  mdiKeyVariant,
  mdiLogout,
  mdiMessageAlert,
  mdiMonitorDashboard,
  mdiWalk,
} from '@mdi/js';
import {
  Box,
  Button,
  Divider,
  IconButton,
  List,
  ListItem,
  ListItemButton,
  ListItemText,
  Stack,
  Tooltip,
  Typography,
} from '@mui/material';
import { memo, useState } from 'react';
import { NavLink } from 'react-router';

import { sendRequest } from '../../ui/request.js';
import { RecoveryCodesDialog } from '../account/RecoveryCodesDialog.jsx';
import { ADMIN_PAGES, SETUP_PAGE } from '../admin/pages.js';
import { useOpenStepCount } from '../admin/setup/useSetupSteps.js';
import { STAFF_ROLE_STYLES } from '../admin/staff/staffRoles.js';
import { useApiMutation } from '../api/useApiMutation.js';
import { useDialog } from '../components/dialogs/useDialog.jsx';
import { Icon } from '../components/icons/Icon.jsx';
import { Brand } from '../components/layout/Brand.jsx';
import { CountBadge } from '../components/status/CountBadge.jsx';
import { useQueue } from '../live/useQueue.js';
import { useStaffUser } from '../session/SessionGate.jsx';

const LINK_STYLE = {
  gap: 1.5,
  minHeight: 44,
  px: 1.75,
  py: 0,
  borderRadius: 6,
  '&:hover': { bgcolor: 'rgb(255 255 255 / 8%)' },
  '&.active': { bgcolor: 'rgb(255 255 255 / 16%)', fontWeight: 600 },
};

const DISPATCHER_LINKS = [
  { path: '', label: 'Dashboard', icon: mdiMonitorDashboard, countName: 'total' },
  { path: 'incidents', label: 'Incident', icon: mdiAlertOctagon },
  { path: 'alerts', label: 'Alerts', icon: mdiBullhorn },
  { path: 'tips', label: 'Tips', icon: mdiMessageAlert, countName: 'tips' },
  { path: 'chats', label: 'Chats', icon: mdiForum, countName: 'chats' },
  { path: 'walks', label: 'Walks', icon: mdiWalk, countName: 'walks' },
  { path: 'records', label: 'Records', icon: mdiClipboardTextClock },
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

const NavigationLink = memo(function NavigationLink({ path, label, icon, count, onClick }) {
  return (
    <ListItem disablePadding sx={{ mb: 0.25 }}>
      <ListItemButton component={NavLink} to={`/${path}`} onClick={onClick} sx={LINK_STYLE}>
        <Icon path={icon} fontSize="small" />
        <ListItemText disableTypography>{label}</ListItemText>
        <CountBadge count={count} />
      </ListItemButton>
    </ListItem>
  );
});

function NotificationPermission() {
  const [permission, setPermission] = useState(() => window.Notification?.permission);

  if (permission === 'default') {
    return (
      <Button
        size="small"
        variant="contained"
        color="secondary"
        onClick={async () => setPermission(await Notification.requestPermission())}>
        Turn on notifications
      </Button>
    );
  }
  return (
    permission === 'denied' && (
      <Typography variant="caption" sx={{ px: 1.75, color: 'secondary.main' }}>
        Alarm notifications are blocked in this browser’s site settings.
      </Typography>
    )
  );
}

async function signOut() {
  await sendRequest('/staff/session', { method: 'DELETE' });
  // Clears the drafts, and reloads to drop the query cache, so that the next user sees neither.
  sessionStorage.clear();
  window.location.assign('/console');
}

function AccountSummary() {
  const { name, role } = useStaffUser();
  const signOutMutation = useApiMutation(signOut, { hasErrorToast: true });
  const [dialog, openDialog] = useDialog();

  return (
    <Stack direction="row" sx={{ alignItems: 'center', pl: 1.75 }}>
      <Box sx={{ flex: 1, minWidth: 0 }}>
        <Typography variant="subtitle2">{name}</Typography>
        <Typography variant="body2">{STAFF_ROLE_STYLES[role].label}</Typography>
      </Box>
      <Tooltip title="Recovery codes">
        <IconButton size="large" color="inherit" onClick={() => openDialog(RecoveryCodesDialog)}>
          <Icon path={mdiKeyVariant} fontSize="small" />
        </IconButton>
      </Tooltip>
      <Tooltip title="Sign out">
        <IconButton size="large" color="inherit" onClick={() => signOutMutation.mutate()}>
          <Icon path={mdiLogout} fontSize="small" />
        </IconButton>
      </Tooltip>
      {dialog}
    </Stack>
  );
}

export function Sidebar({ onNavigate }) {
  const { counts } = useQueue();
  const isAdmin = useStaffUser().role === 'admin';
  const openStepCount = useOpenStepCount();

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
              {openStepCount > 0 && (
                <NavigationLink {...SETUP_PAGE} count={openStepCount} onClick={onNavigate} />
              )}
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
