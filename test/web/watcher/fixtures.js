import { createActiveWalk, createPoint, postWalk, postWalkPoints } from '../../support/records.js';
import { recordAlarms } from '../../support/web/alarmRecorder.js';
import { expect, test as baseTest } from '../../support/web/fixtures.js';

export { expect };

const PHONE_VIEWPORT = { width: 390, height: 760 };

/** Resolves once the server has the socket of the watcher of `device`'s walk. */
function waitForWatcher(device) {
  return expect.poll(async () => (await device.get('/device/walks')).body[0].isWatched).toBe(true);
}

export function getEmergencyPrompt(page) {
  return page.getByRole('heading', { name: 'Call emergency services' });
}

export const test = baseTest.extend({
  viewport: PHONE_VIEWPORT,

  device: async ({ server }, provideFixture) => provideFixture(await server.registerDevice()),

  alarms: async ({ page }, provideFixture) => provideFixture(await recordAlarms(page)),

  /** Opens the page of a new invitation, and resolves to its walk. */
  openInvitation: ({ page, device }, provideFixture) =>
    provideFixture(async (fields) => {
      const { body: walk } = await postWalk(device, fields);
      await page.goto(walk.url);
      await waitForWatcher(device);
      return walk;
    }),

  /** Opens the page of an active walk that has `points`, and resolves to the walk. */
  openActiveWalk: ({ page, device }, provideFixture) =>
    provideFixture(async (points = [createPoint()]) => {
      const walk = await createActiveWalk(device);
      if (points.length > 0) {
        await postWalkPoints(device, walk, points);
      }
      await page.goto(walk.url);
      await waitForWatcher(device);
      return walk;
    }),
});
