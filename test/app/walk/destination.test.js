import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import { getRoutePosition, prepareAcceptedWalk } from '../../support/app/walk.js';
import { openFriendWalk } from '../../support/app/walkScreens.js';

async function openWithPin(northM) {
  const app = await openFriendWalk(prepareAcceptedWalk);
  await screen.findByText(/^Tap the map/);
  app.services.map.pressMap(getRoutePosition(northM));
  return app;
}

async function startFirstWalk(answer) {
  await pressButton('Start walk');
  await pressButton(answer);
  await screen.findByRole('button', { name: "I've arrived" });
}

test('a tap on the map sets the destination', async () => {
  await openWithPin(200);

  await startFirstWalk('Continue');

  expect(await server.queryRows('SELECT dest_lat AS lat, dest_lng AS lng FROM walks')).toEqual([
    getRoutePosition(200),
  ]);
});

test('a build with no map starts a walk by building search', async () => {
  await openFriendWalk((app) => {
    app.services.map.isAvailable = false;
    return prepareAcceptedWalk(app);
  });

  fireEvent.changeText(await screen.findByLabelText('Search buildings'), 'cesar');
  await pressButton(/César Chávez Hall/);
  await startFirstWalk('Continue');

  expect(screen.getByText('To César Chávez Hall')).toBeVisible();
});

test('a destination within 30 m is refused with an explanation', async () => {
  await openWithPin(25);

  expect(await screen.findByText(/ends by itself within 98 ft/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Start walk' })).toBeDisabled();
});

test('the walker is told before starting when dispatch can see the position', async () => {
  const { services } = await openWithPin(200);

  expect(await screen.findByText(/dispatch sees your location.* only if/)).toBeVisible();
  expect(services.locationTracker.isStarted()).toBe(false);
});

test('the walk runs with "while using" after background location is refused', async () => {
  const { services } = await openWithPin(200);
  services.permissions.setPromptAnswer('backgroundLocation', 'denied');

  await startFirstWalk('Continue');

  expect(services.permissions.requestedNames).toContain('backgroundLocation');
  expect(services.locationTracker.isStarted()).toBe(true);
});

test('the explanation of background location names the safety timer', async () => {
  await openWithPin(200);

  await pressButton('Start walk');

  expect(await screen.findByText(/only during a walk, a safety timer/)).toBeOnTheScreen();
});

test('only Android offers "Not now" before the system prompt', async () => {
  await openWithPin(200);

  await pressButton('Start walk');
  await screen.findByRole('button', { name: 'Continue' });

  const expectedCount = Platform.select({ android: 1, ios: 0 });
  expect(screen.queryAllByRole('button', { name: 'Not now' })).toHaveLength(expectedCount);
});

if (Platform.OS === 'android') {
  test('"Not now" starts the walk without the system prompt', async () => {
    const { services } = await openWithPin(200);

    await startFirstWalk('Not now');

    expect(services.permissions.requestedNames).not.toContain('backgroundLocation');
  });
}

test('a start that fails offline says so, and is retried with no second explanation', async () => {
  const { services } = await openWithPin(200);
  services.network.setOnline(false);
  await pressButton('Start walk');
  await pressButton('Continue');
  await screen.findByText(/isn't being shared yet. Can't connect/);

  services.network.setOnline(true);
  await pressButton('Start walk');

  expect(await screen.findByRole('button', { name: "I've arrived" })).toBeVisible();
});

test('a walker with notifications off is told that no reminder will appear', async () => {
  const { services } = await openWithPin(200);

  services.permissions.setPermission('notifications', 'denied');
  services.appState.setForeground(true);

  expect(await screen.findByText(/you won't be asked if you're OK/)).toBeVisible();
});
