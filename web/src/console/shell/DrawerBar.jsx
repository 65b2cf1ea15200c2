import { mdiMenu } from '@mdi/js';
import { Drawer, IconButton, Stack } from '@mui/material';
import { useState } from 'react';

import { Sidebar } from './Sidebar.jsx';
import { Icon } from '../components/icons/Icon.jsx';
import { Brand } from '../components/layout/Brand.jsx';

/** The top bar of a narrow screen, which opens the sidebar as a drawer. */
export function DrawerBar() {
  const [isOpen, setIsOpen] = useState(false);
  const closeDrawer = () => setIsOpen(false);

  return (
    <Stack
      direction="row"
      sx={{ display: { md: 'none' }, p: 0.5, bgcolor: 'primary.fill', color: 'common.white' }}>
      <IconButton size="large" color="inherit" aria-label="Menu" onClick={() => setIsOpen(true)}>
        <Icon path={mdiMenu} />
      </IconButton>
      <Brand />
      <Drawer open={isOpen} onClose={closeDrawer} slotProps={{ paper: { 'aria-label': 'Menu' } }}>
        <Sidebar onNavigate={closeDrawer} />
      </Drawer>
    </Stack>
  );
}
