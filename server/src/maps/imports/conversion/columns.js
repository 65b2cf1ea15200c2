import { removeAccents } from '@quadlight/common/text.js';

import { ImportProblem } from './ImportProblem.js';
import { parseGeometryText } from './geometryText.js';

// Each list is in order of preference, and is matched against the lower-case words of a column name.
const COLUMN_PATTERNS = {
  lat: [/^lat(itude?)?$/, /\blat(itude?)?\b/, /^(point |coord )?y( coord\w*)?$/, /\bnorthing\b/],
  lng: [
    /^(lng|lon|long|longitude?)$/,
    /\b(lng|lon|longitude?)\b/,
    /\blong\b(?! (name|desc))/,
    /^(point |coord )?x( coord\w*)?$/,
    /\beasting\b/,
  ],
  name: [
    /^(name|nombre)$/,
    /^(building|bldg|facility|location|site) ?name$/,
    /^(title|label)$/,
    /(?<!(user|file|contact|owner|first|last) ?)name\b/,
    /^(building|edificio|facility)$/,
    /^location$/,
  ],
  notes: [/^(notes?|notas?)$/, /^(description|descripcion|details)$/, /^location( desc\w*)?$/],
};

export function normalizeColumnName(columnName) {
  return removeAccents(columnName)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

function findColumn(columnNames, patterns) {
  const matches = patterns.flatMap((pattern) =>
    columnNames.filter((columnName) => pattern.test(normalizeColumnName(columnName)))
  );
  return matches[0] ?? null;
}

/** Assigns each of `roles` a different one of `columnNames`, or null. */
function assignColumns(columnNames, roles) {
  const columns = {};
  for (const role of roles) {
    const unusedNames = columnNames.filter((name) => !Object.values(columns).includes(name));
    columns[role] = findColumn(unusedNames, COLUMN_PATTERNS[role]);
  }
  return columns;
}

export function detectAxisColumns(columnNames) {
  return assignColumns(columnNames, ['lat', 'lng']);
}

function getFirstValue({ records }, columnName) {
  return records.find((record) => record.values.has(columnName))?.values.get(columnName);
}

/** Returns the column of each role: the one in `overrides`, or else the detected one. */
export function chooseColumns(table, overrides) {
  const filledNames = table.columnNames.filter((name) => getFirstValue(table, name));
  const geometryName = filledNames.find((name) => parseGeometryText(getFirstValue(table, name)));
  const otherNames = filledNames.filter((name) => name !== geometryName);
  const columns = {
    ...assignColumns(otherNames, ['name', 'notes', 'lat', 'lng']),
    geometry: overrides.lat || overrides.lng ? null : (geometryName ?? null),
    ...overrides,
  };
  return table.hasGeometry ? { name: columns.name, notes: columns.notes } : columns;
}

export function requireUsableColumns(table, columns) {
  const unknownName = Object.values(columns).find(
    (name) => name !== null && !table.columnNames.includes(name)
  );
  if (unknownName !== undefined) {
    throw new ImportProblem('unknown_column', `The file has no column "${unknownName}".`);
  }
  if (!table.hasGeometry && !columns.geometry && !(columns.lat && columns.lng)) {
    throw new ImportProblem(
      'missing_columns',
      'No latitude and longitude were found in the file. Choose the columns that hold them.'
    );
  }
}
