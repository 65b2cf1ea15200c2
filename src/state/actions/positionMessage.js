import { formatPositionMessage } from '../../text/positionMessage.js';
import { getServices } from '../atoms/services.js';
import { i18nAtom, localeAtom } from '../selectors/language.js';
import { knownPositionAtom, knownProximityAtom } from '../selectors/position.js';

/** Returns the lines of a message for the newest known fix, however old, or null without one. */
export function getPositionMessage(store) {
  const position = store.get(knownPositionAtom);
  if (!position) {
    return null;
  }
  const details = {
    position,
    proximity: store.get(knownProximityAtom),
    serverUrl: getServices(store).config.serverUrl,
    now: Date.now(),
    locale: store.get(localeAtom),
  };
  return formatPositionMessage(details, store.get(i18nAtom).t);
}
