import { createWalkingDirectionsUrl } from '@quadlight/common/mapLinks.js';

import { requestedRouteAtom, toastAtom } from './atoms.js';
import { getServices } from '../core/services.js';

// Any other scheme could start an action in another app.
const ALLOWED_URL_PATTERN = /^(https?|mailto|sms|tel):/i;

/** Shows the text at `textKey` for a few seconds, over any screen. */
export function showToast(store, textKey, values) {
  store.set(toastAtom, { textKey, values });
}

/** Opens a screen from outside a component, as soon as the navigator is ready. */
export function openScreen(store, name, params) {
  store.set(requestedRouteAtom, { name, params });
}

export async function openLink(store, url) {
  const isOpened = ALLOWED_URL_PATTERN.test(url) && (await getServices(store).links.openUrl(url));
  if (!isOpened) {
    showToast(store, 'errors.link');
  }
}

export async function openWalkingDirections(store, destination) {
  const { links, config } = getServices(store);
  const isOpened = await links.openUrl(createWalkingDirectionsUrl(destination, config.platform));
  if (!isOpened) {
    showToast(store, 'map.noMapsApp');
  }
}
