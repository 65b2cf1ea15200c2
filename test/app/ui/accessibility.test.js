import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { renderMappedApp } from '../../support/app/campusMap.js';
import { setWindow } from '../../support/app/phone.js';
import { listUnnamedControls } from '../../support/app/queries.js';
import {
  closeEmergencyScreen,
  pressButton,
  renderOnboardedApp,
} from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

const TOUR_BUTTON_NAMES = [
  ['Emergency', /Safety escort/, 'Cancel', 'Back'],
  ['Notifications', /Gas leak/, 'Back', 'Back'],
  ['Maps', 'List', /AED · Gym/, 'Close', 'Back'],
  [/change campus/, 'Close'],
].flat();

test.each([
  ['normal text', {}],
  ['200% text on a 320 pt screen', { width: 320, height: 568, fontScale: 2 }],
])(
  'with %s every control of the common sheets has a role and a name',
  async (description, window) => {
    setWindow(window);
    await server.sendAlert();
    await renderMappedApp();
    await closeEmergencyScreen();

    for (const name of TOUR_BUTTON_NAMES) {
      await pressButton(name);
      expect(listUnnamedControls()).toEqual([]);
    }
  }
);

test('a new banner is announced with its severity in words', async () => {
  await renderOnboardedApp();

  await server.sendAlert({ title: 'Smoke in Arts' });
  await closeEmergencyScreen();

  await pressButton(/Smoke in Arts/);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Emergency. Smoke in Arts'
  );
});

test('the back button closes a sheet and stays on its screen', async () => {
  await renderOnboardedApp();
  await pressButton('Emergency');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton(/Safety escort/);

  const [, handleBackPress] = addListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(await screen.findByText('Non-emergency')).toBeOnTheScreen();
});
