import { AppState } from 'react-native';

import { appState } from '../../../src/adapters/appState.js';

function collectChanges(states) {
  const changes = [];
  appState.onChange((isForeground) => changes.push(isForeground));
  states.forEach(AppState.addEventListener.mock.lastCall[1]);
  return changes;
}

test('leaving the app and returning are two changes', () => {
  expect(collectChanges(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('a system prompt over the app is no change', () => {
  expect(collectChanges(['inactive', 'active'])).toEqual([]);
});
