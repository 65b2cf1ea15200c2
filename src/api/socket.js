import { createSocketClient } from '@quadlight/common/socketClient.js';

export function openDeviceSocket({ serverUrl, credentials, ...clientOptions }) {
  const query = `deviceId=${credentials.id}&token=${encodeURIComponent(credentials.token)}`;
  const url = `${serverUrl.replace(/^http/, 'ws')}/ws?${query}`;
  return createSocketClient({ url, ...clientOptions });
}
