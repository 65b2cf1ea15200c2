import { screen, waitFor } from '@testing-library/react-native';

import { CENTRAL_CAMPUS } from '../../support/app/campusMap.js';
import {
  pressButton,
  pressControl,
  renderOnboardedApp,
  restartApp,
  waitForSync,
} from '../../support/app/renderApp.js';
import { server } from '../../support/app/server.js';

test('a campus chosen offline survives a restart and then reaches the server', async () => {
  const { services } = await renderOnboardedApp();
  services.network.setOnline(false);
  await pressButton('North Campus, change campus');
  await pressControl('radio', 'South Campus');

  const { store } = await restartApp(services);
  services.network.setOnline(true);
  await waitForSync(store);

  expect(await server.queryRows('SELECT campus_id FROM devices')).toEqual([{ campusId: 'south' }]);
});

test("on another campus, one tap switches to that campus's police", async () => {
  const { services } = await renderOnboardedApp();
  await services.movePhone(CENTRAL_CAMPUS);

  await pressButton('Switch campus');
  await pressButton('Call College Police');
  await pressButton('Call now');

  expect(services.dialer.dialedNumbers).toEqual([CENTRAL_CAMPUS.policePhone]);
});

test('declining the offer keeps the campus', async () => {
  const { services } = await renderOnboardedApp();
  await services.movePhone(CENTRAL_CAMPUS);

  await pressButton('Not now');

  expect(screen.queryByText("You're at Central Campus")).not.toBeOnTheScreen();
  expect(screen.getByText('North Campus')).toBeOnTheScreen();
});

test('a campus that an admin merges away is followed to its successor', async () => {
  await renderOnboardedApp();

  await server.requestAsStaff('DELETE', '/staff/campuses/north?moveTo=central');

  await waitFor(() => expect(screen.getByText('Central Campus')).toBeOnTheScreen());
});

test('a campus that was chosen offline and then deleted is followed to its successor', async () => {
  const { services } = await renderOnboardedApp();
  services.network.setOnline(false);
  await pressButton('North Campus, change campus');
  await pressControl('radio', 'South Campus');
  await server.requestAsStaff('DELETE', '/staff/campuses/south?moveTo=central');

  services.network.setOnline(true);

  await waitFor(() => expect(screen.getByText('Central Campus')).toBeOnTheScreen());
});
