import { requestJson } from './client.js';

/** Opens or resumes the device's chat. */
export function postConversation(api) {
  return requestJson(api, { method: 'POST', url: '/conversations' });
}

/** `since` is inclusive. Without it, the whole conversation is returned. */
export function fetchMessages(api, conversationId, since) {
  return requestJson(api, { url: `/conversations/${conversationId}/messages`, params: { since } });
}

export function postMessage(api, { id, conversationId, body }) {
  const url = `/conversations/${conversationId}/messages`;
  return requestJson(api, { method: 'POST', url, data: { id, body } });
}
