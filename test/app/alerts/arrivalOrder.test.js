import { getThreadStatus } from '@quadlight/common/alerts.js';
import { MINUTE_MS } from '@quadlight/common/time.js';
import * as fc from 'fast-check';

import { receiveAlert } from '../../../src/state/alerts/actions.js';
import { MAX_HISTORY_THREAD_COUNT, mergeAlerts } from '../../../src/state/alerts/rules.js';
import { alertThreadsAtom } from '../../../src/state/alerts/selectors.js';
import { permissionsAtom } from '../../../src/state/permissions/atoms.js';
import { createAlert } from '../../support/app/alerts.js';
import { createPhone, loadStore } from '../../support/app/phone.js';

const ORIGINAL = createAlert({ id: 'original', ageMs: 3 * MINUTE_MS });
const UPDATE = createAlert({
  id: 'update',
  kind: 'update',
  parentId: 'original',
  ageMs: MINUTE_MS,
});
const ALL_CLEAR = createAlert({ id: 'allClear', kind: 'allClear', parentId: 'original' });
const THREAD = [ALL_CLEAR, UPDATE, ORIGINAL];

async function receiveInOrder(alerts) {
  const services = createPhone();
  const store = await loadStore(services);
  store.set(permissionsAtom, { notifications: { status: 'granted' } });
  alerts.forEach((alert) => receiveAlert(store, alert));
  return { threads: store.get(alertThreadsAtom), sentAlerts: services.pushGateway.sentAlerts };
}

test('any arrival order, with repeats, gives the same ended thread', async () => {
  const arrivals = fc.shuffledSubarray([...THREAD, ...THREAD], { minLength: 2 * THREAD.length });
  const property = fc.asyncProperty(arrivals, async (alerts) => {
    const { threads } = await receiveInOrder(alerts);

    expect(threads).toMatchObject([{ alerts: THREAD }]);
    expect(getThreadStatus(threads[0], Date.now())).toBe('allClear');
  });

  await fc.assert(property, { seed: 8, numRuns: 50 });
});

test('an original that arrives after its all-clear raises no notification', async () => {
  const { sentAlerts } = await receiveInOrder([ALL_CLEAR, ORIGINAL]);

  expect(sentAlerts).toMatchObject([{ id: 'allClear' }]);
});

test('a full history drops its oldest thread as a whole', () => {
  const newAlerts = Array.from({ length: MAX_HISTORY_THREAD_COUNT }, (_, index) =>
    createAlert({ id: `new-${index}`, ageMs: -MINUTE_MS })
  );

  const keptIds = mergeAlerts(THREAD, newAlerts).map((alert) => alert.id);

  expect(keptIds.sort()).toEqual(newAlerts.map((alert) => alert.id).sort());
});
