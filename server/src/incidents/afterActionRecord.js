import { getElapsedMs, SECOND_MS } from '@quadlight/common/time.js';
import { setImmediate } from 'node:timers/promises';

import { getUnreachedRooms } from './areas/service.js';
import { listAllEntries } from './feed/service.js';
import { getIncidentOverview } from './service.js';
import { loadDistrict } from '../directory/district/service.js';
import { recordAuditEntry } from '../records/audit/service.js';
import { createCsvTimeFormatter } from '../records/csv.js';

const EXPORT_BATCH_SIZE = 200;

const COLUMN_HEADERS = {
  time: 'Time',
  title: 'Event',
  reference: 'Reference',
  place: 'Building',
  room: 'Room',
  staffName: 'Staff',
  body: 'Text',
  alertDelayS: 'Seconds to first alert',
  acknowledgementDelayS: 'Seconds to acknowledgement',
  arrivalDelayS: 'Seconds to arrival',
};

const DELAY_FIELDS_BY_EVENT_TYPE = {
  acknowledged: 'acknowledgementDelayS',
  onScene: 'arrivalDelayS',
};

function getDelayS(startTime, endTime) {
  return Math.max(0, Math.round(getElapsedMs(startTime, endTime) / SECOND_MS));
}

/**
 * Gives the alert its delay from the incident's first help request, if that came before it, and each
 * request's first acknowledgement and first arrival their delays from that request.
 */
function addDelays(incident, entries) {
  const requestTimesById = new Map();
  const measuredKeys = new Set();
  let firstRequestTime = null;

  return entries.map((entry) => {
    const { id, helpRequestId, eventType, createdAt } = entry;
    if (eventType === 'requested') {
      requestTimesById.set(helpRequestId, createdAt);
      firstRequestTime ??= createdAt >= incident.startsAt ? createdAt : null;
    }
    if (id === incident.id && firstRequestTime) {
      return { ...entry, alertDelayS: getDelayS(firstRequestTime, createdAt) };
    }
    const field = DELAY_FIELDS_BY_EVENT_TYPE[eventType];
    const key = `${helpRequestId} ${field}`;
    if (!field || measuredKeys.has(key)) {
      return entry;
    }
    measuredKeys.add(key);
    return {
      ...entry,
      [field]: getDelayS(requestTimesById.get(helpRequestId) ?? createdAt, createdAt),
    };
  });
}

/** Returns null if no entry has `field`. */
function summarizeDelays(entries, field) {
  const delaysS = entries.flatMap((entry) => entry[field] ?? []);
  if (delaysS.length === 0) {
    return null;
  }
  const sortedDelaysS = delaysS.toSorted((first, second) => first - second);
  const middleIndex = (delaysS.length - 1) / 2;
  return {
    count: delaysS.length,
    firstS: delaysS[0],
    medianS: Math.round(
      (sortedDelaysS[Math.floor(middleIndex)] + sortedDelaysS[Math.ceil(middleIndex)]) / 2
    ),
    maxS: sortedDelaysS.at(-1),
  };
}

async function loadRecord(context, staffUser, incident, auditAction) {
  await recordAuditEntry(context.pool, staffUser, {
    action: auditAction,
    subjectId: incident.id,
    summary: incident.title,
    campusIds: incident.campuses,
  });
  const entries = addDelays(incident, await listAllEntries(context, incident));
  return {
    ...(await getIncidentOverview(context, incident)),
    preparedAt: context.clock.getCurrentTime(),
    totalRequestCount: entries.filter(({ eventType }) => eventType === 'requested').length,
    alertDelayS: entries.find(({ id }) => id === incident.id).alertDelayS ?? null,
    acknowledgementDelays: summarizeDelays(entries, 'acknowledgementDelayS'),
    arrivalDelays: summarizeDelays(entries, 'arrivalDelayS'),
    unreachedRooms: await getUnreachedRooms(context, incident),
    entries,
  };
}

export function getAfterActionRecord(context, staffUser, incident) {
  return loadRecord(context, staffUser, incident, 'incident.print');
}

/** The rows that end the export: the state of the incident when it was prepared. */
function listClosingRows({ preparedAt, rollCall, unreachedRooms }) {
  const { safeCount, shelteringCount, offCampusCount, notAnsweredCount } = rollCall;
  const rollCallRow = {
    title: 'Roll call totals',
    body: `${safeCount} safe · ${shelteringCount} sheltering · ${offCampusCount} not on campus · ${notAnsweredCount} not answered`,
  };
  const roomRows = unreachedRooms.map(({ areaName, name, helpRequestCount, ...room }) => ({
    title: 'Room not marked as reached',
    place: areaName,
    room: name,
    body: `${helpRequestCount} needing help · ${room.shelteringCount} sheltering`,
  }));
  return [...(rollCall.askedAt ? [rollCallRow] : []), ...roomRows].map((row) => ({
    ...row,
    createdAt: preparedAt,
  }));
}

async function* generateRowBatches(rows, formatTime) {
  for (let index = 0; index < rows.length; index += EXPORT_BATCH_SIZE) {
    yield rows.slice(index, index + EXPORT_BATCH_SIZE).map((row) => ({
      ...row,
      time: formatTime(row.createdAt),
      title: row.isTimeCoarse ? `${row.title} (up to 10 minutes after this time)` : row.title,
    }));
    // Lets other requests run between batches.
    await setImmediate();
  }
}

export async function exportAfterActionRecord(context, staffUser, incident) {
  const record = await loadRecord(context, staffUser, incident, 'incident.export');
  const formatTime = createCsvTimeFormatter((await loadDistrict(context)).timeZone);
  const rows = [...record.entries, ...listClosingRows(record)];
  return { columns: COLUMN_HEADERS, rowBatches: generateRowBatches(rows, formatTime) };
}
