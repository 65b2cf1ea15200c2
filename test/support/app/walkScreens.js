import { fireEvent, screen } from '@testing-library/react-native';

import { renderMappedApp } from './campusMap.js';
import { createUser } from './environment.js';
import { pressButton } from './renderApp.js';
import { getRoutePosition } from './walk.js';

export async function pressWalkTile() {
  await createUser().press(await screen.findByLabelText('Friend Walk'));
}

/** Opens Friend Walk at the start of the route, after `prepareApp({services, store})`. */
export async function openFriendWalk(prepareApp) {
  const app = await renderMappedApp();
  await app.services.movePhone(getRoutePosition(0));
  await prepareApp?.(app);
  await pressWalkTile();
  return app;
}

export async function fillInvitation({ phone = '916 555 0142' } = {}) {
  fireEvent.changeText(await screen.findByLabelText('Phone number'), phone);
  fireEvent.changeText(screen.getByLabelText("Friend's name"), 'Sam');
  fireEvent.changeText(screen.getByLabelText('Your first name'), 'Alex');
}

export async function sendInvitation(fields) {
  await fillInvitation(fields);
  await pressButton('Send invitation');
}

/** Changes the permission in the system settings, and returns to the app. */
export function setLocationPermission({ services }, status, details) {
  services.permissions.setPermission('location', status, details);
  services.appState.setForeground(true);
}
