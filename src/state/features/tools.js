import {
  checkScheduledFakeCall,
  declineFakeCallInBackground,
  ringFakeCall,
} from '../actions/fakeCall.js';
import { stopTools } from '../actions/tools.js';
import { isForegroundAtom } from '../atoms/lifecycle.js';
import { isQuietAtom } from '../atoms/quiet.js';

function stopToolsIfQuiet(store) {
  if (store.get(isQuietAtom)) {
    stopTools(store);
  }
}

export const toolsFeature = {
  subscribe: (store) => [
    store.sub(isQuietAtom, () => stopToolsIfQuiet(store)),
    store.sub(isForegroundAtom, () => declineFakeCallInBackground(store)),
  ],
  onLaunch: checkScheduledFakeCall,
  onForeground: checkScheduledFakeCall,
  onReset: stopTools,
  taps: { fakeCallerName: ringFakeCall },
};
