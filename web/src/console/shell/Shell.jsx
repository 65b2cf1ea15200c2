import { Box, Button, Stack } from '@mui/material';
import { useRef } from 'react';
import { ScrollRestoration } from 'react-router';

import { DrawerBar } from './DrawerBar.jsx';
import { LazyOutlet } from './LazyOutlet.jsx';
import { MessageBanner } from './MessageBanner.jsx';
import { Sidebar } from './Sidebar.jsx';
import { StatusBanners } from './StatusBanners.jsx';
import { AlarmBanner } from '../alarm/AlarmBanner.jsx';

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
// On a narrow screen the header has no box, so that only the alarm banner stays in view.
const HEADER_STYLE = {
  display: { xs: 'contents', md: 'block' },
  position: 'sticky',
  top: 0,
  zIndex: 'appBar',
  '@media print': { display: 'none' },
};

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
          <AlarmBanner />
          <MessageBanner />
          <StatusBanners />
        </Box>
        <Stack component="main" ref={mainRef} tabIndex={-1} sx={{ flexGrow: 1, outline: 0 }}>
          <LazyOutlet />
        </Stack>
      </Stack>
      <ScrollRestoration />
    </Stack>
  );
}
