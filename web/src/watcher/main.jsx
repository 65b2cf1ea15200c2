import './watcher.css';

import { WatcherPage } from './WatcherPage.jsx';
import { enableAudioOnClick } from './alarmSound.js';
import { ENGLISH_TEXT } from './locales/en.js';
import { SPANISH_TEXT } from './locales/es.js';
import { createWalkStore } from './walkStore.js';
import { renderPage } from '../ui/page/renderPage.jsx';

const [, , token] = window.location.pathname.split('/');

enableAudioOnClick();
renderPage(<WatcherPage walkStore={createWalkStore(token)} />, {
  en: ENGLISH_TEXT,
  es: SPANISH_TEXT,
});
