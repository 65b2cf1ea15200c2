// Who is paged about which alarm, and when.
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '@quadlight/common/helpRequests.js';
import { getElapsedMs, MINUTE_MS, SECOND_MS, toEpochMs } from '@quadlight/common/time.js';

const MIN_PAGE_INTERVAL_MS = MINUTE_MS;
const PAGE_REPEAT_INTERVAL_MS = 2 * MINUTE_MS;

/**
 * Returns one `{id, label, channel, isDutyMailbox, steps}` for each address and duty device. `id` is
 * the address or the duty device's id, and each of its `steps` is `{delayMs, isRepeating}`.
 *
 * The last step repeats. If it has only unreachable phones, so does the one before it, and so on
 * back to the duty mailbox.
 */
export function listRecipients({ steps, dutyDevices, dutyMailbox, canPush }) {
  const listDevices = (step) => dutyDevices.filter(({ id }) => step.dutyDeviceIds.includes(id));
  const lastReachableIndex = steps.findLastIndex(
    (step) =>
      step.addresses.length > 0 || (canPush && listDevices(step).some(({ problem }) => !problem))
  );
  const recipientsById = new Map();

  function addStep({ id, label = id }, channel, step) {
    if (!recipientsById.has(id)) {
      recipientsById.set(id, { id, label, channel, isDutyMailbox: id === dutyMailbox, steps: [] });
    }
    recipientsById.get(id).steps.push(step);
  }

  steps.forEach((step, index) => {
    const timing = { delayMs: step.delayS * SECOND_MS, isRepeating: index >= lastReachableIndex };
    listDevices(step).forEach((dutyDevice) => addStep(dutyDevice, 'push', timing));
    step.addresses.forEach((address) => addStep({ id: address }, 'mail', timing));
  });
  if (dutyMailbox) {
    const timing = { delayMs: ACKNOWLEDGEMENT_TIMEOUT_MS, isRepeating: lastReachableIndex < 0 };
    addStep({ id: dutyMailbox }, 'mail', timing);
  }
  return [...recipientsById.values()];
}

/** Returns a `{alarm, key, isRepeating}` for each step of `recipient` that an alarm has reached. */
export function listReachedSteps(recipient, alarms, now) {
  return recipient.steps.flatMap(({ delayMs, isRepeating }) =>
    alarms
      .filter(({ startedAt }) => getElapsedMs(startedAt, now) >= delayMs)
      .map((alarm) => {
        const key = [alarm.type, alarm.id, toEpochMs(alarm.startedAt), delayMs].join(':');
        return { alarm, key, isRepeating };
      })
  );
}

function getPageAgeMs(latestPage, now) {
  // The absolute value keeps a clock that was set back from suspending pages.
  return latestPage ? Math.abs(getElapsedMs(latestPage.queuedAt, now)) : Infinity;
}

/** `latestPage` is undefined for a recipient that was never paged. */
export function canPageBeDue(reachedSteps, latestPage, now) {
  return reachedSteps.length > 0 && getPageAgeMs(latestPage, now) >= MIN_PAGE_INTERVAL_MS;
}

export function isPageDue(reachedSteps, latestPage, now) {
  if (!canPageBeDue(reachedSteps, latestPage, now)) {
    return false;
  }
  const elapsedMs = getPageAgeMs(latestPage, now);
  const pagedKeys = new Set(latestPage?.alarmKeys);
  return reachedSteps.some(
    ({ key, isRepeating }) =>
      !pagedKeys.has(key) || (isRepeating && elapsedMs >= PAGE_REPEAT_INTERVAL_MS)
  );
}
