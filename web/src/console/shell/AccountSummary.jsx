import { mdiLogout } from '@mdi/js';
import { Box, IconButton, Stack, Tooltip, Typography } from '@mui/material';

import { sendRequest } from '../../ui/request.js';
import { STAFF_ROLE_STYLES } from '../admin/staff/staffRoles.js';
import { useApiMutation } from '../api/useApiMutation.js';
import { Icon } from '../components/icons/Icon.jsx';
import { useStaffUser } from '../session/SessionGate.jsx';

async function signOut() {
  await sendRequest('/staff/session', { method: 'DELETE' });
  // The next person at this desk gets no draft and no cached record.
  sessionStorage.clear();
  window.location.assign('/console');
}

export function AccountSummary() {
  const { name, role } = useStaffUser();
  const signOutMutation = useApiMutation(signOut, { hasErrorToast: true });

  return (
    <Stack direction="row" sx={{ alignItems: 'center', pl: 1.75 }}>
      <Box sx={{ flex: 1, minWidth: 0 }}>
        <Typography variant="subtitle2">{name}</Typography>
        <Typography variant="body2">{STAFF_ROLE_STYLES[role].label}</Typography>
      </Box>
      <Tooltip title="Sign out">
        <IconButton size="large" color="inherit" onClick={() => signOutMutation.mutate()}>
          <Icon path={mdiLogout} fontSize="small" />
        </IconButton>
      </Tooltip>
    </Stack>
  );
}
