import { AppState } from 'react-native';

import { toUnsubscribe } from './support/subscription.js';

// iOS reports 'inactive' while a system prompt covers the app, which is still on screen.
function isForegroundState(state) {
  return state !== 'background';
}

export const appState = {
  isForeground: () => isForegroundState(AppState.currentState),

  onChange(listener) {
    let isForeground = appState.isForeground();
    return toUnsubscribe(
      AppState.addEventListener('change', (state) => {
        if (isForegroundState(state) !== isForeground) {
          isForeground = !isForeground;
          listener(isForeground);
        }
      })
    );
  },
};
