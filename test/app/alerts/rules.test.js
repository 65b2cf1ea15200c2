import { groupAlertThreads } from '@quadlight/common/alerts.js';
import { DAY_MS, MINUTE_MS } from '@quadlight/common/time.js';

import { findUnseenEmergency, selectClosingThreads } from '../../../src/state/alerts/rules.js';
import { createAlert } from '../../support/app/alerts.js';

const LOCKDOWN = createAlert({ id: 'lockdown', severity: 'emergency', ageMs: MINUTE_MS });
const FIRE = createAlert({ id: 'fire', severity: 'emergency' });
const EXPIRED = createAlert({ id: 'expired', severity: 'emergency', ageMs: 2 * DAY_MS });
const DRILL = createAlert({ id: 'drill', severity: 'emergency', mode: 'drill' });
const WARNING = createAlert({ id: 'warning', severity: 'warning' });
const NOTICE = createAlert({ id: 'notice', ageMs: MINUTE_MS });
const ALL_CLEAR = createAlert({ id: 'closing', kind: 'allClear', parentId: 'lockdown' });
const CANCEL = { ...ALL_CLEAR, kind: 'cancel' };

test.each([
  ['a drill fills the screen', [DRILL], [], DRILL],
  ['a warning does not', [WARNING], [], undefined],
  ['an expired emergency does not', [EXPIRED], [], undefined],
  ['an ended emergency does not', [LOCKDOWN, ALL_CLEAR], [], undefined],
  ['a drill does not during a real emergency', [LOCKDOWN, DRILL], ['lockdown'], undefined],
  ['an older emergency follows a closed one', [LOCKDOWN, FIRE], ['fire'], LOCKDOWN],
])('%s', (_, alerts, seenIds, expectedAlert) => {
  const alert = findUnseenEmergency(groupAlertThreads(alerts), { seenIds, now: Date.now() });

  expect(alert).toBe(expectedAlert);
});

test.each([
  ['an all-clear is hidden during another real emergency', [LOCKDOWN, ALL_CLEAR, FIRE], 0],
  ['an all-clear shows beside a drill and a warning', [LOCKDOWN, ALL_CLEAR, DRILL, WARNING], 1],
  ["an emergency's cancellation shows", [LOCKDOWN, CANCEL], 1],
  ["a notice's cancellation does not show", [NOTICE, { ...CANCEL, parentId: 'notice' }], 0],
])('%s', (_, alerts, expectedCount) => {
  const options = { undismissedIds: ['closing'], now: Date.now() };

  expect(selectClosingThreads(groupAlertThreads(alerts), options)).toHaveLength(expectedCount);
});

test("a drill's all-clear does not return after a later real emergency", () => {
  const threads = groupAlertThreads([
    createAlert({ id: 'drill', mode: 'drill', ageMs: 4000 }),
    createAlert({
      id: 'drillEnd',
      parentId: 'drill',
      kind: 'allClear',
      mode: 'drill',
      ageMs: 3000,
    }),
    createAlert({ id: 'fire', severity: 'emergency', ageMs: 2000 }),
    createAlert({ id: 'fireEnd', parentId: 'fire', kind: 'allClear' }),
  ]);
  const options = { undismissedIds: ['drillEnd', 'fireEnd'], now: Date.now() };

  expect(selectClosingThreads(threads, options)).toMatchObject([{ id: 'fire' }]);
});
