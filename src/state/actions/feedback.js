import { toastAtom } from '../atoms/overlays.js';

/** Shows the text at `textKey` for a few seconds, over any screen. */
export function showToast(store, textKey, values) {
  store.set(toastAtom, { textKey, values });
}
