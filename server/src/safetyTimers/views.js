// What the member sees of a safety timer. Staff have no view of one.
import { listDeviceTimers, listTimerPoints } from './queries.js';

export function toTimerView({ clock }, { id, state, dueAt, helpRequestId }) {
  return { id, state, dueAt, helpRequestId, serverTime: clock.getCurrentTime() };
}

export async function getDeviceTimers(context, deviceId) {
  const timers = await listDeviceTimers(context.pool, deviceId);
  return timers.map((timer) => toTimerView(context, timer));
}

export async function* exportDeviceTimers(context, deviceId) {
  for (const timer of await listDeviceTimers(context.pool, deviceId)) {
    const points = await listTimerPoints(context.pool, timer.id);
    yield { ...toTimerView(context, timer), ...timer.details, points };
  }
}
