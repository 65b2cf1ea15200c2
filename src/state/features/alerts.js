import { scheduleReceipts } from '../actions/alertReceipts.js';
import { openAlert, refreshAlerts, refreshAlertsSilently } from '../actions/alertRefresh.js';
import { receiveAlert, receiveAlertCopy, storeAlertCopy } from '../actions/alerts.js';
import { followedCampusIdsAtom } from '../selectors/profile.js';

export const alertsFeature = {
  subscribe: (store) => [store.sub(followedCampusIdsAtom, () => refreshAlertsSilently(store))],
  onForeground: refreshAlertsSilently,
  onResync(store) {
    refreshAlerts(store);
    scheduleReceipts(store);
  },
  // On a network that blocks sockets, this polls at the pace of the reconnect backoff.
  onConnectionFailure: refreshAlerts,
  // Until the server knew of a newly followed campus, the socket did not carry its alerts.
  onDeviceUpdate: refreshAlerts,
  frames: { 'alert:new': receiveAlert },
  pushes: { alertId: refreshAlerts, alertCopy: receiveAlertCopy },
  taps: { alertId: openAlert, alertCopy: storeAlertCopy },
};
