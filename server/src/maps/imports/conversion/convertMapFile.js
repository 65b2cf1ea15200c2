import { MAP_IMPORT_MAX_DISTANCE_M } from '@quadlight/common/limits.js';

import { ImportProblem } from './ImportProblem.js';
import { formatKilometers } from './campusDistance.js';
import { chooseColumns, requireUsableColumns } from './columns.js';
import { convertRecords } from './convertRecords.js';
import { chooseFilter, requireUsableFilter } from './rowFilter.js';
import { readMapFile } from '../formats/readMapFile.js';

const DEFAULT_REFUSAL = { code: 'no_features', summary: 'Nothing in the file can be imported.' };

const REFUSALS_BY_SKIP_CODE = {
  swapped_axes: {
    code: 'swapped_axes',
    summary:
      'Latitude and longitude are swapped. In a CSV file, exchange the two columns; GeoJSON, KML and WKT must list longitude first.',
  },
  projected_coordinates: {
    code: 'projected_coordinates',
    summary:
      'The file has projected coordinates, in meters or feet. Export it again in WGS 84 (EPSG:4326) latitude and longitude.',
  },
  too_far: {
    code: 'no_nearby_features',
    summary: `No feature is within ${formatKilometers(MAP_IMPORT_MAX_DISTANCE_M)} of the campus. Check the file and the campus's position.`,
  },
};

/**
 * Returns the refusal of a file whose features were all skipped. It names the most common skip
 * code.
 */
function diagnoseFile(skippedFeatures) {
  // 'no_coordinates' is left out of the count, since blank rows would hide the cause in the others.
  const locatedFeatures = skippedFeatures.filter(({ code }) => code !== 'no_coordinates');
  const codes = new Set(locatedFeatures.map(({ code }) => code));
  const groups = [...codes].map((code) => locatedFeatures.filter((item) => item.code === code));
  const largestGroup = groups.sort((first, second) => second.length - first.length)[0];
  const [example] = largestGroup ?? skippedFeatures;

  const { code, summary } = REFUSALS_BY_SKIP_CODE[example.code] ?? DEFAULT_REFUSAL;
  const source = example.rowNumber ? `Row ${example.rowNumber}` : `Feature ${example.index + 1}`;
  return new ImportProblem(code, `${summary} ${source}: ${example.reason}`);
}

/**
 * Converts a file to `{features, skippedFeatures, columns, filter}`, or to `{refusal: {code, message},
 * columns, filter}`. A refusal has `columns` and `filter` only if the file could be read.
 */
export function convertMapFile(
  bytes,
  { layer, campus, columnOverrides = {}, requestedFilter = null }
) {
  // A building's `notes` column is not detected: it often holds internal data, such as a lease, and
  // a map point's notes are public.
  const overrides = layer === 'building' ? { notes: null, ...columnOverrides } : columnOverrides;
  let columns;
  let filter;
  try {
    const table = readMapFile(bytes);
    columns = { available: table.columnNames, used: chooseColumns(table, overrides) };
    filter = chooseFilter(table, layer, requestedFilter);
    requireUsableColumns(table, columns.used);
    requireUsableFilter(table, filter.used);
    const result = convertRecords(table, {
      columns: columns.used,
      filter: filter.used,
      layer,
      campus,
    });
    if (result.features.length === 0) {
      throw diagnoseFile(result.skippedFeatures);
    }
    return { ...result, columns, filter };
  } catch (error) {
    if (!(error instanceof ImportProblem)) {
      throw error;
    }
    return { refusal: { code: error.code, message: error.message }, columns, filter };
  }
}
