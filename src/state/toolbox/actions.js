import { addDuration, getElapsedMs, MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';

import {
  activeFakeCallAtom,
  fakeCallSettingsAtom,
  isLightOnAtom,
  isSirenOnAtom,
  isSirenPausedAtom,
  scheduledFakeCallAtom,
} from './atoms.js';
import { callPromptAtom } from '../calls/atoms.js';
import { createScopedAtom, scheduleAction } from '../core/abortScope.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { isForegroundAtom } from '../device/atoms.js';
import { isHelpCountdownActiveAtom } from '../help/atoms.js';
import { requestPermission } from '../permissions/actions.js';
import { i18nAtom } from '../profile/selectors.js';
import { isQuietAtom } from '../quiet/atoms.js';
import { openScreen, showToast } from '../ui/actions.js';

export const RING_DURATION_MS = MINUTE_MS;
const FAKE_CALL_NOTIFICATION_ID = 'fakeCall';

const fakeCallTimersAtom = createScopedAtom(() => ({ startTimer: null, ringTimer: null }));

function stopRinging(store) {
  const { audio, haptics, crashReporter } = getServices(store);
  clearTimeout(store.get(fakeCallTimersAtom).ringTimer);
  haptics.stopVibration();
  audio.stopRingtone().catch(crashReporter.reportError);
}

export function answerFakeCall(store) {
  stopRinging(store);
  store.set(activeFakeCallAtom, (call) => call && { ...call, answeredAt: Date.now() });
}

export function endFakeCall(store) {
  stopRinging(store);
  store.set(activeFakeCallAtom, null);
}

export function cancelScheduledFakeCall(store) {
  const { localNotifications, crashReporter } = getServices(store);
  clearTimeout(store.get(fakeCallTimersAtom).startTimer);
  saveStoredValue(store, scheduledFakeCallAtom, null);
  localNotifications.cancelNotification(FAKE_CALL_NOTIFICATION_ID).catch(crashReporter.reportError);
}

export function ringFakeCall(store, callerName) {
  cancelScheduledFakeCall(store);
  // A tapped notification calls this twice: for the tap and for the return to the foreground.
  if (store.get(activeFakeCallAtom)) {
    return;
  }
  const { audio, haptics, crashReporter } = getServices(store);
  store.set(activeFakeCallAtom, { callerName, answeredAt: null });
  store.get(fakeCallTimersAtom).ringTimer = scheduleAction(store, endFakeCall, RING_DURATION_MS);
  openScreen(store, 'IncomingCall');
  haptics.startVibration();
  audio.startRingtone().catch(crashReporter.reportError);
}

/**
 * Waits for the scheduled call, rings it, or drops it if it was missed. It also waits while the
 * member is about to make a real call or send for help.
 */
export function checkScheduledFakeCall(store) {
  const timers = store.get(fakeCallTimersAtom);
  const call = store.get(scheduledFakeCallAtom);
  clearTimeout(timers.startTimer);
  // In the background the notification rings instead.
  if (!call || !store.get(isForegroundAtom)) {
    return;
  }
  const remainingMs = getElapsedMs(Date.now(), call.ringsAt);
  if (remainingMs > 0) {
    timers.startTimer = scheduleAction(store, checkScheduledFakeCall, remainingMs);
  } else if (store.get(callPromptAtom) || store.get(isHelpCountdownActiveAtom)) {
    timers.startTimer = scheduleAction(store, checkScheduledFakeCall, SECOND_MS);
  } else if (remainingMs > -RING_DURATION_MS) {
    ringFakeCall(store, call.callerName);
  } else {
    cancelScheduledFakeCall(store);
  }
}

export function scheduleFakeCall(store, { callerName, delayMs }) {
  const { localNotifications, crashReporter } = getServices(store);
  const ringsAt = addDuration(Date.now(), delayMs).toISOString();
  saveStoredValue(store, fakeCallSettingsAtom, { callerName, delayMs });
  saveStoredValue(store, scheduledFakeCallAtom, { callerName, ringsAt });
  checkScheduledFakeCall(store);
  localNotifications
    .scheduleNotification({
      id: FAKE_CALL_NOTIFICATION_ID,
      title: callerName,
      body: store.get(i18nAtom).t('fakeCall.incoming'),
      data: { fakeCallerName: callerName },
      delayMs,
      sound: 'ringtone',
      isBackgroundOnly: true,
    })
    .catch(crashReporter.reportError);
}

/** As with a real call, locking the phone stops the ringing. */
export function declineFakeCallInBackground(store) {
  if (!store.get(isForegroundAtom) && store.get(activeFakeCallAtom)?.answeredAt === null) {
    endFakeCall(store);
  }
}

/** The torch needs the camera permission. Until it is granted, the app shows a white screen. */
export function turnOnLight(store) {
  store.set(isLightOnAtom, true);
  if (getServices(store).torch.isAvailable) {
    requestPermission(store, 'camera');
  }
}

export function turnOffLight(store) {
  store.set(isLightOnAtom, false);
}

export async function startSiren(store) {
  store.set(isSirenOnAtom, true);
  store.set(isSirenPausedAtom, false);
  try {
    await getServices(store).audio.startSiren({
      title: store.get(i18nAtom).t('alarm.title'),
      onPauseChange: (isPaused) => store.set(isSirenPausedAtom, isPaused),
    });
  } catch {
    // iOS refuses to play during a phone call.
    store.set(isSirenOnAtom, false);
    showToast(store, 'alarm.failed');
  }
}

export function stopSiren(store) {
  const { audio, crashReporter } = getServices(store);
  store.set(isSirenOnAtom, false);
  audio.stopSiren().catch(crashReporter.reportError);
}

/** Ends everything in the Toolbox that makes, or is going to make, sound or light. */
export function stopTools(store) {
  turnOffLight(store);
  stopSiren(store);
  cancelScheduledFakeCall(store);
  endFakeCall(store);
}

export function stopToolsIfQuiet(store) {
  if (store.get(isQuietAtom)) {
    stopTools(store);
  }
}
