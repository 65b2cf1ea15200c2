import { createStoredAtom } from '../core/storage.js';

/**
 * The device's safety timer, or null.
 *
 * - `id`, `activity`, `place`, `room`: what was started. `place` is `{lat, lng, label}` or null. A
 *   timer recovered from the server has only `id`.
 * - `record`: the server's newest SafetyTimer, or null until the server has confirmed the start. Its
 *   `state` becomes 'missing' if the server no longer has it.
 * - `clockOffsetMs`: the server's clock minus the phone's.
 * - `durationMs`: the time that remained when `record.dueAt` was last changed.
 * - `hasArrived`: the phone has been at `place`.
 * - `endRequestedAtMs`: when the member said "I'm safe", which the server has yet to confirm.
 */
export const safetyTimerAtom = createStoredAtom('safetyTimer', null);

/** The setup's last choices. A null `durationMs` means the suggested one. The note is not kept. */
export const timerPlanAtom = createStoredAtom('timerPlan', {
  activity: 'car',
  destination: null,
  building: null,
  room: '',
  durationMs: null,
});

/** "My car": `{lat, lng, label}` or null. `label` is the name of a nearby building, or null. */
export const parkingSpotAtom = createStoredAtom('parkingSpot', null);
