import { MAP_IMPORT_MAX_DISTANCE_M } from '@quadlight/common/limits.js';

import { ImportProblem } from './ImportProblem.js';
import { formatKilometers } from './campusDistance.js';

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

/** Returns the refusal of a file whose features were all skipped, after their most common cause. */
export function diagnoseFile(skippedFeatures) {
  // Rows without coordinates say nothing about what is wrong with the others.
  const locatedFeatures = skippedFeatures.filter(({ code }) => code !== 'no_coordinates');
  const codes = new Set(locatedFeatures.map(({ code }) => code));
  const groups = [...codes].map((code) => locatedFeatures.filter((item) => item.code === code));
  const largestGroup = groups.sort((first, second) => second.length - first.length)[0];
  const [example] = largestGroup ?? skippedFeatures;

  const { code, summary } = REFUSALS_BY_SKIP_CODE[example.code] ?? DEFAULT_REFUSAL;
  const source = example.rowNumber ? `Row ${example.rowNumber}` : `Feature ${example.index + 1}`;
  return new ImportProblem(code, `${summary} ${source}: ${example.reason}`);
}
