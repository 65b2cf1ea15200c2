import { hasSilentRequestAtom } from '../atoms/help.js';
import { isQuietAtom } from '../atoms/quiet.js';
import { getServices } from '../atoms/services.js';
import { walkAtom } from '../atoms/walks.js';
import { createSyncAction } from '../core/syncAction.js';
import { getCheckInDelayMs, getSignalLossDelayMs, getWalkPhase } from '../rules/walks.js';
import { i18nAtom } from '../selectors/language.js';

// Each accepted point postpones `signalLoss`, so it appears even if the system has killed the app.
const REMINDERS = [
  { id: 'walk-check-in', textName: 'checkIn', getDelayMs: getCheckInDelayMs },
  { id: 'walk-signal-loss', textName: 'signalLoss', getDelayMs: getSignalLossDelayMs },
];
const UPDATE_NOTIFICATION_ID = 'walk-update';

function scheduleNotification(store, { textName, ...options }) {
  const { t } = store.get(i18nAtom);
  const { id: walkId, watcherName } = store.get(walkAtom);
  return getServices(store).localNotifications.scheduleNotification({
    title: t(`walk.${textName}.title`, { watcherName }),
    body: t(`walk.${textName}.message`, { watcherName }),
    data: { walkId },
    sound: store.get(isQuietAtom) ? 'none' : 'default',
    ...options,
  });
}

function canRemind(store) {
  return getWalkPhase(store.get(walkAtom)) === 'active' && !store.get(hasSilentRequestAtom);
}

async function syncReminder(store, { id, textName, getDelayMs }) {
  const delayMs = canRemind(store) ? getDelayMs(store.get(walkAtom), Date.now()) : Infinity;
  const isAlreadyDue = delayMs <= 0;
  if (isAlreadyDue) {
    return;
  }
  await getServices(store).localNotifications.cancelNotification(id);
  if (delayMs < Infinity && canRemind(store)) {
    await scheduleNotification(store, { id, textName, delayMs });
  }
}

/** Makes the scheduled reminders match the walk. A silent help request leaves none. */
export const syncWalkReminders = createSyncAction((store) =>
  Promise.all(REMINDERS.map((reminder) => syncReminder(store, reminder)))
);

/** Shows the texts at `walk.<textName>` to a walker who is not looking at the app. */
export async function notifyWalker(store, textName) {
  const { appState, crashReporter } = getServices(store);
  if (!appState.isForeground() && !store.get(hasSilentRequestAtom)) {
    const notification = { id: UPDATE_NOTIFICATION_ID, textName, delayMs: 0 };
    await scheduleNotification(store, notification).catch(crashReporter.reportError);
  }
}
