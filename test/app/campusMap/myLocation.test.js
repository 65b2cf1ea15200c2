import { screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';

import { openCampusMap } from '../../support/app/campusMap.js';
import { pressButton, renderOnboardedApp } from '../../support/app/renderApp.js';

test('the button moves the map to the phone', async () => {
  const moveCamera = jest.fn();
  function MapView({ ref }) {
    useImperativeHandle(ref, () => ({ moveCamera }));
  }
  const { services } = await openCampusMap({
    preparePhone: ({ map }) => Object.assign(map, { MapView }),
  });
  await services.movePhone({ lat: 38.651, lng: -121.352 });

  await pressButton('My location');

  await waitFor(() => expect(moveCamera).toHaveBeenCalledWith({ lat: 38.651, lng: -121.352 }));
});

test('a new fix moves the dot without re-rendering the screen around the map', async () => {
  const { services } = await openCampusMap();
  const { padding } = services.map.getShownProps();

  await services.movePhone({ lat: 38.651, lng: -121.352 });

  await waitFor(() => expect(services.map.getShownProps().position.lat).toBe(38.651));
  // MapScreen creates `padding` anew in each render.
  expect(services.map.getShownProps().padding).toBe(padding);
});

test('with the location denied, the button explains and links to the settings', async () => {
  const { services } = await openCampusMap({
    preparePhone: ({ permissions }) => permissions.setPromptAnswer('location', 'denied'),
  });

  await pressButton('My location');
  await pressButton('Open settings');

  expect(services.permissions.settingsOpenCount).toBe(1);
});

test('without a fix, the button says what to check', async () => {
  await renderOnboardedApp();
  await pressButton('Maps');

  await pressButton('My location');

  expect(await screen.findByText(/Check that location services are on/)).toBeOnTheScreen();
});
