import { Box, Divider, List, Stack } from '@mui/material';

import { AccountSummary } from './AccountSummary.jsx';
import { NavigationLink } from './NavigationLink.jsx';
import { Brand } from '../components/Brand.jsx';
import { ADMIN_PAGES } from '../pages.js';
import { useStaffUser } from '../session/SessionGate.jsx';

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
  const isAdmin = useStaffUser().role === 'admin';

  return (
    <Stack spacing={1} sx={SIDEBAR_STYLE}>
      <Box sx={{ px: 0.5, py: 0.25 }}>
        <Brand />
      </Box>
      <Box component="nav" aria-label="Console" sx={{ flexGrow: 1 }}>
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
      <AccountSummary />
    </Stack>
  );
}
