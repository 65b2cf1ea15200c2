import { requestJson } from './client.js';

export function putCheckIn(api, alertId, checkIn) {
  return requestJson(api, { method: 'PUT', url: `/device/check-ins/${alertId}`, data: checkIn });
}
