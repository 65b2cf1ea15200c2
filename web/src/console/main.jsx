import '@fontsource/public-sans/400.css';
import '@fontsource/public-sans/600.css';
import '@fontsource/public-sans/700.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import { App } from './App.jsx';
import { enableSoundOnGesture, initializeSound } from '../ui/sound.js';

initializeSound();
enableSoundOnGesture();
// Chromium does not freeze a background tab that holds a lock.
navigator.locks?.request('console', { mode: 'shared' }, () => new Promise(() => {}));

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <App />
  </StrictMode>
);
