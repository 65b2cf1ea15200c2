import { ApiError } from '../errors.js';

const FIELD_MAX_SIZE_BYTES = 64 * 1024;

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
        const bytes = await part.toBuffer();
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
