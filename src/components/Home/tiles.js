import { startPoliceCountdown } from '../../state/calls/actions.js';
import { CHAT_KEY } from '../../state/chat/atoms.js';
import { selectUnreadCount } from '../../state/chat/selectors.js';
import { selectPendingCount } from '../../state/outbox/selectors.js';
import { SHARE_OUTBOXES } from '../../state/sharing/selectors.js';

/**
 * Home's grid, in order. A tile opens `screen` or runs `action(store)`. Its text is at
 * `home.tiles.<name>`, and a longer accessible name may be at `home.tileLabels.<name>`.
 * `badgeCountAtom` puts a count on it, which screen readers get from `home.tileBadges.<name>`.
 */
export const TILES = [
  { name: 'callPolice', icon: 'phone', tone: 'emergency', action: startPoliceCountdown },
  { name: 'friendWalk', icon: 'walk', screen: 'FriendWalk' },
  {
    name: 'reportTip',
    icon: 'message-alert',
    screen: 'ReportTip',
    badgeCountAtom: selectPendingCount('tip'),
  },
  { name: 'chat', icon: 'forum', screen: 'Chat', badgeCountAtom: selectUnreadCount(CHAT_KEY) },
  { name: 'maps', icon: 'map', screen: 'CampusMap' },
  { name: 'toolbox', icon: 'toolbox', screen: 'Toolbox' },
  {
    name: 'shareLocation',
    icon: 'map-marker-radius',
    screen: 'ShareLocation',
    badgeCountAtom: SHARE_OUTBOXES.shareMap.pendingCountAtom,
  },
  {
    name: 'imOk',
    icon: 'check-circle',
    screen: 'ImOk',
    badgeCountAtom: SHARE_OUTBOXES.imOk.pendingCountAtom,
  },
  { name: 'notifications', icon: 'bell', screen: 'NotificationHistory' },
];
