import { isQuietAtom } from '../atoms/quiet.js';
import { getServices } from '../atoms/services.js';

/** `kind` is 'selection', 'impact', 'success' or 'warning'. */
export function playHaptic(store, kind) {
  if (!store.get(isQuietAtom)) {
    getServices(store).haptics.playFeedback(kind);
  }
}
