import { screen } from '@testing-library/react-native';

import { RECEIPT_SPREAD_MS } from '../../../src/state/alerts/receipts.js';
import { addMapPoint, NORTH_CAMPUS, SOUTH_CAMPUS } from '../../support/app/campusMap.js';
import { advanceTimers } from '../../support/app/environment.js';
import { listTexts } from '../../support/app/queries.js';
import { pressButton, renderOnboardedApp, waitForSync } from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';
import { recordRequests } from '../../support/app/tips.js';

test("arriving offline shows that campus's warnings, but not its notices", async () => {
  await server.sendAlert({ title: 'Alert: thefts', severity: 'warning' });
  await server.sendAlert({ title: 'Alert: parking', severity: 'info' });
  const { services } = await renderOnboardedApp({ campusId: 'south' });
  services.network.setOnline(false);

  await services.movePhone(NORTH_CAMPUS);

  await screen.findByText('Alert: thefts');
  expect(listTexts(/^Alert:/)).toEqual(['Alert: thefts']);
});

test("offline, the building of that campus's alert is outlined without its tiles", async () => {
  const building = await addMapPoint({ type: 'building', name: 'Library', northM: 122 });
  await server.sendAlert({ title: 'Robbery', severity: 'warning', buildingId: building.id });
  const { services } = await renderOnboardedApp({ campusId: 'south' });
  services.network.setOnline(false);
  await services.movePhone(NORTH_CAMPUS);

  await pressButton(/Robbery/);
  await pressButton(/400 ft from you/);

  expect(await screen.findByTestId('mapHighlight')).toBeOnTheScreen();
});

test('no request names the campus, its alert or the position', async () => {
  const { services, store } = await renderOnboardedApp({ campusId: 'south' });
  const requests = recordRequests(services);
  await services.movePhone(NORTH_CAMPUS);

  const alert = await server.sendAlert();
  await screen.findByText(alert.title);
  await advanceTimers(RECEIPT_SPREAD_MS);
  await waitForSync(store);

  const sentText = JSON.stringify(requests.map(({ url, params, data }) => [url, params, data]));
  expect(sentText).toContain('/alerts');
  expect(sentText).not.toMatch(new RegExp(`north|${alert.id}|${NORTH_CAMPUS.lat}`));
});

test("Emergency lists that campus's police after the chosen campus's", async () => {
  const { services } = await renderOnboardedApp({ campusId: 'south' });
  await services.movePhone(NORTH_CAMPUS);

  await pressButton('Emergency');

  await screen.findByText('North Campus police');
  expect(listTexts(/555-/).slice(0, 2)).toEqual([
    SOUTH_CAMPUS.policePhone,
    NORTH_CAMPUS.policePhone,
  ]);
});
