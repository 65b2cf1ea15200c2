import { STALE_SINCE_HEADER } from '@quadlight/common/staleResponses.js';
import { act, screen } from '@testing-library/react-native';

import { refreshAlerts } from '../../../src/state/alerts/actions.js';
import { refreshResource } from '../../../src/state/directory/actions.js';
import { campusesAtom } from '../../../src/state/directory/selectors.js';
import { createAlert } from '../../support/app/alerts.js';
import { pressButton, renderOnboardedApp } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

function simulateStaleResponse({ httpClient }, url, data) {
  const headers = { [STALE_SINCE_HEADER]: new Date().toISOString() };
  httpClient.interceptors.response.use((response) =>
    response.config.url === url ? { ...response, status: 200, headers, data } : response
  );
}

test('a stale list adds its alert and removes none that it omits', async () => {
  await server.sendAlert({ title: 'Thefts', severity: 'warning' });
  const { store, services } = await renderOnboardedApp();
  simulateStaleResponse(services, '/alerts', [createAlert({ id: 'storm', severity: 'warning' })]);

  await act(() => refreshAlerts(store));

  expect(screen.getByText('Title of storm')).toBeOnTheScreen();
  expect(screen.getByText('Thefts')).toBeOnTheScreen();
});

test('a stale list counts as a failed refresh', async () => {
  const { store, services } = await renderOnboardedApp();
  simulateStaleResponse(services, '/alerts', [createAlert({ id: 'notice' })]);

  expect(await act(() => refreshAlerts(store))).toBe(false);
});

test('a stale list makes Home say that it cannot check for alerts', async () => {
  const { store, services } = await renderOnboardedApp();
  simulateStaleResponse(services, '/alerts', []);

  await act(() => refreshAlerts(store));

  expect(screen.getByText("Can't check for new alerts")).toBeOnTheScreen();
});

test('with a stale list, a drill does not rule out a real emergency', async () => {
  const { store, services } = await renderOnboardedApp();
  simulateStaleResponse(services, '/alerts', [createAlert({ id: 'drill', mode: 'drill' })]);
  await act(() => refreshAlerts(store));

  await pressButton(/Title of drill/);

  expect(await screen.findByText('The message below is a drill.')).toBeOnTheScreen();
});

test('a stale list of campuses does not replace the stored one', async () => {
  const { store, services } = await renderOnboardedApp();
  simulateStaleResponse(services, '/campuses', []);

  await act(() => refreshResource(store, 'campuses'));

  expect(store.get(campusesAtom)).toHaveLength(3);
});
