import { TIMER_REMINDER_ID, TIMER_REMINDER_LEAD_TIME_MS } from '@quadlight/common/safetyTimers.js';

import { safetyTimerAtom } from './atoms.js';
import { getRemainingMs, isTimerRunning } from './rules.js';
import { getServices } from '../core/services.js';
import { createSyncAction } from '../core/syncAction.js';
import { i18nAtom } from '../profile/selectors.js';
import { isQuietAtom } from '../quiet/atoms.js';

const UPDATE_NOTIFICATION_ID = 'safetyTimerUpdate';
const REMINDERS = [
  { id: TIMER_REMINDER_ID, status: 'dueSoon', leadTimeMs: TIMER_REMINDER_LEAD_TIME_MS },
  { id: 'safetyTimerDeadline', status: 'due', leadTimeMs: 0 },
];

function scheduleNotification(store, timer, { status, ...options }) {
  const { t } = store.get(i18nAtom);
  const isQuiet = store.get(isQuietAtom);
  return getServices(store).localNotifications.scheduleNotification({
    title: t(`safetyTimer.statuses.${status}.title`),
    body: t(`safetyTimer.statuses.${status}.message`),
    data: { safetyTimerId: timer.id },
    sound: isQuiet ? 'none' : 'default',
    isTimeSensitive: !isQuiet,
    ...options,
  });
}

async function syncReminder(store, { id, status, leadTimeMs }) {
  const timer = store.get(safetyTimerAtom);
  const delayMs = isTimerRunning(timer) ? getRemainingMs(timer, Date.now()) - leadTimeMs : Infinity;
  const isAlreadyDue = delayMs <= 0;
  if (isAlreadyDue) {
    return;
  }
  await getServices(store).localNotifications.cancelNotification(id);
  if (delayMs < Infinity) {
    await scheduleNotification(store, timer, { id, status, delayMs });
  }
}

/** Makes the scheduled and shown notifications match the timer and quiet mode. */
export const syncTimerReminders = createSyncAction(async (store) => {
  await Promise.all(REMINDERS.map((reminder) => syncReminder(store, reminder)));
  if (!store.get(safetyTimerAtom)) {
    await getServices(store).localNotifications.cancelNotification(UPDATE_NOTIFICATION_ID);
  }
});

/** Shows the texts of `status` to a member who is not looking at the app. */
export async function notifyTimerStatus(store, timer, status) {
  const { appState, crashReporter } = getServices(store);
  if (!appState.isForeground()) {
    const notification = { id: UPDATE_NOTIFICATION_ID, status, delayMs: 0 };
    await scheduleNotification(store, timer, notification).catch(crashReporter.reportError);
  }
}
