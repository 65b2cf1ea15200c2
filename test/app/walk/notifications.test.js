import { MINUTE_MS } from '@quadlight/common/time.js';
import { waitFor } from '@testing-library/react-native';

import { startQuietPeriod } from '../../../src/state/quiet/actions.js';
import { endWalk, extendWalk } from '../../../src/state/walks/actions.js';
import { advanceTimers } from '../../support/app/environment.js';
import {
  createWalker,
  DESTINATION_DISTANCE_M,
  launchInBackground,
  prepareActiveWalk,
  shiftPhoneClock,
  walkTo,
} from '../../support/app/walk.js';

// The route's estimate is 5 minutes, so the walk is due after 20.
const CHECK_IN_DELAY_MINUTES = 15;
const SIGNAL_LOSS_TITLE = "Sam isn't getting your location";

let app;

beforeEach(async () => {
  app = await createWalker();
});

function listScheduled() {
  return app.services.localNotifications.scheduledNotifications;
}

function getDelayMinutes(title) {
  const { delayMs } = listScheduled().find((notification) => notification.title === title);
  return Math.round(delayMs / MINUTE_MS);
}

function expectShownTitles(titles) {
  const { pushGateway } = app.services;
  return waitFor(() =>
    expect(pushGateway.shownNotifications.map(({ title }) => title)).toEqual(titles)
  );
}

test.each([0, -40, 40])(
  '"Still OK?" is scheduled 5 minutes before the due time on a clock that is off by %d minutes',
  async (offsetMinutes) => {
    shiftPhoneClock(offsetMinutes * MINUTE_MS);

    await prepareActiveWalk(app);

    expect(getDelayMinutes('Still OK?')).toBe(CHECK_IN_DELAY_MINUTES);
  }
);

test('an extension schedules the next "Still OK?"', async () => {
  await prepareActiveWalk(app);
  await walkTo(app, 20, { durationMs: CHECK_IN_DELAY_MINUTES * MINUTE_MS });

  await extendWalk(app.store);

  expect(getDelayMinutes('Still OK?')).toBe(10);
});

test('a walker whose app was killed is told after 2 minutes without a point', async () => {
  await prepareActiveWalk(app);
  launchInBackground(app.services);

  await advanceTimers(2 * MINUTE_MS);

  await expectShownTitles([SIGNAL_LOSS_TITLE]);
});

test('each accepted point postpones the signal warning', async () => {
  await prepareActiveWalk(app);
  launchInBackground(app.services);
  await advanceTimers(MINUTE_MS);

  await walkTo(app, 20);
  await advanceTimers(MINUTE_MS);

  expect(app.services.pushGateway.shownNotifications).toEqual([]);
});

test('ending the walk cancels its reminders', async () => {
  await prepareActiveWalk(app);

  await endWalk(app.store, 'arrive');

  expect(listScheduled()).toEqual([]);
});

test('a quiet period silences the reminders that are already scheduled', async () => {
  await prepareActiveWalk(app);

  await startQuietPeriod(app.store);

  await waitFor(() => expect(listScheduled().map(({ sound }) => sound)).toEqual(['none', 'none']));
});

test('a locked phone announces the automatic arrival', async () => {
  await prepareActiveWalk(app);
  app.services.appState.setForeground(false);

  await walkTo(app, DESTINATION_DISTANCE_M);

  await expectShownTitles(["You've arrived"]);
});

test('a locked, offline phone asks "Have you arrived?" once at driving speed', async () => {
  await prepareActiveWalk(app);
  app.services.appState.setForeground(false);
  app.services.network.setOnline(false);

  for (const northM of [-300, -600, -900, -1200]) {
    await walkTo(app, northM);
  }

  await expectShownTitles(['Have you arrived?']);
});
