import { advanceTimers } from '../../support/app/environment.js';
import { COUNTDOWN_MS, expectQueuedRequest, waitForStatus } from '../../support/app/help.js';
import { pressButton } from '../../support/app/renderApp.js';
import {
  getRoutePosition,
  listServerPath,
  prepareActiveWalk,
  walkTo,
} from '../../support/app/walk.js';
import { openFriendWalk } from '../../support/app/walkScreens.js';

let app;

beforeEach(async () => {
  app = await openFriendWalk(prepareActiveWalk);
  await pressButton("Can't talk? Send for help");
  await advanceTimers(COUNTDOWN_MS);
  await waitForStatus('noConsole');
});

test('one fix reaches both the walk and a help request that was sent during it', async () => {
  await walkTo(app, 40);

  await expectQueuedRequest(getRoutePosition(40));
  expect((await listServerPath()).at(-1)).toBe(40);
});

test('a point schedules no reminder while the silent request is open', async () => {
  await walkTo(app, 40);

  expect(app.services.localNotifications.scheduledNotifications).toEqual([]);
});
