import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  addMapPoint,
  NORTH_CAMPUS,
  openCampusMap,
  SOUTH_CAMPUS,
} from '../../support/app/campusMap.js';
import { listTexts } from '../../support/app/queries.js';
import { pressButton, pressControl } from '../../support/app/renderApp.js';

function listMarkerLabels({ map }) {
  return map
    .getShownProps()
    .markers.map((marker) => marker.label)
    .sort();
}

function removeMapKey({ map }) {
  map.isAvailable = false;
}

test('a pin opens its details with the distance', async () => {
  await openCampusMap();

  await pressButton('AED · Library');

  expect(screen.getByText('First floor, beside the front desk')).toBeOnTheScreen();
  expect(screen.getByText('260 ft away · 2 min walk')).toBeOnTheScreen();
});

test("walking directions open in the platform's maps app", async () => {
  const { services } = await openCampusMap();

  await pressButton('AED · Library');
  await pressButton('Walking directions');

  const expectedUrl = Platform.select({
    ios: 'https://maps.apple.com/?daddr=38.65072,-121.35000&dirflg=w',
    android: expect.stringContaining('destination=38.65072,-121.35000&travelmode=walking'),
  });
  expect(services.links.openedUrls).toEqual([expectedUrl]);
});

test('a filter leaves only the pins of its type', async () => {
  const { services } = await openCampusMap();

  await pressControl('checkbox', 'AEDs');

  expect(listMarkerLabels(services)).toEqual(['AED · Gym', 'AED · Library']);
});

test('a search result opens that building', async () => {
  const { user } = await openCampusMap();

  await user.type(screen.getByRole('searchbox'), 'CHAVEZ');
  await pressButton(/César Chávez Hall/);

  expect(screen.getByRole('heading', { name: 'César Chávez Hall' })).toBeOnTheScreen();
});

test('a search finds a building that the filter hides, and shows its pin', async () => {
  const { user, services } = await openCampusMap();
  await pressControl('checkbox', 'AEDs');

  await user.type(screen.getByRole('searchbox'), 'hall');
  await pressButton(/César Chávez Hall/);

  expect(listMarkerLabels(services)).toEqual(['AED · Gym', 'AED · Library', 'César Chávez Hall']);
});

test('a search lists the nearest AED first, also when a building matches', async () => {
  await addMapPoint({ type: 'building', name: 'Pool', northM: 10, notes: 'Ask for the AED' });
  const { user } = await openCampusMap();

  await user.type(screen.getByRole('searchbox'), 'aed');

  expect(listTexts(/^(AED ·|Pool)/)).toEqual(['AED · Library', 'AED · Gym', 'Pool']);
});

test('the map and its search follow the phone to another campus', async () => {
  await addMapPoint({ type: 'aed', name: 'Foundry', northM: 76, campus: SOUTH_CAMPUS });
  const { user, services } = await openCampusMap();
  await user.type(screen.getByRole('searchbox'), 'aed');

  await services.movePhone(SOUTH_CAMPUS);

  expect(await screen.findByText('250 ft away · 1 min walk')).toBeOnTheScreen();
  expect(listMarkerLabels(services)).toEqual(['AED · Foundry', 'Welding Shop']);
});

test('an AED list that cannot be sorted by distance says so', async () => {
  const { user, services } = await openCampusMap();
  await services.movePhone({ ...NORTH_CAMPUS, accuracyM: 2000 });

  await user.type(screen.getByRole('searchbox'), 'aed');

  expect(await screen.findByText('Not sorted by distance')).toBeOnTheScreen();
});

test('a search with no result says what to try', async () => {
  const { user } = await openCampusMap();

  await user.type(screen.getByRole('searchbox'), 'zzz');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('the list is sorted by distance', async () => {
  await openCampusMap();

  await pressButton('List');

  expect(listTexts(/Library|Gym|Lot B|Hall/)).toEqual([
    'Library',
    'AED · Library',
    'Emergency phone · Lot B',
    'AED · Gym',
    'César Chávez Hall',
  ]);
});

test('a screen reader user gets the list first', async () => {
  await openCampusMap({
    preparePhone: ({ screenReader }) => Object.assign(screenReader, { isOn: true }),
  });

  expect(await screen.findByText('AED · Gym')).toBeOnTheScreen();
});

test("viewing another campus's map does not change the member's campus", async () => {
  const { services } = await openCampusMap();

  await pressButton('North Campus, show another campus');
  await pressControl('radio', 'South Campus');
  expect(listMarkerLabels(services)).toEqual(['Welding Shop']);
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'North Campus, change campus' })).toBeOnTheScreen();
});

test('a point that an admin adds appears on the open map', async () => {
  await openCampusMap();

  await addMapPoint({ type: 'policeOffice', name: 'Police Annex', northM: 10 });

  expect(await screen.findByRole('button', { name: 'Police Annex' })).toBeOnTheScreen();
});

test('a build without a map key shows a notice', async () => {
  await openCampusMap({ preparePhone: removeMapKey });

  expect(screen.getByText("The map isn't available")).toBeOnTheScreen();
});

test('the list works in a build without a map key', async () => {
  await openCampusMap({ preparePhone: removeMapKey });

  await pressButton('List');

  expect(screen.getByText('AED · Gym')).toBeOnTheScreen();
});
