import './watcher.css';

import { WatcherPage } from './WatcherPage.jsx';
import { ENGLISH_TEXT } from './locales/en.js';
import { SPANISH_TEXT } from './locales/es.js';
import { createWalkStore } from './walkStore.js';
import { renderPage } from '../ui/page/renderPage.jsx';
import { enableSoundOnGesture } from '../ui/sound.js';

const [, , token] = window.location.pathname.split('/');

enableSoundOnGesture();
renderPage(<WatcherPage walkStore={createWalkStore(token)} />, {
  en: ENGLISH_TEXT,
  es: SPANISH_TEXT,
});
