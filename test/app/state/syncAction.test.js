import { RECONNECT_MAX_DELAY_MS } from '@quadlight/common/socketClient.js';

import { ApiError } from '../../../src/api/errors.js';
import { restartAbortScope } from '../../../src/state/core/abortScope.js';
import { getServices } from '../../../src/state/core/services.js';
import { createSyncAction } from '../../../src/state/core/syncAction.js';
import { advanceTimers } from '../../support/app/environment.js';
import { loadStore } from '../../support/app/phone.js';

async function runFailingSync(error) {
  const store = await loadStore();
  const synchronize = jest.fn().mockRejectedValueOnce(error);
  expect(await createSyncAction(synchronize)(store)).toBe(false);
  return { store, synchronize };
}

test('all calls during a run share one more run', async () => {
  const store = await loadStore();
  const laterCalls = [];
  const synchronize = jest.fn().mockImplementationOnce(async () => {
    laterCalls.push(syncAction(store), syncAction(store), syncAction(store));
  });
  const syncAction = createSyncAction(synchronize);

  await syncAction(store);
  await Promise.all(laterCalls);

  expect(synchronize).toHaveBeenCalledTimes(2);
});

test.each([
  ['network', 2],
  ['invalid_request', 1],
])('a sync that fails once with %s runs %i times', async (code, expectedRunCount) => {
  const { synchronize } = await runFailingSync(new ApiError({ code }));

  await advanceTimers(RECONNECT_MAX_DELAY_MS);

  expect(synchronize).toHaveBeenCalledTimes(expectedRunCount);
});

test('no retry outlives its abort scope', async () => {
  const { store, synchronize } = await runFailingSync(new ApiError({ code: 'network' }));

  restartAbortScope(store);
  await advanceTimers(RECONNECT_MAX_DELAY_MS);

  expect(synchronize).toHaveBeenCalledTimes(1);
});

test('a programming error goes to the crash reporter', async () => {
  const error = new TypeError('undefined is not a function');

  const { store } = await runFailingSync(error);

  expect(getServices(store).crashReporter.reportedErrors).toEqual([error]);
});
