import { randomUUID } from 'node:crypto';

import { createClient } from './client.js';

/** Returns the actions of a phone with a `role` from createRole. `sendRequest` acts as its device. */
export function createPhone(serverUrl, { sendRequest, campusId }, role) {
  let helpRequest = null;

  function postMessage(conversationId, body) {
    return sendRequest('POST', `/conversations/${conversationId}/messages`, {
      id: randomUUID(),
      body,
    });
  }

  async function requestHelp() {
    const fields = { id: randomUUID(), ...role.helpRequest, ...role.position };
    helpRequest = await sendRequest('POST', '/help-requests', fields);
    return helpRequest;
  }

  function sendPoint() {
    const sentAt = new Date();
    const points = [{ ...role.position, recordedAt: sentAt }];
    return sendRequest('POST', `/device/help-requests/${helpRequest.id}/points`, {
      sentAt,
      points,
    });
  }

  function sendTip(fields) {
    const form = new FormData();
    const values = { id: randomUUID(), campusId, category: 'suspicious', ...fields };
    Object.entries(values).forEach(([name, value]) => form.append(name, value));
    return (fields.anonymous ? createClient(serverUrl) : sendRequest)('POST', '/tips', form);
  }

  return {
    role,
    requestHelp,
    sendPoint,
    sendTip,
    isTracked: () => helpRequest?.kind === 'silent' && helpRequest.lat !== null,
    sendText: (body = role.text) => postMessage(helpRequest.conversationId, body),
    sendChat: async (body) => postMessage((await sendRequest('POST', '/conversations')).id, body),
    confirmAlerts: (alertIds) => sendRequest('POST', '/device/alert-receipts', { alertIds }),
    sendCheckIn: (alertId) => sendRequest('PUT', `/device/check-ins/${alertId}`, role.checkIn),
  };
}

export async function registerPhone(serverUrl, campusId, role) {
  const { token } = await createClient(serverUrl)('POST', '/device', { campusId, role: 'student' });
  const sendRequest = createClient(serverUrl, { authorization: `Bearer ${token}` });
  return createPhone(serverUrl, { sendRequest, campusId }, role);
}
