// These functions run in a worker thread, because a message can hold 100,000 polygon vertices.
import { matchArea } from './matchArea.js';
import { parseCapMessage } from './parseCapMessage.js';
import { ApiError } from '../../infrastructure/errors.js';

export { parseFeed } from './parseFeed.js';

/** Returns `{message}`, with each area matched to `campuses`, or `{refusal}`. */
export function readCapMessage({ bytes, charset, campuses }) {
  try {
    const message = parseCapMessage(bytes, charset);
    const infos = message.infos.map((info) => ({ ...info, area: matchArea(info, campuses) }));
    return { message: { ...message, infos } };
  } catch (error) {
    // A thrown error would lose its class and code on the way to the main thread.
    if (error instanceof ApiError) {
      return { refusal: error.toJSON() };
    }
    throw error;
  }
}
