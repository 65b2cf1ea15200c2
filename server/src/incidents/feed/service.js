import { createEntries } from './entries.js';
import { listRecordPositions, listSourceRows, markTipsRead } from './queries.js';
import { markListedMessagesRead } from '../../chat/messageService.js';
import { loadAreaLocator } from '../areas/locator.js';

// `recordColumn` holds the id of the record whose position decides a row's area.
const LIVE_SOURCES = [
  { name: 'liveEvents', recordColumn: 'help_request_id' },
  { name: 'helpMessages', recordColumn: 'help_request_id', canBeUnread: true },
  { name: 'chatMessages', hasAreaId: true, canBeUnread: true },
  { name: 'unpinnedTips', recordColumn: 'id', canBeUnread: true },
  { name: 'alerts', hasAreaId: true },
  { name: 'logEntries', hasAreaId: true },
  { name: 'groupMessages' },
  { name: 'rollCalls' },
];
const PINNED_SOURCE = { name: 'pinnedTips', recordColumn: 'id', canBeUnread: true };
const RECORD_SOURCE_NAMES = [
  'alerts',
  'rollCalls',
  'events',
  'helpMessages',
  'chatMessages',
  'groupMessages',
  'tips',
  'logEntries',
];

/** The order of queryPage. */
function compareNewestFirst(first, second) {
  return second.createdAt - first.createdAt || (first.id < second.id ? 1 : -1);
}

async function listRecordIdsInArea(context, incident, areaId) {
  const { locatePosition } = await loadAreaLocator(context);
  const records = await listRecordPositions(context.pool, incident.id);
  return records.filter((record) => locatePosition(record).id === areaId).map(({ id }) => id);
}

async function loadRows({ pool }, incident, source, options) {
  const rows = await listSourceRows(pool, incident.id, source, options);
  return rows.map((row) => ({ ...row, source }));
}

/** Resolves to one page, newest first. The first page starts with the unread anonymous tips. */
export async function getFeed(context, incident, { areaId, isUnread, ...page }) {
  const recordIds = areaId && (await listRecordIdsInArea(context, incident, areaId));

  function loadFilteredRows({ name, recordColumn, hasAreaId, canBeUnread }) {
    if ((isUnread && !canBeUnread) || (areaId && !recordColumn && !hasAreaId)) {
      return [];
    }
    const match = hasAreaId
      ? { column: 'area_id', values: [areaId] }
      : { column: recordColumn, values: recordIds };
    return loadRows(context, incident, name, { isUnread, match: areaId && match, page });
  }

  // One query at a time, so that a console never takes more than one connection for its feed.
  const pinnedRows = page.before ? [] : await loadFilteredRows(PINNED_SOURCE);
  const rows = [];
  for (const source of LIVE_SOURCES) {
    rows.push(...(await loadFilteredRows(source)));
  }
  // A tip that was read between the two queries is in both results.
  const pageRows = rows.filter((row) => !pinnedRows.some(({ id }) => id === row.id));
  return createEntries(context, [
    ...pinnedRows,
    ...pageRows.sort(compareNewestFirst).slice(0, page.limit),
  ]);
}

/** Resolves to every entry, oldest first. */
export async function listAllEntries(context, incident) {
  const rowLists = [];
  for (const source of RECORD_SOURCE_NAMES) {
    const rows = await loadRows(context, incident, source);
    rowLists.push(
      rows.sort((first, second) => (first.sequenceNumber ?? 0) - (second.sequenceNumber ?? 0))
    );
  }
  return createEntries(
    context,
    rowLists.flat().sort((first, second) => first.createdAt - second.createdAt)
  );
}

export async function markEntriesRead(context, { messageIds, tipIds }) {
  await markListedMessagesRead(context, messageIds);
  await markTipsRead(context.pool, tipIds);
}
