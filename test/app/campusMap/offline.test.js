import { screen, waitFor } from '@testing-library/react-native';

import { storedTilesAtom } from '../../../src/state/directory/atoms.js';
import { addMapPoint, openCampusMap, renderMappedApp } from '../../support/app/campusMap.js';
import { pressButton, restartApp } from '../../support/app/renderApp.js';

async function renderAppWithStoredTiles() {
  const { services, store } = await renderMappedApp();
  await waitFor(() => expect(store.get(storedTilesAtom)).not.toBeNull());
  return services;
}

test('after an offline launch the map has its pins and its stored tiles', async () => {
  const services = await renderAppWithStoredTiles();
  services.network.setOnline(false);
  await restartApp(services);

  await pressButton('Maps');

  expect(await screen.findByText('Offline · saved map')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'AED · Library' })).toBeOnTheScreen();
  expect(services.map.getShownProps()).toMatchObject({
    isOffline: true,
    tileVersion: services.tileCache.storedManifest.version,
  });
});

test('the download shows its progress', async () => {
  function stallDownload(manifest, onProgress) {
    onProgress({ storedCount: 30, totalCount: 120 });
    return new Promise(() => {});
  }

  await openCampusMap({
    preparePhone: ({ tileCache }) => Object.assign(tileCache, { prefetchTiles: stallDownload }),
  });

  expect(await screen.findByText('Saving for offline use: 25%')).toBeOnTheScreen();
});

test('an interrupted download is resumed', async () => {
  const { services } = await renderMappedApp({
    preparePhone({ tileCache }) {
      jest.spyOn(tileCache, 'prefetchTiles').mockRejectedValueOnce(new Error('Connection lost'));
    },
  });

  await waitFor(() => expect(services.tileCache.storedManifest).not.toBeNull());
});

test('a change to the map stores the new tiles', async () => {
  const services = await renderAppWithStoredTiles();
  const { version } = services.tileCache.storedManifest;

  await addMapPoint({ type: 'building', name: 'Observatory', northM: 300 });

  await waitFor(() => expect(services.tileCache.storedManifest.version).not.toBe(version));
});
