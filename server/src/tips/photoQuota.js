import { addDuration, DAY_MS, SECOND_MS } from '@quadlight/common/time.js';

import { sanitizePhoto } from './photos.js';
import { sumPhotoSizesSince } from './queries.js';
import { createServerRateLimit } from '../infrastructure/rateLimits.js';

// A smaller photo counts as that fraction of one, so that tiny ones cannot use up the quota.
const FULL_PHOTO_SIZE_BYTES = 100_000;
// A campus shares one address, so this is large. The rest stays for everyone else.
const ADDRESS_QUOTA_FRACTION = 0.5;

/** Returns `acceptPhoto(bytes, address)`, which resolves to the JPEG to store, or null past a quota. */
export function createPhotoQuota({ pool, clock, config }) {
  const addressLimit = createServerRateLimit({
    name: 'tipPhotos',
    attemptCount:
      Math.ceil(config.dailyPhotoQuota * ADDRESS_QUOTA_FRACTION) * FULL_PHOTO_SIZE_BYTES,
    windowS: DAY_MS / SECOND_MS,
  });

  async function hasDistrictQuota() {
    const startTime = addDuration(clock.getCurrentTime(), -DAY_MS);
    const sizeBytes = await sumPhotoSizesSince(pool, startTime, FULL_PHOTO_SIZE_BYTES);
    return Math.ceil(sizeBytes / FULL_PHOTO_SIZE_BYTES) < config.dailyPhotoQuota;
  }

  return async function acceptPhoto(bytes, address) {
    if (!(await hasDistrictQuota())) {
      return null;
    }
    const jpeg = await sanitizePhoto(bytes, address);
    try {
      await addressLimit.consumeAttempt(address, Math.min(jpeg.length, FULL_PHOTO_SIZE_BYTES));
      return jpeg;
    } catch (error) {
      if (error.code === 'rate_limit') {
        return null;
      }
      throw error;
    }
  };
}
