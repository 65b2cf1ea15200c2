import { offsetPosition } from '@quadlight/common/geometry.js';
import { addDuration, MINUTE_MS } from '@quadlight/common/time.js';
import { randomUUID } from 'node:crypto';

import { DEMO_CAMPUSES } from './campuses.js';
import { sendMessage } from '../../server/src/chat/messageService.js';
import { upsertDeviceConversation } from '../../server/src/chat/queries.js';
import { registerDevice } from '../../server/src/devices/service.js';
import { submitHelpRequest } from '../../server/src/helpRequests/service.js';
import { submitTip } from '../../server/src/tips/service.js';
import { addWalkPoints, createWalk, startWalk } from '../../server/src/walks/walkerService.js';
import { answerInvitation } from '../../server/src/walks/watcherService.js';

const [NORTH_CAMPUS] = DEMO_CAMPUSES;

function seedTip(context, device) {
  return submitTip(context, {
    id: randomUUID(),
    deviceId: device.id,
    campusId: device.campusId,
    category: 'hazard',
    description: 'The lights are out along the path behind the Gym.',
    anonymous: false,
    ...offsetPosition(NORTH_CAMPUS, { eastM: 110, northM: -20 }),
  });
}

async function seedChat(context, device) {
  const { id } = await upsertDeviceConversation(
    context.pool,
    device,
    context.clock.getCurrentTime()
  );
  await sendMessage(context, { device }, { conversationId: id, body: 'Is the gym still open?' });
}

async function seedFlaggedWalk(context, device) {
  const { record: walk } = await createWalk(context, device, {
    id: randomUUID(),
    walkerName: 'Maya',
    watcherName: 'Jordan',
    channel: 'sms',
    watcherValue: '(555) 555-0142',
  });
  await answerInvitation(context, walk.token, 'accept');
  const { lat, lng } = offsetPosition(NORTH_CAMPUS, { northM: -70 });
  await startWalk(context, device, walk.id, {
    destLat: lat,
    destLng: lng,
    destLabel: 'Student Center',
  });
  const points = [3, 2, 1, 0].map((stepCount) => ({
    ...offsetPosition(NORTH_CAMPUS, { eastM: 45, northM: 20 + stepCount * 14 }),
    accuracyM: 8,
    recordedAt: addDuration(context.clock.getCurrentTime(), stepCount * -10_000),
  }));
  await addWalkPoints(context, device, walk.id, { points });
}

function seedHelpRequest(context, device) {
  const position = { ...offsetPosition(NORTH_CAMPUS, { eastM: -70 }), accuracyM: 12 };
  return submitHelpRequest(context, device, { id: randomUUID(), kind: 'silent', ...position });
}

const QUEUE_ITEMS = [
  { seedItem: seedTip, ageMs: 14 * MINUTE_MS },
  { seedItem: seedFlaggedWalk, ageMs: 6 * MINUTE_MS },
  { seedItem: seedChat, ageMs: 2 * MINUTE_MS },
  { seedItem: seedHelpRequest, ageMs: 0 },
];

/** Puts one item in each console queue, through the real services on a clock set back by its age. */
export async function seedQueues(context) {
  for (const { seedItem, ageMs } of QUEUE_ITEMS) {
    const clock = { getCurrentTime: () => addDuration(context.clock.getCurrentTime(), -ageMs) };
    const profile = { campusId: NORTH_CAMPUS.id, role: 'student' };
    const { id } = await registerDevice({ ...context, clock }, profile);
    await seedItem({ ...context, clock }, { id, ...profile });
  }
}
