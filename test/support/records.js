// Creates records through the API, with defaults for the fields that a test does not care about.
import { offsetPosition } from '@quadlight/common/geometry.js';
import { randomUUID } from 'node:crypto';

import { DEMO_CAMPUSES } from '../../dev/demo/campuses.js';

export const [NORTH_CAMPUS] = DEMO_CAMPUSES;
export const WALK_DISTANCE_M = 390;

export function postAlert(staff, fields) {
  return staff.post('/staff/alerts', {
    id: randomUUID(),
    title: 'Gas leak in Science',
    body: 'Leave the building now.',
    severity: 'emergency',
    campusIds: fields?.allCampuses ? undefined : ['north'],
    ...fields,
  });
}

/** `photo` is a Buffer. */
export function postAlertPhoto(staff, photo) {
  const form = new FormData();
  form.append('photo', new Blob([photo]), 'photo.jpg');
  return staff.post('/staff/alert-photos', form);
}

export function postScheduledAlert(staff, fields) {
  return staff.post('/staff/scheduled-alerts', {
    id: randomUUID(),
    title: 'Closed for snow',
    body: 'Classes are cancelled today.',
    severity: 'warning',
    campusIds: ['north'],
    ...fields,
  });
}

export function postTemplate(staff, fields) {
  return staff.post('/staff/alert-templates', {
    name: 'Outage',
    severity: 'warning',
    cleryCategory: 'general',
    title: 'No power',
    body: 'Use the stairs.',
    ...fields,
  });
}

export function postFollowUp(staff, alertId, fields) {
  return staff.post(`/staff/alerts/${alertId}/updates`, {
    id: randomUUID(),
    kind: 'update',
    title: 'Gas leak update',
    body: 'Crews are on site.',
    ...fields,
  });
}

export function postRollCall(staff, alertId, id = randomUUID()) {
  return staff.post(`/staff/alerts/${alertId}/roll-calls`, { id });
}

export function putCheckIn(device, alertId, fields) {
  return device.put(`/device/check-ins/${alertId}`, { status: 'sheltering', ...fields });
}

/** `photo` is a Buffer. */
export function postTip(client, { photo, ...fields } = {}) {
  const form = new FormData();
  const values = {
    id: randomUUID(),
    campusId: 'north',
    category: 'hazard',
    description: 'The lights are out in Lot B.',
    anonymous: false,
    ...fields,
  };
  Object.entries(values).forEach(([name, value]) => form.append(name, value));
  if (photo) {
    form.append('photo', new Blob([photo], { type: 'image/jpeg' }), 'photo.jpg');
  }
  return client.post('/tips', form);
}

export function postHelpRequest(device, fields) {
  return device.post('/help-requests', { id: randomUUID(), kind: 'silent', ...fields });
}

export function postResponder(staff, helpRequestId, fields) {
  const body = { id: randomUUID(), label: 'Unit 12', ...fields };
  return staff.post(`/staff/help-requests/${helpRequestId}/responders`, body);
}

export function postSafetyTimer(device, fields) {
  return device.post('/safety-timers', { id: randomUUID(), durationMs: 600_000, ...fields });
}

export function postWalk(device, fields) {
  return device.post('/walks', {
    id: randomUUID(),
    walkerName: 'Maya',
    watcherName: 'Jordan',
    channel: 'sms',
    watcherValue: '555-555-0142',
    ...fields,
  });
}

/** Resolves to an active walk whose destination is WALK_DISTANCE_M north of the campus center. */
export async function createActiveWalk(device) {
  const { body: walk } = await postWalk(device);
  await device.post(`/walks/${walk.token}/accept`);
  const { lat, lng } = offsetPosition(NORTH_CAMPUS, { northM: WALK_DISTANCE_M });
  const destination = { destLat: lat, destLng: lng, destLabel: 'Lot B' };
  return (await device.post(`/device/walks/${walk.id}/start`, destination)).body;
}

/** Creates a point `northM` north of the campus center, recorded `ageMs` ago. */
export function createPoint({ northM = 0, ageMs = 0, ...fields } = {}) {
  const recordedAt = new Date(Date.now() - ageMs).toISOString();
  return { ...offsetPosition(NORTH_CAMPUS, { northM }), accuracyM: 8, recordedAt, ...fields };
}

export function postWalkPoints(device, walk, points, sentAt = new Date()) {
  return device.post(`/device/walks/${walk.id}/points`, { sentAt, points });
}
