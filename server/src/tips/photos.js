import { PHOTO_MAX_PIXEL_COUNT, PHOTO_MAX_SIDE_PX } from '@quadlight/common/limits.js';
import sharp from 'sharp';

import { ApiError } from '../infrastructure/errors.js';
import { createFairQueue } from '../infrastructure/limits/fairQueue.js';

const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const SMALL_PHOTO_MAX_SIZE_BYTES = 2 * 1024 * 1024;

// The app sends only small photos. Decoding a large one can take 400 MB, so those have their own queue.
const smallPhotoQueue = createFairQueue({ concurrency: 1, maxClientSize: 30, maxSize: 60 });
const largePhotoQueue = createFairQueue({ concurrency: 1, maxClientSize: 2, maxSize: 4 });

// No photo is decoded twice, so the cache would only hold memory.
sharp.cache(false);

function throwUnsupportedPhoto() {
  const message = 'photo is not a decodable JPEG, PNG, WebP, GIF or AVIF image';
  throw new ApiError(415, 'unsupported_media_type', message, { field: 'photo' });
}

function encodeJpeg(image) {
  return image
    .autoOrient()
    .resize(PHOTO_MAX_SIDE_PX, PHOTO_MAX_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwUnsupportedPhoto);
}

/**
 * Re-encodes the pixels of `bytes` as a JPEG, which drops all metadata and any appended data.
 * Senders take turns by `senderAddress`. A staff user's photo has none, and goes first.
 */
export async function sanitizePhoto(bytes, senderAddress) {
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
  const isSmall =
    width * height <= PHOTO_MAX_SIDE_PX ** 2 && bytes.length <= SMALL_PHOTO_MAX_SIZE_BYTES;
  const queue = isSmall ? smallPhotoQueue : largePhotoQueue;
  return senderAddress
    ? queue.runTask(senderAddress, () => encodeJpeg(image))
    : queue.runPriorityTask(() => encodeJpeg(image));
}
