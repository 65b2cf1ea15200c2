import { act, screen, waitFor } from '@testing-library/react-native';

import { alertsHashAtom, alertSyncStatusAtom } from '../../../src/state/alerts/atoms.js';
import { resumeChat } from '../../../src/state/chat/actions.js';
import { syncTiles } from '../../../src/state/directory/actions.js';
import { districtAtom } from '../../../src/state/directory/selectors.js';
import {
  ALERT_FALLBACK_TIMEOUT_MS,
  SOCKET_OPEN_TIMEOUT_MS,
  syncApp,
} from '../../../src/state/sync/actions.js';
import { advanceTimers } from '../../support/app/environment.js';
import { renderApp, renderOnboardedApp, terminateApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

const WARNING = { title: 'Thefts in Lot B', severity: 'warning' };

/** Returns the services of a phone that has synced and whose app is closed. */
async function createSyncedPhone(prepareStore) {
  const { store, services } = await renderOnboardedApp();
  await prepareStore?.(store);
  await Promise.all([syncApp(store), syncTiles(store)]);
  terminateApp(services);
  return services;
}

/** Opens the app, and resolves with its `store` and the `{url, sizeBytes}` of its `requests`. */
async function recordOpening(services) {
  const requests = [];
  services.httpClient.interceptors.response.use((response) => {
    const { url, params } = response.config;
    requests.push({ url, sizeBytes: JSON.stringify([url, params, response.data]).length });
    return response;
  });
  const { store } = await renderApp(services);
  await waitFor(() => expect(store.get(alertSyncStatusAtom)).toBe('succeeded'));
  await advanceTimers(ALERT_FALLBACK_TIMEOUT_MS);
  // A round trip, during which any further request would be answered too.
  await server.requestAsStaff('GET', '/staff/status');
  return { store, requests };
}

function stallSockets(services) {
  services.WebSocket = class StalledSocket {
    static OPEN = 1;
    close() {}
  };
}

test('opening the app takes one request when nothing has changed', async () => {
  const services = await createSyncedPhone(resumeChat);

  const { requests } = await recordOpening(services);

  expect(requests).toMatchObject([{ url: '/device/sync' }]);
});

test('a new alert arrives in a sync of under 2 kB, whatever the length of the history', async () => {
  await Promise.all(Array.from({ length: 5 }, () => server.sendAlert({ severity: 'info' })));
  const services = await createSyncedPhone();
  await server.sendAlert(WARNING);

  const { requests } = await recordOpening(services);

  const [sync, ...otherRequests] = requests.filter(({ url }) => url !== '/device/alert-receipts');
  expect(screen.getByText(WARNING.title)).toBeOnTheScreen();
  expect(sync.sizeBytes).toBeLessThan(2000);
  expect(otherRequests).toEqual([]);
});

test('only the list that has changed is fetched', async () => {
  const services = await createSyncedPhone();
  await server.requestAsStaff('PATCH', '/staff/district', { name: 'Delta District' });

  const { store, requests } = await recordOpening(services);

  await waitFor(() => expect(store.get(districtAtom).name).toBe('Delta District'));
  expect(requests).toMatchObject([{ url: '/device/sync' }, { url: '/district' }]);
});

test('an alert that is sent right after the server has answered the sync arrives', async () => {
  const services = await createSyncedPhone();
  const { interceptors } = services.httpClient;
  const interceptorId = interceptors.response.use(async (response) => {
    interceptors.response.eject(interceptorId);
    await server.sendAlert(WARNING);
    return response;
  });

  await recordOpening(services);

  expect(await screen.findByText(WARNING.title)).toBeOnTheScreen();
  expect(screen.queryByText(/Unconfirmed/)).toBeNull();
});

test('the app syncs although its socket neither opens nor fails', async () => {
  const services = await createSyncedPhone();
  await server.sendAlert(WARNING);
  stallSockets(services);

  await renderApp(services);
  await advanceTimers(SOCKET_OPEN_TIMEOUT_MS);

  expect(await screen.findByText(WARNING.title)).toBeOnTheScreen();
});

test('an active alert arrives while the database is down', async () => {
  await server.restart({ hasDatabaseProxy: true });
  const services = await createSyncedPhone();
  await server.sendAlert(WARNING);
  // The periodic tasks load what the server keeps in memory.
  await server.advanceClock(0);
  await server.cutDatabase();

  await renderApp(services);

  expect(await screen.findByText(WARNING.title)).toBeOnTheScreen();
});

test('the hash does not advance past an alert that could not be stored', async () => {
  const { store, services } = await renderOnboardedApp();
  await syncApp(store);
  const storedHash = store.get(alertsHashAtom);
  services.fileStorage.writeError = new Error('The disk is full');
  await server.sendAlert(WARNING);

  await act(() => syncApp(store));

  expect(store.get(alertsHashAtom)).toEqual(storedHash);
});
