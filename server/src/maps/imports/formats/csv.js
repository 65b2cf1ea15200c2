import { parseDegrees } from '@quadlight/common/coordinates.js';
import { parse as parseCsv } from 'csv-parse/sync';

import { detectAxisColumns } from '../conversion/columns.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 65_536;
const MAX_COLUMN_COUNT = 1000;

/** Returns the first `maxRowCount` non-empty rows as `{cells, rowNumber, delimiter}`. */
function parseRows(text, { maxRowCount, ...options }) {
  const rows = [];
  parseCsv(text, {
    ...options,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    trim: true,
    on_record: (cells, context) => {
      if (rows.length < maxRowCount && cells.some(Boolean)) {
        const rowNumber = context.records + context.empty_lines;
        rows.push({ cells, rowNumber, delimiter: options.delimiter });
      }
      return null;
    },
  });
  return rows;
}

function isNumeric(cell) {
  return !Number.isNaN(parseDegrees(cell));
}

function countLabels(row) {
  return row.cells.filter((cell) => cell !== '' && !isNumeric(cell)).length;
}

function hasAxisColumns(row) {
  const { lat, lng } = detectAxisColumns(row.cells);
  return lat !== null && lng !== null;
}

/**
 * Finds the header, and with it the delimiter, below any title rows: the first row with the most
 * labels, among those that name both axes if any does.
 */
function findHeader(text) {
  const rows = DELIMITERS.flatMap((delimiter) =>
    parseRows(text.slice(0, HEADER_SEARCH_LENGTH), {
      delimiter,
      maxRowCount: HEADER_SEARCH_ROW_COUNT,
      skip_records_with_error: true,
    })
  );
  const candidates = rows.some(hasAxisColumns) ? rows.filter(hasAxisColumns) : rows;
  return candidates.sort(
    (first, second) =>
      countLabels(second) - countLabels(first) || first.rowNumber - second.rowNumber
  )[0];
}

function createColumnNames({ cells }) {
  return cells.slice(0, MAX_COLUMN_COUNT).map((cell, index) => {
    if (cell === '') {
      return `Column ${index + 1}`;
    }
    return cells.indexOf(cell) === index ? cell : `${cell} (column ${index + 1})`;
  });
}

function createRecord({ cells, rowNumber }, columnNames) {
  const entries = columnNames.map((columnName, index) => [columnName, cells[index]?.trim()]);
  return {
    rowNumber,
    values: new Map(entries.filter(([, text]) => text)),
    hasExtraCells: cells.slice(columnNames.length).some(Boolean),
  };
}

export function readCsv(bytes, maxRecordCount) {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  const header = findHeader(text);
  if (!header) {
    return { columnNames: [], records: [], hasGeometry: false };
  }
  if (!hasAxisColumns(header) && header.cells.filter(isNumeric).length >= 2) {
    throw new Error('it has no header row. Add one, such as "Name,Latitude,Longitude"');
  }
  const columnNames = createColumnNames(header);
  const records = parseRows(text, {
    delimiter: header.delimiter,
    maxRowCount: HEADER_SEARCH_ROW_COUNT + maxRecordCount,
  })
    .filter((row) => row.rowNumber > header.rowNumber)
    .map((row) => createRecord(row, columnNames));
  return { columnNames, records, hasGeometry: false };
}
