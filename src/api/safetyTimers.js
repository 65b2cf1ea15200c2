import { requestJson } from './client.js';

export function getTimerUrl(timerId) {
  return `/device/safety-timers/${timerId}`;
}

export function postTimer(api, data) {
  return requestJson(api, { method: 'POST', url: '/safety-timers', data });
}

/** Resolves with the device's running and expired timers. */
export function fetchTimers(api) {
  return requestJson(api, { url: '/device/safety-timers' });
}

/** `actionName` is 'end' or 'extend'. */
export function postTimerAction(api, timerId, actionName, data) {
  return requestJson(api, { method: 'POST', url: `${getTimerUrl(timerId)}/${actionName}`, data });
}
