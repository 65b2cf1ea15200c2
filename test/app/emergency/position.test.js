import { offsetPosition } from '@quadlight/common/geometry.js';
import { screen, waitFor } from '@testing-library/react-native';

import { FRESH_FIX_MAX_AGE_MS } from '../../../src/state/position/actions.js';
import { NORTH_CAMPUS, renderMappedApp } from '../../support/app/campusMap.js';
import { advanceTimers } from '../../support/app/environment.js';
import { listTexts } from '../../support/app/queries.js';
import { pressButton, restartApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import { createBoxMultiPolygon, createFix } from '../../support/buildings.js';

const OFF_CAMPUS = offsetPosition(NORTH_CAMPUS, { eastM: 3000 });

async function openEmergencyOptionsAt(position, options) {
  const app = await renderMappedApp(options);
  await app.services.movePhone(position);
  await pressButton('Emergency');
  return app;
}

test.each([
  ['Near Library, North Campus', NORTH_CAMPUS],
  ['At North Campus', offsetPosition(NORTH_CAMPUS, { northM: 220 })],
  ['Off campus', OFF_CAMPUS],
  ['Approximate location only', { ...OFF_CAMPUS, accuracyM: 3000 }],
])('the position is put into words: %s', async (expectedText, position) => {
  await openEmergencyOptionsAt(position);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a fix inside a stored footprint is "In" that building, offline too', async () => {
  const { lat, lng } = createFix(100, 0);
  await server.queryRows(
    `INSERT INTO map_points (campus_id, type, name, lat, lng, footprint)
     VALUES ('north', 'building', 'Long Hall', $1, $2, $3)`,
    [lat, lng, createBoxMultiPolygon([-10, -20, 210, 20])]
  );
  const { services } = await openEmergencyOptionsAt(NORTH_CAMPUS);
  await screen.findByText('In Long Hall, North Campus');
  services.network.setOnline(false);

  await restartApp(services);
  await pressButton('Emergency');

  expect(await screen.findByText('In Long Hall, North Campus')).toBeOnTheScreen();
});

test('off campus the public emergency number comes first', async () => {
  await openEmergencyOptionsAt(OFF_CAMPUS);
  await screen.findByText('Off campus');

  expect(listTexts(/^\(555\)/).slice(0, 2)).toEqual(['(555) 555-0199', '(555) 555-0111']);
});

test('a building is no longer named once the fix is old', async () => {
  const { services } = await openEmergencyOptionsAt(NORTH_CAMPUS);
  await screen.findByText('Near Library, North Campus');

  services.location.hasSignal = false;
  await advanceTimers(2 * FRESH_FIX_MAX_AGE_MS);

  expect(await screen.findByText("Can't find your location")).toBeOnTheScreen();
});

test('allowing the location in the system settings updates the screen on return', async () => {
  const { services } = await openEmergencyOptionsAt(NORTH_CAMPUS, {
    preparePhone: ({ permissions }) => permissions.setPromptAnswer('location', 'denied'),
  });

  await pressButton('Open settings');
  services.appState.setForeground(false);
  services.permissions.setPermission('location', 'granted');
  services.appState.setForeground(true);

  expect(services.permissions.settingsOpenCount).toBe(1);
  expect(await screen.findByText('Near Library, North Campus')).toBeOnTheScreen();
});

test('the position is not watched in the background', async () => {
  const { services } = await openEmergencyOptionsAt(NORTH_CAMPUS);
  expect(services.location.isWatching()).toBe(true);

  services.appState.setForeground(false);

  await waitFor(() => expect(services.location.isWatching()).toBe(false));
});
