import { playMessageTone } from '../../ui/sound.js';
import { isMutedAt } from '../helpRequests/helpRequestRules.js';
import { useSocketEvent } from '../live/SocketProvider.jsx';
import { getServerNow } from '../live/serverClock.js';

/** Plays a short tone for each message from a member, unless its help request is muted. */
export function useMessageTone(helpRequests) {
  useSocketEvent('message:new', ({ sender, conversationId }) => {
    const helpRequest = helpRequests.find((record) => record.conversationId === conversationId);
    const isMuted = helpRequest && isMutedAt(helpRequest, getServerNow());
    if (sender === 'user' && !isMuted) {
      playMessageTone();
    }
  });
}
