import { requestJson } from './client.js';

export function getWalkUrl(walkId, actionName) {
  return `/device/walks/${walkId}/${actionName}`;
}

export function postWalk(api, invitation) {
  return requestJson(api, { method: 'POST', url: '/walks', data: invitation });
}

/** Resolves with undefined when the device has no walk. */
export async function fetchNewestWalk(api) {
  const walks = await requestJson(api, { url: '/device/walks', params: { limit: 1 } });
  return walks[0];
}

/** `actionName` is 'start', 'extend', 'arrive' or 'cancel'. */
export function postWalkAction(api, { walkId, actionName, data }) {
  return requestJson(api, { method: 'POST', url: getWalkUrl(walkId, actionName), data });
}
