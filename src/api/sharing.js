import { requestJson } from './client.js';

export function fetchRecipients(api) {
  return requestJson(api, { url: '/recipients' });
}

export function postRecipient(api, recipient) {
  return requestJson(api, { method: 'POST', url: '/recipients', data: recipient });
}

export function putRecipient(api, { id, ...fields }) {
  return requestJson(api, { method: 'PUT', url: `/recipients/${id}`, data: fields });
}

export function deleteRecipient(api, recipientId) {
  return requestJson(api, { method: 'DELETE', url: `/recipients/${recipientId}` });
}

export function postShareEvent(api, shareEvent) {
  return requestJson(api, { method: 'POST', url: '/shares', data: shareEvent });
}
