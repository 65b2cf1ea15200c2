import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl, renderOnboardedApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

function denyNotifications({ permissions }) {
  permissions.setPromptAnswer('notifications', 'denied');
}

test('denied notifications show a banner that opens the system settings', async () => {
  const { services } = await renderOnboardedApp({ preparePhone: denyNotifications });
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();

  await pressButton('Open settings');

  expect(services.permissions.settingsOpenCount).toBe(1);
});

test('with notifications denied, an alert is announced inside the app and kept', async () => {
  await renderOnboardedApp({ preparePhone: denyNotifications });
  await pressButton('Notifications');

  await server.sendAlert({ severity: 'warning' });

  expect(await screen.findByText('New alert: Gas leak in Science')).toBeOnTheScreen();
  expect(screen.getByText('Gas leak in Science')).toBeOnTheScreen();
});

test('a muted emergency channel shows a banner', async () => {
  const { services } = await renderOnboardedApp();

  services.permissions.setPermission('notifications', 'granted', { isEmergencyMuted: true });
  services.appState.setForeground(true);

  expect(await screen.findByText('Emergency alerts are muted')).toBeOnTheScreen();
});

test('"Not connected" lasts as long as the server is down', async () => {
  await renderOnboardedApp();

  await server.setReachable(false);
  await screen.findByText('Not connected');
  await server.setReachable(true);

  await waitFor(() => expect(screen.queryByText('Not connected')).not.toBeOnTheScreen());
});

test('a change that could not be saved says so', async () => {
  const { services } = await renderOnboardedApp();
  await pressButton('North Campus, change campus');
  services.storage.writeError = new Error('Disk full');

  await pressControl('radio', 'South Campus');

  expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
});

describe('a pinned Call Police button', () => {
  function setTopSectionHeight(height) {
    const event = { nativeEvent: { layout: { height } } };
    fireEvent(screen.getByTestId('homeTopSection'), 'layout', event);
  }

  test('starts the call while notices push the tile out of view', async () => {
    const { user } = await renderOnboardedApp();
    setTopSectionHeight(700);

    await user.press(await screen.findByLabelText('Call Police'));

    expect(await screen.findByText('Call now')).toBeOnTheScreen();
  });

  test('is absent while the tile is in view', async () => {
    await renderOnboardedApp();

    setTopSectionHeight(400);

    expect(screen.queryByLabelText('Call Police')).toBeNull();
  });
});
