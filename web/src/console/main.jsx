import '@fontsource/public-sans/400.css';
import '@fontsource/public-sans/600.css';
import '@fontsource/public-sans/700.css';

import { CssBaseline, ThemeProvider } from '@mui/material';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';

import { queryClient } from './api/queryClient.js';
import { ToastProvider } from './components/status/Toast.jsx';
import { router } from './router.jsx';
import { theme } from './theme/theme.js';
import { enableSoundOnGesture, initializeSound } from '../ui/sound.js';

function App() {
  return (
    <ThemeProvider theme={theme}>
      <CssBaseline enableColorScheme />
      <QueryClientProvider client={queryClient}>
        <ToastProvider>
          <RouterProvider router={router} />
        </ToastProvider>
      </QueryClientProvider>
    </ThemeProvider>
  );
}

initializeSound();
enableSoundOnGesture();
// Holds a Web Lock forever, because Chromium would otherwise freeze a background tab and its alarm.
navigator.locks?.request('console', { mode: 'shared' }, () => new Promise(() => {}));

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <App />
  </StrictMode>
);
