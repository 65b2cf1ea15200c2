import { randomUUID } from 'node:crypto';

export async function openChat(server, profile) {
  const device = await server.registerDevice(profile);
  const { id: conversationId } = (await device.post('/conversations')).body;
  const path = `/conversations/${conversationId}/messages`;
  return {
    device,
    conversationId,
    postMessage: (body = 'Hello') => device.post(path, { id: randomUUID(), body }),
    postReply: (body = 'How can we help?') => server.dispatcher.post(`/staff${path}`, { body }),
    listMessages: async (query = '') => (await device.get(`${path}?${query}`)).body,
    getInboxEntry: async () =>
      (await server.dispatcher.get(`/staff/conversations/${conversationId}`)).body,
  };
}
