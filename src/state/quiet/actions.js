import { QUIET_DURATION_MS } from '@quadlight/common/helpRequests.js';

import { isQuietAtom, quietUntilMsAtom } from './atoms.js';
import { patchDevice } from '../../api/devices.js';
import { createScopedAtom, scheduleAction } from '../core/abortScope.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { getDeviceApi } from '../device/credentials.js';
import { addToOutbox } from '../outbox/actions.js';

const expiryAtom = createScopedAtom(() => ({ timer: null }));

/** Capped at QUIET_DURATION_MS, which it would exceed if the phone's clock was set back. */
function getRemainingMs(store) {
  const remainingMs = (store.get(quietUntilMsAtom) ?? 0) - Date.now();
  return Math.min(Math.max(0, remainingMs), QUIET_DURATION_MS);
}

/** Sends nothing, because the server expires its copy of the period after `quietForMs`. */
function expireQuietPeriod(store) {
  saveStoredValue(store, quietUntilMsAtom, null);
}

/** Timers stall in the background, so this repeats at each foreground. */
export function scheduleQuietExpiry(store) {
  const expiry = store.get(expiryAtom);
  clearTimeout(expiry.timer);
  if (store.get(quietUntilMsAtom) !== null) {
    expiry.timer = scheduleAction(store, expireQuietPeriod, getRemainingMs(store));
  }
}

function saveQuietPeriod(store, quietUntilMs) {
  saveStoredValue(store, quietUntilMsAtom, quietUntilMs);
  addToOutbox(store, { type: 'quietPeriod', subject: 'quietPeriod' });
  scheduleQuietExpiry(store);
}

export function startQuietPeriod(store) {
  saveQuietPeriod(store, Date.now() + QUIET_DURATION_MS);
}

export function endQuietPeriod(store) {
  saveQuietPeriod(store, null);
}

export function sendQuietPeriod(store) {
  return patchDevice(getDeviceApi(store), { quietForMs: getRemainingMs(store) });
}

export function applyQuietMode(store) {
  const { appearance, pushGateway } = getServices(store);
  const isQuiet = store.get(isQuietAtom);
  appearance.setDarkForced(isQuiet);
  pushGateway.setQuiet(isQuiet);
}

/** `kind` is 'selection', 'impact', 'success' or 'warning'. */
export function playHaptic(store, kind) {
  if (!store.get(isQuietAtom)) {
    getServices(store).haptics.playFeedback(kind);
  }
}
