import { createWalkingDirectionsUrl } from '@quadlight/common/mapLinks.js';

import { showToast } from './feedback.js';
import { getServices } from '../atoms/services.js';

// Any other scheme could start an action in another app.
const ALLOWED_URL_PATTERN = /^(https?|mailto|sms|tel):/i;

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
