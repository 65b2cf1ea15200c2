import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  isPageDue,
  listReachedSteps,
  listRecipients,
} from '../../../server/src/escalation/rules.js';
import { expectProperty } from '../../support/assertions.js';

const DURATION_S = 360;

/** Returns, by recipient, the seconds at which it is paged if nobody acknowledges. */
function simulatePages({ steps = [], alarmTimesS = [0], dutyDevices = [] }) {
  const alarms = alarmTimesS.map((timeS, id) => ({ id, startedAt: new Date(timeS * 1000) }));
  const recipients = listRecipients({
    steps: steps.map((step) => ({ addresses: [], dutyDeviceIds: [], ...step })),
    dutyDevices,
    dutyMailbox: 'mailbox',
    canPush: true,
  });
  const timesByRecipient = {};
  for (const recipient of recipients) {
    timesByRecipient[recipient.id] = [];
    let latestPage;
    for (let timeS = 0; timeS < DURATION_S; timeS += 1) {
      const now = new Date(timeS * 1000);
      const reachedSteps = listReachedSteps(recipient, alarms, now);
      if (isPageDue(reachedSteps, latestPage, now)) {
        latestPage = { queuedAt: now, alarmKeys: reachedSteps.map(({ key }) => key) };
        timesByRecipient[recipient.id].push(timeS);
      }
    }
  }
  return timesByRecipient;
}

const TWO_STEPS = [
  { delayS: 10, addresses: ['patrol'] },
  { delayS: 90, addresses: ['chief'] },
];
const alarmTimes = fc.array(fc.nat(240), { minLength: 1, maxLength: 12 });

test('steps count from the alarm, and only the last repeats', () => {
  assert.deepEqual(simulatePages({ steps: TWO_STEPS }), {
    patrol: [10],
    chief: [90, 210, 330],
    mailbox: [30],
  });
});

test('with no steps the duty mailbox repeats', () => {
  assert.deepEqual(simulatePages({}), { mailbox: [30, 150, 270] });
});

test('the step before an unreachable last step repeats', () => {
  const { patrol } = simulatePages({
    steps: [TWO_STEPS[0], { delayS: 90, dutyDeviceIds: ['phone'] }],
    dutyDevices: [{ id: 'phone', problem: 'noPushToken' }],
  });

  assert.deepEqual(patrol, [10, 130, 250]);
});

test('a duty mailbox that is also in a step gets one mail', () => {
  const { mailbox } = simulatePages({ steps: [{ delayS: 30, addresses: ['mailbox'] }] });

  assert.deepEqual(mailbox, [30, 150, 270]);
});

test('no recipient is paged twice within a minute', () =>
  expectProperty(
    fc.property(alarmTimes, (alarmTimesS) =>
      Object.values(simulatePages({ steps: TWO_STEPS, alarmTimesS })).every((timesS) =>
        timesS.slice(1).every((timeS, index) => timeS - timesS[index] >= 60)
      )
    ),
    30
  ));

test('each alarm is paged within a minute of its step', () =>
  expectProperty(
    fc.property(alarmTimes, (alarmTimesS) => {
      const { patrol } = simulatePages({ steps: TWO_STEPS, alarmTimesS });
      return alarmTimesS
        .map((timeS) => timeS + TWO_STEPS[0].delayS)
        .every((dueS) => patrol.some((timeS) => timeS >= dueS && timeS < dueS + 60));
    }),
    30
  ));
