import { createWalkingDirectionsUrl } from '@quadlight/common/mapLinks.js';

import { showToast } from './feedback.js';
import { requestedRouteAtom } from '../atoms/overlays.js';
import { getServices } from '../atoms/services.js';

/** Opens a screen from outside a component, as soon as the navigator is ready. */
export function openScreen(store, name, params) {
  store.set(requestedRouteAtom, { name, params });
}

export async function openWalkingDirections(store, destination) {
  const { links, config } = getServices(store);
  const isOpened = await links.openUrl(createWalkingDirectionsUrl(destination, config.platform));
  if (!isOpened) {
    showToast(store, 'map.noMapsApp');
  }
}
