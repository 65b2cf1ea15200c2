import { idSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { serializeFrame, writeFrame } from './hub.js';
import { CHAT_FRAME_HANDLERS } from '../../chat/frames.js';
import { ApiError } from '../errors.js';
import { toApiError } from '../http/errorHandler.js';

// A handler takes `(context, connection, data)` and may resolve to a reply frame.
export const FRAME_HANDLERS = { ping: () => ({ type: 'pong' }), ...CHAT_FRAME_HANDLERS };

const frameSchema = z.object({
  type: z.enum(Object.keys(FRAME_HANDLERS)),
  data: z.looseObject({}).nullish(),
});

function parseFrame(bytes) {
  let value;
  try {
    value = JSON.parse(bytes);
  } catch {
    throw new ApiError(400, 'invalid_request', 'Frame is not valid JSON');
  }
  return frameSchema.parse(value);
}

async function getReply(context, connection, bytes) {
  let frame;
  try {
    frame = parseFrame(bytes);
    return await FRAME_HANDLERS[frame.type](context, connection, frame.data);
  } catch (error) {
    const id = idSchema.safeParse(frame?.data?.id).data;
    return { type: 'error', data: { ...toApiError(error, context.logger).toJSON(), id } };
  }
}

/** Handles a connection's frames in order, and stops reading from it while any are waiting. */
export function receiveFrame(context, connection, bytes) {
  const { socket, lastFrameRun = Promise.resolve() } = connection;
  // A peer whose access ended can keep sending until the closing handshake times out.
  if (socket.readyState !== socket.OPEN) {
    return;
  }
  socket.pause();
  const frameRun = lastFrameRun.then(async () => {
    const reply = await getReply(context, connection, bytes);
    if (reply) {
      writeFrame(socket, serializeFrame(reply));
    }
    if (connection.lastFrameRun === frameRun) {
      socket.resume();
    }
  });
  connection.lastFrameRun = frameRun;
}
