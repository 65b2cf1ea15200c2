import { applyQuietMode, scheduleQuietExpiry, sendQuietPeriod } from '../actions/quiet.js';
import { isQuietAtom } from '../atoms/quiet.js';

export const quietFeature = {
  subscribe: (store) => [store.sub(isQuietAtom, () => applyQuietMode(store))],
  onLaunch(store) {
    applyQuietMode(store);
    scheduleQuietExpiry(store);
  },
  onForeground: scheduleQuietExpiry,
  outboxTypes: { quietPeriod: { send: sendQuietPeriod, isUrgent: true } },
};
