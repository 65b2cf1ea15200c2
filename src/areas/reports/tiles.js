import { CHAT_KEY } from '../../state/atoms/conversations.js';
import { selectUnreadCount } from '../../state/selectors/conversations.js';
import { selectPendingCount } from '../../state/selectors/outbox.js';

export const TILES = [
  {
    name: 'reportTip',
    icon: 'message-alert',
    screen: 'ReportTip',
    badgeCountAtom: selectPendingCount('tip'),
  },
  { name: 'chat', icon: 'forum', screen: 'Chat', badgeCountAtom: selectUnreadCount(CHAT_KEY) },
];
