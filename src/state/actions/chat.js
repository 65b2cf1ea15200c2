import { getConversation, linkConversation, syncConversations } from './conversations.js';
import { getDeviceApi } from './credentials.js';
import { sendMessageEntry } from './messages.js';
import { postConversation } from '../../api/conversations.js';
import { ApiError } from '../../api/errors.js';
import { CHAT_KEY } from '../atoms/conversations.js';
import { createSyncAction } from '../core/syncAction.js';

async function linkChat(store) {
  const { id } = await postConversation(getDeviceApi(store));
  await linkConversation(store, CHAT_KEY, id);
}

/** Opens or resumes the device's chat, and fetches the messages that the phone lacks. */
export const resumeChat = createSyncAction(async (store) => {
  await linkChat(store);
  await syncConversations(store);
});

export async function sendChatEntry(store, entry) {
  if (!getConversation(store, CHAT_KEY)) {
    await linkChat(store);
  }
  try {
    await sendMessageEntry(store, entry);
  } catch (error) {
    // The outbox would repeat a 'rate_limit' silently. In the chat, the member is told and retries.
    throw error.code === 'rate_limit'
      ? new ApiError({ code: 'message_limit', message: error.message })
      : error;
  }
}
