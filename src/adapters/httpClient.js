import { SECOND_MS } from '@quadlight/common/time.js';
import { create as createAxios } from 'axios';

// axios has no default timeout. Uploads and background requests override this one.
const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

export function createHttpClient(serverUrl) {
  return createAxios({ baseURL: serverUrl, timeout: DEFAULT_TIMEOUT_MS });
}
