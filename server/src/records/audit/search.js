import {
  describeAuditAction,
  describeAuditEntry,
  listAuditActions,
} from '@quadlight/common/auditLabels.js';

import { listAuditEntries } from './queries.js';
import { recordAuditEntry } from './service.js';
import { findDistrict } from '../../directory/district/queries.js';
import { listStaffUsers } from '../../staff/users/queries.js';
import { createCsvTimeFormatter } from '../csv.js';
import { getPeriod, hasWordWithPrefix, listFilterPhrases, listSearchWords } from '../filters.js';

const EXPORT_BATCH_SIZE = 500;

const COLUMN_HEADERS = {
  createdAt: 'Time',
  actor: 'Staff member',
  action: 'Action',
  subject: 'Subject',
  campusNames: 'Campuses',
  label: 'Field',
  from: 'From',
  to: 'To',
  id: 'Entry ID',
};

/** Each word of `search` may be in an entry's own text, its action's phrase or its staff user's name. */
async function createCriteria(database, filters, timeZone) {
  const staffUsers = await listStaffUsers(database);
  const terms = [...new Set(listSearchWords(filters.search))].map((word) => ({
    word,
    actions: listAuditActions().filter((action) =>
      hasWordWithPrefix(describeAuditAction(action), word)
    ),
    staffUserIds: staffUsers
      .filter(({ name }) => hasWordWithPrefix(name, word))
      .map(({ id }) => id),
  }));
  return { terms, campus: filters.campus, ...getPeriod(filters, timeZone) };
}

export async function searchAuditLog(database, filters, page) {
  const { timeZone } = await findDistrict(database);
  return listAuditEntries(database, await createCriteria(database, filters, timeZone), page);
}

/** Returns a row for each changed field, or one row for an entry that changed none. */
function toCsvRows(entry, formatTime) {
  const { changes, ...texts } = describeAuditEntry(entry, formatTime);
  const row = {
    ...texts,
    id: entry.id,
    createdAt: formatTime(entry.createdAt),
    campusNames: entry.campusNames.join('; '),
  };
  return changes.length > 0 ? changes.map((change) => ({ ...row, ...change })) : [row];
}

async function* generateRowBatches(database, criteria, formatTime) {
  const limit = EXPORT_BATCH_SIZE;
  let entries = await listAuditEntries(database, criteria, { limit });
  while (entries.length > 0) {
    yield entries.flatMap((entry) => toCsvRows(entry, formatTime));
    const { createdAt: before, id: beforeId } = entries.at(-1);
    entries = await listAuditEntries(database, criteria, { limit, before, beforeId });
  }
}

export async function exportAuditLog(database, staffUser, filters) {
  const { timeZone } = await findDistrict(database);
  const criteria = await createCriteria(database, filters, timeZone);
  await recordAuditEntry(database, staffUser, {
    action: 'audit.export',
    summary: listFilterPhrases(filters).join(', '),
    campusIds: [filters.campus],
  });
  const rowBatches = generateRowBatches(database, criteria, createCsvTimeFormatter(timeZone));
  return { columns: COLUMN_HEADERS, rowBatches };
}
