import { uploadPoints } from '../actions/trackPoints.js';
import { reconcileTracker, watchLocationSwitch } from '../actions/tracks.js';
import { isLocationGrantedAtom } from '../selectors/position.js';

/**
 * Serves the `trackTypes` of other features. A type may have a text for Android's notification
 * at `tracking.notifications.<type>.{title,body}`, and these handlers, which can run with no screen:
 *
 * - `getUrl(store, track)`: the route for its points, or null to keep them buffered for now.
 * - `onPoints?(store, track, points)`: new points were recorded.
 * - `onSent?(store, track, responseBody)`: the server has accepted a batch.
 * - `onEnded?(store, track, error)`: the server answered 404 or 410, which stopped the track.
 */
export const trackingFeature = {
  subscribe: (store) => [
    store.sub(isLocationGrantedAtom, () => reconcileTracker(store)),
    watchLocationSwitch(store),
  ],
  onLaunch: reconcileTracker,
  onForeground: reconcileTracker,
  onResync: uploadPoints,
  // It runs asynchronously, by when the reset has erased the tracks.
  onReset: reconcileTracker,
};
