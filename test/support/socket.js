import { once } from 'node:events';
import { WebSocket } from 'ws';

import { waitUntil } from './waitUntil.js';

/** Opens a socket that records its frames. Rejects when the upgrade is refused. */
export async function openTestSocket(url, headers) {
  const socket = new WebSocket(url.replace(/^http/, 'ws'), { headers });
  const frames = [];
  let closeCode = null;
  socket.on('message', (bytes) => frames.push(JSON.parse(bytes)));
  socket.on('close', (code) => (closeCode = code));
  socket.on('error', () => {});
  await once(socket, 'open');

  const listFrameData = (type) =>
    frames.filter((frame) => frame.type === type).map(({ data }) => data);
  const sendFrame = (type, data) => socket.send(JSON.stringify({ type, data }));

  return {
    socket,
    frames,
    listFrameData,
    sendFrame,
    /** Resolves to the data of the first frame of `type` that satisfies `isExpected`. */
    waitForFrame: (type, isExpected = () => true) =>
      waitUntil(() => listFrameData(type).find(isExpected)),
    waitForClose: () => waitUntil(() => closeCode),
    close: () => socket.terminate(),
  };
}
