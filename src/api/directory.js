import { requestJson } from './client.js';

const PARAMS_BY_RESOURCE = { mappoints: { hasFootprints: true } };

/** Returns `{etag, data}` for every campus, or null when `resource` still matches `etag`. */
export async function fetchChangedResource(api, resource, etag) {
  const headers = etag ? { 'If-None-Match': etag } : {};
  const params = PARAMS_BY_RESOURCE[resource];
  const response = await api.request({ url: `/${resource}`, params, headers });
  // The platform's HTTP cache can turn a 304 into a 200.
  const isUnchanged = response.status === 304 || response.headers.etag === etag;
  return isUnchanged ? null : { etag: response.headers.etag ?? null, data: response.data };
}

export function fetchTileManifest(api, campusId) {
  return requestJson(api, { url: '/tiles/manifest', params: { campus: campusId } });
}
