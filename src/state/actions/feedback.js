import { areHapticsMutedAtom } from '../atoms/haptics.js';
import { toastAtom } from '../atoms/overlays.js';
import { getServices } from '../atoms/services.js';

/** Shows the text at `textKey` for a few seconds, over any screen. */
export function showToast(store, textKey, values) {
  store.set(toastAtom, { id: getServices(store).createId(), textKey, values });
}

/** `kind` is 'selection', 'impact', 'success', 'warning' or 'error'. */
export function playHaptic(store, kind) {
  if (!store.get(areHapticsMutedAtom)) {
    getServices(store).haptics.playFeedback(kind);
  }
}
