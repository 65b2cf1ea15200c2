import { syncDevice } from '../actions/device.js';
import { campusesAtom } from '../selectors/directory.js';
import { deviceSettingsAtom, isOnboardedAtom } from '../selectors/profile.js';

function syncOnboardedDevice(store) {
  if (store.get(isOnboardedAtom)) {
    syncDevice(store);
  }
}

export const deviceFeature = {
  subscribe: (store) => [
    store.sub(deviceSettingsAtom, () => syncOnboardedDevice(store)),
    store.sub(campusesAtom, () => syncOnboardedDevice(store)),
  ],
  onResync: syncDevice,
  // A refused socket gives no reason. Only a request reveals that the token is no longer known.
  onConnectionFailure: syncDevice,
};
