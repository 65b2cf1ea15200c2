import './display.css';

import { startPageRefresh } from '../ui/alerts/refreshPage.js';

const MAX_TEXT_SCALE = 1.5;
const MIN_TEXT_SCALE = 0.2;
const TEXT_SCALE_STEP = 0.97;

/** Makes the text as large as the screen allows, since nobody can scroll a display. */
function fitText() {
  const main = document.querySelector('main');
  for (let scale = MAX_TEXT_SCALE; scale >= MIN_TEXT_SCALE; scale *= TEXT_SCALE_STEP) {
    main.style.setProperty('--text-scale', scale);
    if (main.scrollHeight <= main.clientHeight && main.scrollWidth <= main.clientWidth) {
      return;
    }
  }
}

/** The browser releases the lock whenever the page is hidden, and may refuse it. */
function keepScreenOn() {
  navigator.wakeLock?.request('screen').catch(() => {});
}

fitText();
document.fonts.addEventListener('loadingdone', fitText);
window.addEventListener('resize', fitText);

keepScreenOn();
document.addEventListener('visibilitychange', keepScreenOn);

startPageRefresh(fitText);
