import { CHAT_KEY } from '../../state/atoms/conversations.js';
import { selectUnreadCount } from '../../state/selectors/conversations.js';

export const TILES = [
  { name: 'chat', icon: 'forum', screen: 'Chat', badgeCountAtom: selectUnreadCount(CHAT_KEY) },
];
