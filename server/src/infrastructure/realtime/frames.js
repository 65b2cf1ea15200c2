import { idSchema } from '@quadlight/common/schemas/fields.js';
import * as z from 'zod';

import { serializeFrame, writeFrame } from './hub.js';
import { ApiError } from '../errors.js';
import { toApiError } from '../http/errorHandler.js';
import { createClientLimit } from '../limits/clientLimit.js';

function parseJson(bytes) {
  try {
    return JSON.parse(bytes);
  } catch {
    throw new ApiError(400, 'invalid_request', 'Frame is not valid JSON');
  }
}

/** Returns `receiveFrame(connection, bytes)`, which calls `handlers[frame.type]` and replies. */
export function createFrameReceiver(context, handlers) {
  const frameSchema = z.object({
    type: z.enum(Object.keys(handlers)),
    data: z.looseObject({}).nullish(),
  });
  const runCall = createClientLimit();

  function callHandler(connection, { type, data }) {
    const handleCall = () => handlers[type](context, connection, data);
    const call = { clientId: connection.ownerTopic, operation: type, isWrite: type !== 'ping' };
    return call.clientId ? runCall(call, handleCall) : handleCall();
  }

  async function handleFrame(connection, bytes) {
    let frame;
    try {
      frame = frameSchema.parse(parseJson(bytes));
      return await callHandler(connection, frame);
    } catch (error) {
      const id = idSchema.safeParse(frame?.data?.id).data;
      return { type: 'error', data: { ...toApiError(error, context.logger).toJSON(), id } };
    }
  }

  /** Handles a connection's frames in order, and stops reading from it while any are waiting. */
  return function receiveFrame(connection, bytes) {
    const { socket, lastFrameRun = Promise.resolve() } = connection;
    // A peer whose access ended can keep sending until the closing handshake times out.
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    socket.pause();
    const frameRun = lastFrameRun.then(async () => {
      const reply = await handleFrame(connection, bytes);
      if (reply) {
        writeFrame(connection, serializeFrame(reply));
      }
      if (connection.lastFrameRun === frameRun) {
        socket.resume();
      }
    });
    connection.lastFrameRun = frameRun;
  };
}
