import { QUIET_DURATION_MS } from '@quadlight/common/helpRequests.js';

import {
  isIncidentQuietAtom,
  isQuietAtom,
  quietUntilMsAtom,
  silentResolutionAtom,
} from './atoms.js';
import { patchDevice } from '../../api/devices.js';
import { createScopedAtom, scheduleAction } from '../core/abortScope.js';
import { getServices } from '../core/services.js';
import { saveStoredValue } from '../core/storage.js';
import { getDeviceApi } from '../device/credentials.js';
import { helpRequestAtom } from '../help/atoms.js';
import { addToOutbox } from '../outbox/actions.js';
import { updateRollCall } from '../rollCalls/actions.js';
import { quietRollCallsAtom } from '../rollCalls/selectors.js';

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

/** Keeps the time of the resolution, because the member can dismiss the request itself. */
export function recordSilentResolution(store) {
  const { kind, state, endedAt } = store.get(helpRequestAtom)?.record ?? {};
  const isRecorded = store.get(silentResolutionAtom)?.resolvedAt === endedAt;
  if (kind === 'silent' && state === 'resolved' && !isRecorded) {
    saveStoredValue(store, silentResolutionAtom, { resolvedAt: endedAt, isQuietEnded: false });
  }
}

/** Also ends the quiet mode of an incident, as `quietForMs: 0` does on the server. */
export function endQuietPeriod(store) {
  for (const { thread } of store.get(quietRollCallsAtom)) {
    updateRollCall(store, thread.id, { isQuietEnded: true });
  }
  saveStoredValue(
    store,
    silentResolutionAtom,
    (resolution) => resolution && { ...resolution, isQuietEnded: true }
  );
  saveQuietPeriod(store, null);
}

export async function sendQuietPeriod(store) {
  const quietForMs = getRemainingMs(store);
  // A period that expired in the outbox must not end the quiet mode of an incident.
  if (quietForMs > 0 || !store.get(isIncidentQuietAtom)) {
    await patchDevice(getDeviceApi(store), { quietForMs });
  }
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
