import { setImmediate as yieldEventLoop } from 'node:timers/promises';
import PQueue from 'p-queue';

import { ApiError } from '../errors.js';

const FIELD_MAX_SIZE_BYTES = 64 * 1024;

// All uploads together read this many chunks per event loop turn, so that they delay no help request.
const chunkQueue = new PQueue({ concurrency: 4 });

async function readFileBytes(file) {
  const chunks = [];
  for await (const chunk of file) {
    chunks.push(chunk);
    await chunkQueue.add(() => yieldEventLoop());
  }
  return Buffer.concat(chunks);
}

/**
 * Reads a form with at most one file, in any part order. Returns `{fields, file}`, where `file` is
 * `{name, bytes}` or undefined.
 */
export async function readMultipartForm(request, { maxFileSizeBytes }) {
  if (!request.isMultipart()) {
    throw new ApiError(415, 'unsupported_media_type', 'Expected multipart/form-data');
  }
  const limits = { files: 1, fields: 30, fieldSize: FIELD_MAX_SIZE_BYTES };
  const form = { fields: {}, file: undefined };
  try {
    for await (const part of request.parts({ limits: { ...limits, fileSize: maxFileSizeBytes } })) {
      if (part.type === 'file') {
        const bytes = await readFileBytes(part.file);
        // A browser sends a part without a name or content when no file was chosen.
        form.file = part.filename || bytes.length > 0 ? { name: part.filename, bytes } : undefined;
      } else {
        form.fields[part.fieldname] = part.value;
      }
    }
  } catch (error) {
    throw error.statusCode === 413
      ? new ApiError(413, 'too_large', `Expected one file of at most ${maxFileSizeBytes} bytes`)
      : new ApiError(400, 'invalid_request', `Malformed multipart body: ${error.message}`);
  }
  return form;
}
