import { createSocketClient } from '@quadlight/common/socketClient.js';
import { STALE_SINCE_HEADER } from '@quadlight/common/staleResponses.js';

import { ApiError, toApiError } from './errors.js';

const DEFAULT_CONFIG = {
  // An array becomes a repeated parameter: campus=north&campus=south.
  paramsSerializer: { indexes: null },
  validateStatus: (status) => (status >= 200 && status < 300) || status === 304,
};

/** Returns `{request(axiosConfig)}`, which resolves with a response or rejects with an ApiError. */
export function createApiClient({ httpClient, signal, token }) {
  const authHeaders = token ? { Authorization: `Bearer ${token}` } : {};

  return {
    async request(config) {
      const headers = { ...authHeaders, ...config.headers };
      const response = await httpClient
        .request({ ...DEFAULT_CONFIG, signal, ...config, headers })
        .catch((error) => Promise.reject(toApiError(error)));

      if (typeof response.data === 'string' && response.data !== '') {
        throw new ApiError({ code: 'unavailable', message: 'Expected a JSON response body' });
      }
      // A stale response is a failure, so that it is retried and never proves that a record is gone.
      if (response.headers[STALE_SINCE_HEADER]) {
        const message = 'The server answered from memory, because its database did not answer';
        throw new ApiError({ code: 'unavailable', message, staleData: response.data });
      }
      return response;
    },
  };
}

/** Resolves with the response body. */
export async function requestJson(api, config) {
  return (await api.request(config)).data;
}

export function openDeviceSocket({ serverUrl, credentials, ...clientOptions }) {
  const query = `deviceId=${credentials.id}&token=${encodeURIComponent(credentials.token)}`;
  const url = `${serverUrl.replace(/^http/, 'ws')}/ws?${query}`;
  return createSocketClient({ url, ...clientOptions });
}
