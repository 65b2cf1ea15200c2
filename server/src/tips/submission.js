import { addDuration, DAY_MS } from '@quadlight/common/time.js';
import { toServerTime } from '@quadlight/common/tracking.js';

import { sanitizePhoto } from './photos.js';
import { countPhotosSince, findTip, insertTip, insertTipPhoto } from './queries.js';
import { announceTip } from './service.js';
import { runTransaction } from '../infrastructure/database/pool.js';
import { lockKey } from '../infrastructure/database/rows.js';
import { requireOwnRecord } from '../infrastructure/errors.js';
import { isConsoleConnected } from '../infrastructure/presence/service.js';
import { createReadableCode } from '../infrastructure/tokens.js';

const REF_CODE_LENGTH = 6;

async function hasPhotoQuota({ pool, config }, now) {
  return (await countPhotosSince(pool, addDuration(now, -DAY_MS))) < config.dailyPhotoQuota;
}

async function insertWithUniqueCode(client, fields) {
  const tip = await insertTip(client, { ...fields, refCode: createReadableCode(REF_CODE_LENGTH) });
  return tip ?? insertWithUniqueCode(client, fields);
}

function toConfirmation({ id, refCode, isPhotoOmitted }) {
  return { id, refCode, isPhotoOmitted };
}

/** `deviceId` is null for an anonymous tip. */
export async function submitTip(context, { deviceId, photoBytes, writtenAt, sentAt, ...fields }) {
  const now = context.clock.getCurrentTime();
  const isPhotoAccepted = photoBytes !== undefined && (await hasPhotoQuota(context, now));
  const jpeg = isPhotoAccepted ? await sanitizePhoto(photoBytes) : null;

  return runTransaction(context.pool, async (client) => {
    await lockKey(client, `tip:${fields.id}`);
    const existingTip = await findTip(client, fields.id);
    if (existingTip) {
      const record = toConfirmation(requireOwnRecord(existingTip, deviceId, 'Tip'));
      return { record, isCreated: false };
    }
    const tip = await insertWithUniqueCode(client, {
      ...fields,
      deviceId,
      hasPhoto: isPhotoAccepted,
      isPhotoOmitted: photoBytes !== undefined && !isPhotoAccepted,
      needsEscalation: !(await isConsoleConnected(context, client)),
      writtenAt: writtenAt ? toServerTime(writtenAt, { sentAt, now }) : now,
      createdAt: now,
    });
    if (jpeg) {
      await insertTipPhoto(client, { tipId: tip.id, jpeg });
    }
    await announceTip(client, tip);
    return { record: toConfirmation(tip), isCreated: true };
  });
}
