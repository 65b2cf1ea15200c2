import { PHOTO_MAX_PIXEL_COUNT, PHOTO_MAX_SIDE_PX } from '@quadlight/common/limits.js';
import sharp from 'sharp';

import { ApiError } from '../infrastructure/errors.js';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

function throwUnsupportedPhoto() {
  const message = 'photo is not a decodable JPEG, PNG, WebP, GIF or AVIF image';
  throw new ApiError(415, 'unsupported_media_type', message, { field: 'photo' });
}

/** Re-encodes the pixels of `bytes` as a JPEG, which drops all metadata and any appended data. */
export async function sanitizePhoto(bytes) {
  if (bytes.length === 0) {
    throwUnsupportedPhoto();
  }
  // The header is read without a pixel limit, so that an oversized image gets its own error.
  const image = sharp(bytes, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwUnsupportedPhoto);
  if (!PHOTO_FORMATS.includes(format)) {
    throwUnsupportedPhoto();
  }
  if (width * height > PHOTO_MAX_PIXEL_COUNT) {
    const message = `photo has ${width}x${height} pixels; the limit is ${PHOTO_MAX_PIXEL_COUNT}`;
    throw new ApiError(413, 'too_large', message, { field: 'photo' });
  }
  return image
    .autoOrient()
    .resize(PHOTO_MAX_SIDE_PX, PHOTO_MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwUnsupportedPhoto);
}
