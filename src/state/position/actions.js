import { getLocalCampusId } from '@quadlight/common/proximity.js';
import { getElapsedMs, MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';
import { atom } from 'jotai';

import { fixStatusAtom, localCampusIdAtom, positionAtom } from './atoms.js';
import {
  freshPositionAtom,
  isLocationGrantedAtom,
  knownPositionAtom,
  knownProximityAtom,
  proximityAtom,
} from './selectors.js';
import { formatPositionMessage } from '../../text/positionMessage.js';
import { getServices } from '../core/services.js';
import { requestPermission } from '../permissions/actions.js';
import { i18nAtom, localeAtom } from '../profile/selectors.js';

const FIX_TIMEOUT_MS = 10 * SECOND_MS;
export const FRESH_FIX_MAX_AGE_MS = MINUTE_MS;

const watchAtom = atom(() => ({ subscriberCount: 0, stopWatch: null }));

function getFixAgeMs(fix) {
  return fix ? getElapsedMs(fix.recordedAt, Date.now()) : Infinity;
}

/** Keeps the newer of `fix` and the known one. `fallbackStatus` applies if neither is fresh. */
function recordFix(store, fix, fallbackStatus = store.get(fixStatusAtom)) {
  // A known fix from the future, after the phone's clock was set back, counts as old.
  if (fix && getFixAgeMs(fix) <= Math.abs(getFixAgeMs(store.get(positionAtom)))) {
    store.set(positionAtom, fix);
  }
  const isFresh = getFixAgeMs(store.get(positionAtom)) <= FRESH_FIX_MAX_AGE_MS;
  store.set(fixStatusAtom, isFresh ? 'fresh' : fallbackStatus);
  const proximity = store.get(proximityAtom);
  if (proximity) {
    store.set(localCampusIdAtom, getLocalCampusId(proximity));
  }
}

/** Asks for one fix, for at most FIX_TIMEOUT_MS. Resolves with the newest known fix, or null. */
export async function refreshPosition(store) {
  const fix = await getServices(store).location.getCurrentFix({ timeoutMs: FIX_TIMEOUT_MS });
  recordFix(store, fix, 'stale');
  return store.get(positionAtom);
}

/** Prompts for the permission if necessary. Resolves with a fresh fix, or null. */
export async function locatePhone(store) {
  const isGranted =
    store.get(isLocationGrantedAtom) || (await requestPermission(store, 'location'));
  recordFix(store, null, 'locating');
  if (isGranted && !store.get(freshPositionAtom)) {
    await refreshPosition(store);
  }
  return store.get(freshPositionAtom);
}

function startWatch(store) {
  const { location } = getServices(store);
  recordFix(store, null, 'locating');
  location.getLastKnownFix().then((fix) => recordFix(store, fix));
  refreshPosition(store);

  const unsubscribe = location.watchFixes((fix) => recordFix(store, fix));
  // `watchFixes` can be silent both at rest and with no signal. `refreshPosition` tells them apart.
  const interval = setInterval(() => {
    if (getFixAgeMs(store.get(positionAtom)) > FRESH_FIX_MAX_AGE_MS / 2) {
      refreshPosition(store);
    }
  }, FIX_TIMEOUT_MS);

  return () => {
    unsubscribe();
    clearInterval(interval);
  };
}

/** Keeps `positionAtom` current until the returned function is called. Callers share one watch. */
export function watchPosition(store) {
  const watch = store.get(watchAtom);
  if (watch.subscriberCount === 0) {
    watch.stopWatch = startWatch(store);
  }
  watch.subscriberCount += 1;

  return () => {
    watch.subscriberCount -= 1;
    if (watch.subscriberCount === 0) {
      watch.stopWatch();
      // Without the watch, a status of 'fresh' would never change to 'stale'.
      store.set(fixStatusAtom, 'locating');
    }
  };
}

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
