import { requestedRouteAtom } from '../atoms/overlays.js';

/** Opens a screen from outside a component, as soon as the navigator is ready. */
export function openScreen(store, name, params) {
  store.set(requestedRouteAtom, { name, params });
}
