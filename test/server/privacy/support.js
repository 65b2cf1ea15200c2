import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

import {
  createActiveWalk,
  createPoint,
  postAlert,
  postHelpRequest,
  postTip,
  postWalkPoints,
  putCheckIn,
} from '../../support/records.js';

/** Creates a device with every kind of record. Its texts, except the help request's, hold `marker`. */
export async function createDeviceWithRecords({
  registerDevice,
  dispatcher,
  advanceClock,
  drainJobs,
}) {
  const marker = randomUUID();
  const device = await registerDevice({ pushToken: marker, platform: 'ios' });
  const { body: enrollment } = await dispatcher.post('/staff/test-devices', { label: 'Desk' });
  await device.post('/device/test-enrollment', enrollment);
  await device.post('/recipients', { name: marker, channel: 'sms', value: '555-0142' });
  await device.post('/shares', { id: randomUUID(), type: 'imOk', recipient: '', message: marker });

  const { body: alert } = await postAlert(dispatcher);
  await device.post('/device/alert-receipts', { alertIds: [alert.id] });
  await putCheckIn(device, alert.id, { room: marker });

  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'gray' } });
  const { body: tip } = await postTip(device, {
    description: marker,
    photo: await image.jpeg().toBuffer(),
  });

  const { body: chat } = await device.post('/conversations');
  await device.post(`/conversations/${chat.id}/messages`, { body: marker });
  await dispatcher.post(`/staff/conversations/${chat.id}/messages`, { body: marker });

  const walk = await createActiveWalk(device);
  await postWalkPoints(device, walk, [createPoint()]);

  const { body: helpRequest } = await postHelpRequest(device, createPoint());
  await dispatcher.post(`/staff/help-requests/${helpRequest.id}/mute`);
  // A periodic task queues the walk's push.
  await advanceClock(0);
  await drainJobs();
  return { device, marker, alert, tip, walk, helpRequest };
}
