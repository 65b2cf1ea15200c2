import { QUIET_DURATION_MS } from '@quadlight/common/helpRequests.js';

import { getDeviceApi } from './credentials.js';
import { addToOutbox } from './outbox.js';
import { patchDevice } from '../../api/devices.js';
import { isQuietAtom, quietUntilMsAtom } from '../atoms/quiet.js';
import { getServices } from '../atoms/services.js';
import { createSessionAtom, scheduleAction } from '../core/session.js';
import { saveStoredValue } from '../core/storedAtoms.js';

const expiryAtom = createSessionAtom(() => ({ timer: null }));

/** The upper limit applies after the phone's clock was set back. */
function getRemainingMs(store) {
  const remainingMs = (store.get(quietUntilMsAtom) ?? 0) - Date.now();
  return Math.min(Math.max(0, remainingMs), QUIET_DURATION_MS);
}

/** The server's period ends by itself, so this sends nothing. */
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
