import { ImportProblem } from './ImportProblem.js';
import { normalizeColumnName } from './columns.js';

const MAX_VALUE_COUNT = 100;
const VALUE_MAX_LENGTH = 200;

// The columns that usually say what a row is. "Amenity" and "emergency" are OpenStreetMap's.
const KIND_COLUMN_PATTERN =
  /\b(kind|type|tipo|category|categoria|class|folder|layer)\b|^(amenity|emergency|equipment)$/;

const VALUE_PATTERNS_BY_LAYER = {
  aed: /\b(aeds?|deas?)\b|des?fib/i,
  emergencyPhone: /phone|tel[eé]fono|blue.?light|code.?blue|call.?box/i,
  policeOffice: /polic|security|seguridad|(public|campus).safety/i,
};

function getValue(record, column) {
  return record.values.get(column) ?? '';
}

/** Returns `[{value, count}]`, or null if the values are too many or too long to choose from. */
function countValues(records, column) {
  const countsByValue = new Map();
  for (const record of records) {
    const value = getValue(record, column);
    countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
    if (countsByValue.size > MAX_VALUE_COUNT || value.length > VALUE_MAX_LENGTH) {
      return null;
    }
  }
  return Array.from(countsByValue, ([value, count]) => ({ value, count }));
}

function listFilterColumns({ columnNames, records }) {
  return columnNames
    .map((column) => ({ column, valueCounts: countValues(records, column) }))
    .filter(({ valueCounts }) => valueCounts?.length > 1);
}

/** Returns the filter of the values that name `layer`, if a column says what each row is. */
function detectFilter({ columnNames, records }, layer) {
  const valuePattern = VALUE_PATTERNS_BY_LAYER[layer];
  const candidates = columnNames
    .filter((column) => valuePattern && KIND_COLUMN_PATTERN.test(normalizeColumnName(column)))
    .map((column) => {
      const valueCounts = countValues(records, column) ?? [];
      const matches = valueCounts.filter(({ value }) => valuePattern.test(value.normalize('NFKC')));
      const rowCount = matches.reduce((total, { count }) => total + count, 0);
      return { filter: { column, values: matches.map(({ value }) => value) }, rowCount };
    });
  // The widest match wins, so that a subtype column does not drop rows of the right kind.
  const [widest] = candidates.sort((first, second) => second.rowCount - first.rowCount);
  return widest?.rowCount > 0 && widest.rowCount < records.length ? widest.filter : null;
}

/**
 * Returns `{available, used}`. `requestedFilter` is `{column, values}`, null for every row, or 'auto'
 * to detect it.
 */
export function chooseFilter(table, layer, requestedFilter) {
  const used = requestedFilter === 'auto' ? detectFilter(table, layer) : requestedFilter;
  return { available: listFilterColumns(table), used };
}

export function isRecordSelected(record, filter) {
  return !filter || filter.values.includes(getValue(record, filter.column));
}

export function requireUsableFilter({ columnNames, records }, filter) {
  if (filter && !columnNames.includes(filter.column)) {
    throw new ImportProblem('unknown_column', `The file has no column "${filter.column}".`);
  }
  if (!records.some((record) => isRecordSelected(record, filter))) {
    throw new ImportProblem(
      'no_features',
      `No row is chosen. Choose a value of "${filter.column}".`
    );
  }
}
