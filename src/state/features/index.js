import { alertsFeature } from './alerts.js';
import { chatFeature } from './chat.js';
import { connectionFeature } from './connection.js';
import { conversationsFeature } from './conversations.js';
import { deletionFeature } from './deletion.js';
import { deviceFeature } from './device.js';
import { directoryFeature } from './directory.js';
import { helpFeature } from './help.js';
import { outboxFeature } from './outbox.js';
import { pushFeature } from './push.js';
import { quietFeature } from './quiet.js';
import { recipientsFeature } from './recipients.js';
import { sharesFeature } from './shares.js';
import { tipsFeature } from './tips.js';
import { toolsFeature } from './tools.js';
import { trackingFeature } from './tracking.js';
import { walksFeature } from './walks.js';

/**
 * A feature connects events from outside the UI to its actions. Each member is optional, and each
 * handler receives the store first.
 *
 * - `subscribe`: attaches listeners at launch, and returns an array of their unsubscribe functions.
 * - `onLaunch`: the stored state has loaded. `onForeground`: the app is in front again.
 * - `onResync`: events may have been missed, so refetch. It follows a launch, a foreground, a
 *   reconnect and the return of the network, and never runs before onboarding.
 * - `onConnectionFailure`: a socket failed to open.
 * - `onDeviceUpdate`: the server has accepted changed device settings.
 * - `onReset`: the member's data is about to be erased. Stored atoms and files need no handler.
 * - `frames`: `(store, data)` by socket frame type.
 * - `pushes`, `taps`: `(store, value)` by key of a notification's data, on arrival and on a tap.
 * - `trackTypes`: by track type, the handlers that tracking.js describes.
 * - `outboxTypes`: by entry type, `{send(store, entry), onSent?(store, entry, result),
 *   onDiscard?(store, entry), isUrgent?, reviewScreen?}`. `send` must be idempotent. Home shows a
 *   refused entry with the text at `outbox.refused.<type>`, and links to `reviewScreen`.
 */
export const FEATURES = [
  alertsFeature,
  connectionFeature,
  deviceFeature,
  directoryFeature,
  outboxFeature,
  pushFeature,
  helpFeature,
  quietFeature,
  chatFeature,
  conversationsFeature,
  tipsFeature,
  deletionFeature,
  recipientsFeature,
  sharesFeature,
  toolsFeature,
  trackingFeature,
  walksFeature,
];
