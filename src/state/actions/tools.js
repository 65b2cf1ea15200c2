import { cancelScheduledFakeCall, endFakeCall } from './fakeCall.js';
import { showToast } from './feedback.js';
import { requestPermission } from './permissions.js';
import { getServices } from '../atoms/services.js';
import { isLightOnAtom, isSirenOnAtom, isSirenPausedAtom } from '../atoms/tools.js';
import { i18nAtom } from '../selectors/language.js';

/** The screen is the light until the camera permission, which the torch needs, is granted. */
export function turnOnLight(store) {
  store.set(isLightOnAtom, true);
  if (getServices(store).torch.isAvailable) {
    requestPermission(store, 'camera');
  }
}

export function turnOffLight(store) {
  store.set(isLightOnAtom, false);
}

export async function startSiren(store) {
  store.set(isSirenOnAtom, true);
  store.set(isSirenPausedAtom, false);
  try {
    await getServices(store).audio.startSiren({
      title: store.get(i18nAtom).t('alarm.title'),
      onPauseChange: (isPaused) => store.set(isSirenPausedAtom, isPaused),
    });
  } catch {
    // iOS refuses to play during a phone call.
    store.set(isSirenOnAtom, false);
    showToast(store, 'alarm.failed');
  }
}

export function stopSiren(store) {
  const { audio, crashReporter } = getServices(store);
  store.set(isSirenOnAtom, false);
  audio.stopSiren().catch(crashReporter.reportError);
}

/** Ends everything in the Toolbox that makes, or is going to make, sound or light. */
export function stopTools(store) {
  turnOffLight(store);
  stopSiren(store);
  cancelScheduledFakeCall(store);
  endFakeCall(store);
}
