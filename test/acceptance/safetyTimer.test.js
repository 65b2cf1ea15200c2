import { screen, waitFor } from '@testing-library/react-native';

import { openConsole } from '../support/app/browser.js';
import { getQueuedRequest, listQueue } from '../support/app/help.js';
import { pressButton, terminateApp } from '../support/app/renderApp.js';
import {
  EXPIRY_DELAY_MS,
  listServerTimers,
  renderRunningTimer,
} from '../support/app/safetyTimer.js';
import { server } from '../support/app/server.js';
import { getRoutePosition, walkTo } from '../support/app/walk.js';

const LIBRARY_DISTANCE_M = 65;
const LAST_POSITION = getRoutePosition(LIBRARY_DISTANCE_M);
const NOTE = 'Red jacket, gray Civic';

const listTablesWithPosition = () => server.listTablesContaining(String(LAST_POSITION.lat));

async function walkToLibrary() {
  const app = await renderRunningTimer({ note: NOTE });
  await walkTo(app, LIBRARY_DISTANCE_M);
  await waitFor(async () => expect(await listTablesWithPosition()).toHaveLength(1));
  return app;
}

test('a timer whose phone is switched off alarms the console with its last position', async () => {
  const page = await openConsole();
  const { services } = await walkToLibrary();
  terminateApp(services);
  await server.setReachable(false);

  await server.advanceClock(EXPIRY_DELAY_MS);

  await page
    .getByRole('link', { name: /^Help request/ })
    .filter({ hasText: /Library.*Safety timer ran out/ })
    .click();
  await page.getByText(NOTE).first().waitFor();
  await page.getByText(/Walking to their car.*Check-in was due/).waitFor();
  expect(await getQueuedRequest()).toMatchObject({
    ...LAST_POSITION,
    kind: 'timer',
    isAlarming: true,
  });
});

test('a timer ended in time leaves nothing for staff, and only its id and state in the database', async () => {
  await walkToLibrary();

  await pressButton("I'm safe");
  await screen.findByText('Timer ended. Nobody was told.');
  await server.advanceClock(EXPIRY_DELAY_MS);

  const [timer] = await listServerTimers();
  expect(await listQueue()).toEqual([]);
  expect(Object.values(timer).filter((value) => value !== null)).toEqual([timer.id, 'ended']);
  expect(await server.listTablesContaining(timer.id)).toEqual(['public.safety_timers']);
  expect(await server.listTablesContaining(NOTE)).toEqual([]);
  expect(await listTablesWithPosition()).toEqual([]);
});
