import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../support/app/renderApp.js';
import { openSettings } from '../../support/app/settings.js';
import { denyLocation } from '../../support/app/sharing.js';

test('a permission that was never requested is fixed by its prompt', async () => {
  const { services } = await openSettings();

  await pressButton(/Camera/);

  expect(services.permissions.isGranted('camera')).toBe(true);
});

test.each(['Location', 'Location all the time'])(
  'with location denied, "%s" opens the system settings',
  async (name) => {
    const { services } = await openSettings({ preparePhone: denyLocation });

    await pressButton(name);

    expect(services.permissions.settingsOpenCount).toBe(1);
  }
);

test.each([
  ['Notifications', /Off/, ['notifications', 'denied']],
  [
    'Notifications',
    /Emergency sound is off/,
    ['notifications', 'granted', { isEmergencyMuted: true }],
  ],
  ['Location', /Approximate only/, ['location', 'granted', { isApproximate: true }]],
])('on returning from the system settings, %s shows %s', async (name, expectedText, change) => {
  const { services } = await openSettings();

  services.permissions.setPermission(...change);
  services.appState.setForeground(true);

  await waitFor(() => expect(screen.getByRole('button', { name })).toHaveTextContent(expectedText));
});

test('only Android lists the contacts permission', async () => {
  await openSettings();
  await screen.findByText('Camera');

  expect(screen.queryAllByText('Contacts')).toHaveLength(Platform.select({ android: 1, ios: 0 }));
});
