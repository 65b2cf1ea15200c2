import { parseDegrees } from '@quadlight/common/coordinates.js';
import { truncateText } from '@quadlight/common/text.js';

import { ImportProblem } from './ImportProblem.js';
import { parseGeometryText } from './geometryText.js';

const QUOTED_VALUE_MAX_LENGTH = 40;

function createCellProblem(values, columnName, expectedContent) {
  const value = truncateText(values.get(columnName), QUOTED_VALUE_MAX_LENGTH);
  return new ImportProblem(
    'invalid_coordinates',
    `"${value}" in column ${columnName} is not ${expectedContent}.`
  );
}

function readDegrees(values, columnName) {
  const degrees = parseDegrees(values.get(columnName));
  if (Number.isNaN(degrees)) {
    throw createCellProblem(values, columnName, 'a number of degrees');
  }
  return degrees;
}

function readGeometryCell(values, columnName) {
  const geometry = parseGeometryText(values.get(columnName));
  if (!geometry) {
    throw createCellProblem(values, columnName, 'WKT or a "latitude, longitude" pair');
  }
  return geometry;
}

/** Returns the GeoJSON geometry in the cells of a CSV record, or null if a cell is empty. */
export function readRowGeometry({ values, hasExtraCells }, columns) {
  if (hasExtraCells) {
    throw new ImportProblem(
      'invalid_row',
      'It has more cells than the header. Put quotes around a value that contains the separator.'
    );
  }
  if (values.has(columns.geometry)) {
    return readGeometryCell(values, columns.geometry);
  }
  if (!values.has(columns.lat) || !values.has(columns.lng)) {
    return null;
  }
  const lat = readDegrees(values, columns.lat);
  return { type: 'Point', coordinates: [readDegrees(values, columns.lng), lat] };
}
