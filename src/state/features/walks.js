import { getWalkUrl } from '../../api/walks.js';
import { openScreen } from '../actions/navigation.js';
import { syncWalkReminders } from '../actions/walkNotifications.js';
import { appendWalkPath, dismissOldEnding, queueWalkEnd } from '../actions/walkProgress.js';
import {
  receiveWalk,
  receiveWalkEnd,
  refreshOpenWalk,
  sendWalkAction,
  syncWalkTrack,
} from '../actions/walkSync.js';
import { socketStatusAtom } from '../atoms/connection.js';
import { hasSilentRequestAtom } from '../atoms/help.js';
import { isQuietAtom } from '../atoms/quiet.js';
import { isWalkCurrentAtom } from '../atoms/walks.js';
import { walkPhaseAtom } from '../selectors/walks.js';

export const walksFeature = {
  subscribe: (store) => [
    store.sub(socketStatusAtom, () => store.set(isWalkCurrentAtom, false)),
    store.sub(isQuietAtom, () => syncWalkReminders(store)),
    store.sub(hasSilentRequestAtom, () => syncWalkReminders(store)),
  ],
  onLaunch(store) {
    syncWalkTrack(store);
    queueWalkEnd(store);
    dismissOldEnding(store);
  },
  onForeground: dismissOldEnding,
  onResync: refreshOpenWalk,
  onConnectionFailure: refreshOpenWalk,
  frames: { 'walk:state': receiveWalk },
  taps: { walkId: (store) => openScreen(store, 'FriendWalk') },
  outboxTypes: {
    walkEnd: { send: (store, entry) => sendWalkAction(store, entry.payload) },
  },
  trackTypes: {
    walk: {
      getUrl: (store, track) =>
        store.get(walkPhaseAtom) === 'active' ? getWalkUrl(track.id, 'points') : null,
      // A kill between two writes can leave a track without its walk, which this stops.
      onPoints: (store, track, points) =>
        Promise.all([appendWalkPath(store, points), syncWalkTrack(store)]),
      onSent: (store, track, view) => receiveWalk(store, view),
      onEnded: (store, track, error) => receiveWalkEnd(store, track.id, error.details.state),
    },
  },
};
