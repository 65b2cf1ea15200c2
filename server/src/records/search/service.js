import { PRINTOUT_MAX_RECORD_COUNT } from '@quadlight/common/limits.js';
import { RECORD_TYPE_LABELS } from '@quadlight/common/records.js';
import { formatCount } from '@quadlight/common/text.js';

import { listRecordKeys } from './queries.js';
import { loadDistrict } from '../../directory/district/service.js';
import { ApiError } from '../../infrastructure/errors.js';
import { recordAuditEntry } from '../audit/service.js';
import { createCsvTimeFormatter } from '../csv.js';
import { getPeriod, hasWordWithPrefix, listFilterPhrases, listSearchWords } from '../filters.js';
import { loadRecordViews } from '../views.js';

const EXPORT_BATCH_SIZE = 200;

// Excel's cell holds 32,767 UTF-16 code units, and a code point takes up to two.
const CELL_PATTERN = /.{1,16000}/gsu;

const COLUMN_HEADERS = {
  type: 'Type',
  reference: 'Reference',
  caseNumber: 'Case number',
  occurredAt: 'Date',
  campusName: 'Campus',
  status: 'Status',
  title: 'Summary',
  text: 'Text',
  facts: 'Details',
  timeline: 'Timeline',
  'hold.reason': 'Hold reason',
};

async function searchRecordKeys(context, filters, page) {
  const { timeZone } = await loadDistrict(context);
  return listRecordKeys(context.pool, { ...filters, ...getPeriod(filters, timeZone) }, page);
}

function listFactTexts(facts) {
  return Object.entries(facts).map(([label, value]) => `${label}: ${value}`);
}

/** Returns the first text of a record that has all of `words`, or else its own or latest text. */
function getExcerpt({ text, facts, entries }, words) {
  const entryTexts = entries.map((entry) => entry.text).reverse();
  const texts = [text, ...entryTexts, ...listFactTexts(facts)].filter(Boolean);
  const hasAllWords = (candidate) => words.every((word) => hasWordWithPrefix(candidate, word));
  return texts.find(hasAllWords) ?? texts[0] ?? '';
}

export async function searchRecords(context, filters, page) {
  const records = await loadRecordViews(context, await searchRecordKeys(context, filters, page));
  const words = listSearchWords(filters.search);
  return records.map(({ text, facts, entries, ...summary }) => ({
    ...summary,
    excerpt: getExcerpt({ text, facts, entries }, words),
  }));
}

function auditResult({ pool }, staffUser, action, filters, recordCount) {
  const noun = RECORD_TYPE_LABELS[filters.type]?.toLowerCase() ?? 'record';
  const summary = [formatCount(recordCount, noun), ...listFilterPhrases(filters)].join(', ');
  return recordAuditEntry(pool, staffUser, { action, summary, campusIds: [filters.campus] });
}

export async function createPrintout(context, staffUser, filters) {
  const keys = await searchRecordKeys(context, filters, { limit: PRINTOUT_MAX_RECORD_COUNT + 1 });
  if (keys.length > PRINTOUT_MAX_RECORD_COUNT) {
    const message = `The filters match more than ${PRINTOUT_MAX_RECORD_COUNT} records`;
    throw new ApiError(400, 'too_many_records', message);
  }
  await auditResult(context, staffUser, 'record.print', filters, keys.length);
  return loadRecordViews(context, keys);
}

/** Returns one row, and more if the timeline does not fit in one cell. */
function toCsvRows(record, formatTime) {
  const timeline = record.entries
    .map(({ time, title, text }) => `${formatTime(time)} ${title}${text ? `: ${text}` : ''}`)
    .join('\n');
  const [firstCell, ...otherCells] = timeline.match(CELL_PATTERN) ?? [];
  const row = {
    ...record,
    type: RECORD_TYPE_LABELS[record.type],
    occurredAt: formatTime(record.occurredAt),
    facts: listFactTexts(record.facts).join('\n'),
    timeline: firstCell,
  };
  const { reference } = record;
  return [row, ...otherCells.map((cell) => ({ type: 'Continued', reference, timeline: cell }))];
}

async function* generateRowBatches(context, keys) {
  const formatTime = createCsvTimeFormatter((await loadDistrict(context)).timeZone);
  for (let index = 0; index < keys.length; index += EXPORT_BATCH_SIZE) {
    const records = await loadRecordViews(context, keys.slice(index, index + EXPORT_BATCH_SIZE));
    yield records.flatMap((record) => toCsvRows(record, formatTime));
  }
}

export async function exportRecords(context, staffUser, filters) {
  const keys = await searchRecordKeys(context, filters);
  await auditResult(context, staffUser, 'record.export', filters, keys.length);
  return { columns: COLUMN_HEADERS, rowBatches: generateRowBatches(context, keys) };
}
