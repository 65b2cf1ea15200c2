import { loadAreas } from './areas/service.js';
import { countUnreadEntries } from './feed/queries.js';
import { findIncident, listIncidents } from './queries.js';
import { getRollCallTotals } from './rollCalls/service.js';
import { runTransaction } from '../infrastructure/database/pool.js';
import { pickFields } from '../infrastructure/database/rows.js';
import { requireRecord } from '../infrastructure/errors.js';
import { findHold } from '../records/holds/queries.js';
import { removeHold, storeHold } from '../records/holds/service.js';

const ROLL_CALL_FIELDS = [
  'askedAt',
  'safeCount',
  'shelteringCount',
  'offCampusCount',
  'notAnsweredCount',
];

export async function requireIncident(database, id) {
  return requireRecord(await findIncident(database, id), 'Incident');
}

function toSummary({ campuses, endsAt, ...incident }, now) {
  return { ...incident, campusIds: campuses, endedAt: endsAt <= now ? endsAt : null };
}

export async function getIncidents({ pool, clock }, page) {
  const incidents = await listIncidents(pool, page);
  return incidents.map((incident) => toSummary(incident, clock.getCurrentTime()));
}

export async function getIncidentOverview(context, incident) {
  const { pool, clock } = context;
  const rollCallTotals = await getRollCallTotals(pool, incident.id);
  const areas = await loadAreas(context, incident, rollCallTotals);
  const hold = await findHold(pool, incident.id);
  const sumField = (field) => areas.reduce((sum, area) => sum + area[field], 0);
  return {
    ...toSummary(incident, clock.getCurrentTime()),
    hurtCount: sumField('hurtCount'),
    helpRequestCount: sumField('helpRequestCount'),
    unreadCount: await countUnreadEntries(pool, incident.id),
    rollCall: pickFields(rollCallTotals, ROLL_CALL_FIELDS),
    buildings: areas.map(({ rooms, ...area }) => area),
    hold: hold
      ? { reason: hold.reason, staffName: hold.staffName, createdAt: hold.createdAt }
      : null,
  };
}

function toHoldSubject({ id, title, campuses }) {
  return { id, label: `Incident: ${title}`, campusIds: campuses };
}

export function holdIncident({ pool, clock }, staffUser, incident, reason) {
  const hold = { reason, createdAt: clock.getCurrentTime() };
  return runTransaction(pool, (client) =>
    storeHold(client, staffUser, toHoldSubject(incident), hold)
  );
}

export function releaseIncident({ pool }, staffUser, incident) {
  return runTransaction(pool, (client) => removeHold(client, staffUser, toHoldSubject(incident)));
}
