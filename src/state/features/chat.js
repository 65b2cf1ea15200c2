import { resumeChat, sendChatEntry } from '../actions/chat.js';
import { openScreen } from '../actions/navigation.js';

export const chatFeature = {
  pushes: { conversationId: resumeChat },
  taps: { conversationId: (store) => openScreen(store, 'Chat') },
  // Urgent, so that a live conversation never waits for a photo upload.
  outboxTypes: { chatMessage: { send: sendChatEntry, isUrgent: true, reviewScreen: 'Chat' } },
};
