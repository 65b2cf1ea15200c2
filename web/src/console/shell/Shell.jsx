import { mdiMenu } from '@mdi/js';
import { Box, Button, Drawer, IconButton, Stack } from '@mui/material';
import { useRef, useState } from 'react';
import { ScrollRestoration } from 'react-router';

import { Banners } from './Banners.jsx';
import { LazyOutlet } from './LazyOutlet.jsx';
import { Sidebar } from './Sidebar.jsx';
import { Icon } from '../components/icons/Icon.jsx';
import { Brand } from '../components/layout/Brand.jsx';

const SKIP_BUTTON_STYLE = {
  position: 'fixed',
  top: 12,
  left: 12,
  zIndex: 'tooltip',
  displayPrint: 'none',
  '&:not(:focus)': { top: -100 },
};
const SIDEBAR_COLUMN_STYLE = {
  display: { xs: 'none', md: 'block' },
  position: 'sticky',
  top: 0,
  height: '100dvh',
  '@media print': { display: 'none' },
};
// Below `md`, `display: contents` disables the header's sticky position, so only AlarmBanner
// sticks.
const HEADER_STYLE = {
  display: { xs: 'contents', md: 'block' },
  position: 'sticky',
  top: 0,
  zIndex: 'appBar',
  '@media print': { display: 'none' },
};

/** The top bar of a narrow screen, which opens the sidebar as a drawer. */
function DrawerBar() {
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

export function Shell() {
  const mainRef = useRef(null);

  return (
    <Stack direction="row" sx={{ minHeight: '100dvh' }}>
      <Button
        variant="contained"
        color="secondary"
        onClick={() => mainRef.current.focus()}
        sx={SKIP_BUTTON_STYLE}>
        Skip to content
      </Button>
      <Box sx={SIDEBAR_COLUMN_STYLE}>
        <Sidebar />
      </Box>
      <Stack sx={{ flex: 1, minWidth: 0 }}>
        <Box component="header" sx={HEADER_STYLE}>
          <DrawerBar />
          <Banners />
        </Box>
        <Stack component="main" ref={mainRef} tabIndex={-1} sx={{ flexGrow: 1, outline: 0 }}>
          <LazyOutlet />
        </Stack>
      </Stack>
      <ScrollRestoration />
    </Stack>
  );
}
