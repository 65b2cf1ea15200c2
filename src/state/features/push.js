import { registerForPush } from '../actions/device.js';
import { credentialsAtom, handledTapIdsAtom, pushRegistrationAtom } from '../atoms/device.js';
import { getServices } from '../atoms/services.js';
import { emitKeyedEvent } from '../core/events.js';
import { saveStoredValue } from '../core/storedAtoms.js';

const MAX_HANDLED_TAP_COUNT = 200;

function routeNotification(store, tableName, data) {
  Object.entries(data).forEach(([key, value]) => emitKeyedEvent(store, tableName, key, value));
}

/** Ignores a replayed tap. That is the tap that launched the app, which need not be the latest. */
function handleTap(store, { id, data }) {
  const handledIds = store.get(handledTapIdsAtom);
  if (!handledIds.includes(id)) {
    saveStoredValue(store, handledTapIdsAtom, [...handledIds, id].slice(-MAX_HANDLED_TAP_COUNT));
    routeNotification(store, 'taps', data);
  }
}

export const pushFeature = {
  subscribe(store) {
    const { pushGateway } = getServices(store);
    return [
      pushGateway.onMessage((data) => routeNotification(store, 'pushes', data)),
      pushGateway.onTap((tap) => handleTap(store, tap)),
      pushGateway.onTokenChange((registration) => store.set(pushRegistrationAtom, registration)),
      store.sub(credentialsAtom, () => registerForPush(store)),
    ];
  },
  onResync: registerForPush,
  async onReset(store) {
    const { localNotifications } = getServices(store);
    store.set(pushRegistrationAtom, null);
    await localNotifications.cancelAllNotifications();
    await localNotifications.dismissAllNotifications();
  },
};
