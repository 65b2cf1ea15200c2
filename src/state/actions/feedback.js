import { toastAtom } from '../atoms/overlays.js';
import { getServices } from '../atoms/services.js';

/** Shows the text at `textKey` for a few seconds, over any screen. */
export function showToast(store, textKey, values) {
  store.set(toastAtom, { id: getServices(store).createId(), textKey, values });
}
