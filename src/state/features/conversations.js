import { receiveReadReceipt, receiveTyping, syncConversations } from '../actions/conversations.js';
import { handleErrorFrame, handleMessageFrame } from '../actions/messages.js';
import { staffTypingAtom } from '../atoms/conversations.js';

/** Keeps every linked conversation current: the chat and those of help requests. */
export const conversationsFeature = {
  onResync: syncConversations,
  // On a network that blocks sockets, this polls at the pace of the reconnect backoff.
  onConnectionFailure: syncConversations,
  onReset: (store) => store.set(staffTypingAtom, {}),
  frames: {
    'message:new': handleMessageFrame,
    error: handleErrorFrame,
    read: receiveReadReceipt,
    typing: receiveTyping,
  },
};
