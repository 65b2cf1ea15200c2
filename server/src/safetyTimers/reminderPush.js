// Without the exact-alarm permission, Android may show a local reminder after the deadline, so the
// server pushes one too. It uses no job, whose row would outlast an ended timer.
import { TIMER_REMINDER_ID } from '@quadlight/common/safetyTimers.js';

import { claimDueReminders } from './queries.js';
import { findPushTarget } from '../channels/push/queries.js';
import { pushToDevices } from '../channels/push/service.js';

const REMINDER_TEXT = {
  title: 'Your timer is almost up',
  body: "Tell us you're safe, or add time.",
  translations: {
    es: {
      title: 'Tu temporizador está por terminar',
      body: 'Dinos que estás a salvo o agrega tiempo.',
    },
  },
};

async function pushReminder(context, { id, deviceId, dueAt }, now) {
  const device = await findPushTarget(context.pool, deviceId, now);
  if (device?.platform === 'android' && now < dueAt) {
    const content = {
      ...REMINDER_TEXT,
      id: TIMER_REMINDER_ID,
      data: { safetyTimerId: id },
      expiresAt: dueAt,
    };
    await pushToDevices(context, content, [device]);
  }
}

export async function pushTimerReminders(context) {
  if (context.pushGateway) {
    const now = context.clock.getCurrentTime();
    const timers = await claimDueReminders(context.pool, now);
    await Promise.all(timers.map((timer) => pushReminder(context, timer, now)));
  }
}
