import { registerForPush } from '../actions/device.js';
import { credentialsAtom, pushRegistrationAtom } from '../atoms/device.js';
import { getServices } from '../atoms/services.js';
import { emitKeyedEvent } from '../core/events.js';

function routeNotification(store, tableName, data) {
  Object.entries(data).forEach(([key, value]) => emitKeyedEvent(store, tableName, key, value));
}

export const pushFeature = {
  subscribe(store) {
    const { pushGateway } = getServices(store);
    return [
      pushGateway.onMessage((data) => routeNotification(store, 'pushes', data)),
      pushGateway.onTap((data) => routeNotification(store, 'taps', data)),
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
