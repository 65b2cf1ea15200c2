import { createBusyError } from '../errors.js';
import { refuseConnection } from '../http/connections.js';

const MAX_UNFINISHED_SIZE_BYTES = 128 * 1024 * 1024;
const CHECK_INTERVAL_MS = 50;

/**
 * Bounds the memory that the unfinished request bodies of everyone but staff hold together. Past
 * `maxSizeBytes`, those with the highest size × age get a 429. Refusing new uploads instead would
 * let stalled ones block every tip photo.
 */
export function limitUnfinishedUploads(app, maxSizeBytes = MAX_UNFINISHED_SIZE_BYTES) {
  let uploads = [];

  function measureUpload({ socket, startBytes, startMs }) {
    const sizeBytes = socket.bytesRead - startBytes;
    return { socket, sizeBytes, cost: sizeBytes * (performance.now() - startMs) };
  }

  function refuseExcessUploads() {
    uploads = uploads.filter(({ message, socket }) => !message.complete && socket.writable);
    const measurements = uploads
      .map(measureUpload)
      .sort((first, second) => first.cost - second.cost);
    let totalSizeBytes = 0;
    for (const { socket, sizeBytes } of measurements) {
      totalSizeBytes += sizeBytes;
      if (totalSizeBytes > maxSizeBytes) {
        refuseConnection(socket, createBusyError());
        // A client that does not read the refusal must not keep its memory.
        socket.destroy();
      }
    }
  }

  app.addHook('preParsing', async ({ raw: message, headers, staffUser }) => {
    if (headers['content-type'] && !staffUser) {
      const { socket } = message;
      uploads.push({ message, socket, startBytes: socket.bytesRead, startMs: performance.now() });
    }
  });
  const timer = setInterval(refuseExcessUploads, CHECK_INTERVAL_MS);
  app.addHook('onClose', async () => clearInterval(timer));
}
