import { act, fireEvent, screen } from '@testing-library/react-native';

import { NORTH_CAMPUS, renderMappedApp, SOUTH_CAMPUS } from '../../support/app/campusMap.js';
import { pressButton } from '../../support/app/renderApp.js';
import { sendTip, waitForStoredTip } from '../../support/app/tips.js';

async function openTipFormOnCampus(options) {
  const app = await renderMappedApp(options);
  await app.services.movePhone(NORTH_CAMPUS);
  await pressButton('Report a Tip');
  return app;
}

test('the current position is named and sent', async () => {
  await openTipFormOnCampus();

  await pressButton('Use my location');
  await screen.findByText('Near Library, North Campus');
  await sendTip();

  expect(await waitForStoredTip()).toMatchObject({ lat: NORTH_CAMPUS.lat, lng: NORTH_CAMPUS.lng });
});

test('a removed location is not sent', async () => {
  await openTipFormOnCampus();
  await pressButton('Use my location');

  await pressButton('Remove location');
  await sendTip();

  expect(await waitForStoredTip()).toMatchObject({ lat: null, lng: null });
});

test('a pin on another campus routes the tip to that campus', async () => {
  const { services } = await openTipFormOnCampus();
  await pressButton('Pick on map');

  act(() => services.map.pressMap(SOUTH_CAMPUS));
  await pressButton('Use this spot');
  await sendTip();

  expect(await waitForStoredTip()).toMatchObject({ campusId: 'south', lat: SOUTH_CAMPUS.lat });
});

test('a pin can be set by building search, without the map', async () => {
  await openTipFormOnCampus();
  await pressButton('Pick on map');

  fireEvent.changeText(screen.getByLabelText('Search buildings'), 'cesar');
  await pressButton('César Chávez Hall');
  await pressButton('Use this spot');

  await screen.findByRole('button', { name: 'Remove location' });
  expect(screen.getByText('Near César Chávez Hall, North Campus')).toBeOnTheScreen();
});

test('a denied location is explained', async () => {
  await openTipFormOnCampus({
    preparePhone: ({ permissions }) => permissions.setPermission('location', 'denied'),
  });

  await pressButton('Use my location');

  expect(await screen.findByText('Location is off')).toBeOnTheScreen();
});
