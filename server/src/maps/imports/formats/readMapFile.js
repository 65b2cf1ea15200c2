import { MAP_IMPORT_MAX_FEATURE_COUNT } from '@quadlight/common/limits.js';
import { truncateText } from '@quadlight/common/text.js';

import { readCsv } from './csv.js';
import { readGeoJson } from './geoJson.js';
import { readKml } from './kml.js';
import { readKmz } from './kmz.js';
import { ImportProblem } from '../conversion/ImportProblem.js';

const SIGNATURE_SIZE_BYTES = 1024;
const ZIP_SIGNATURE = 'PK\x03\x04';
// OpenStreetMap's XML, its PBF, and the JSON of its API and of Overpass.
const OPENSTREETMAP_PATTERN = /<osm[\s>]|OSMHeader|"elements"\s*:\s*\[/;
const CAUSE_MAX_LENGTH = 200;

function detectFormat(bytes) {
  const signature = new TextDecoder().decode(bytes.subarray(0, SIGNATURE_SIZE_BYTES)).trimStart();
  if (signature.startsWith(ZIP_SIGNATURE)) {
    return { name: 'KMZ', readTable: readKmz, refusalCode: 'unsupported_file' };
  }
  if (OPENSTREETMAP_PATTERN.test(signature)) {
    throw new ImportProblem(
      'unsupported_file',
      'This is raw OpenStreetMap data. Export it as GeoJSON: in Overpass Turbo choose Export, then GeoJSON, or open the file in JOSM or QGIS and save it as GeoJSON.'
    );
  }
  if (signature.includes('\0')) {
    throw new ImportProblem(
      'unreadable_file',
      'The file is not UTF-8 text. Save it as GeoJSON, KML or CSV with UTF-8 encoding.'
    );
  }
  if (/^(\{|\[\s*[{[\]])/.test(signature)) {
    return { name: 'GeoJSON', readTable: readGeoJson };
  }
  return signature.startsWith('<')
    ? { name: 'KML', readTable: readKml }
    : { name: 'CSV', readTable: readCsv };
}

function readFormat(format, bytes) {
  try {
    // One record past the limit shows that the file exceeds it.
    return format.readTable(bytes, MAP_IMPORT_MAX_FEATURE_COUNT + 1);
  } catch (error) {
    if (error instanceof ImportProblem) {
      throw error;
    }
    const cause =
      error.code === 'ERR_ENCODING_INVALID_ENCODED_DATA'
        ? 'it is not UTF-8 text. Save it again with UTF-8 encoding (in Excel, "CSV UTF-8")'
        : truncateText(error.message, CAUSE_MAX_LENGTH);
    throw new ImportProblem(
      format.refusalCode ?? 'unreadable_file',
      `The file cannot be read as ${format.name}: ${cause}.`
    );
  }
}

/**
 * Returns the table `{columnNames, records, hasGeometry}`. A record has `values`, a Map from column
 * name to non-empty text, and either a GeoJSON `geometry` that is not yet validated or a `rowNumber`.
 */
export function readMapFile(bytes) {
  const table = readFormat(detectFormat(bytes), bytes);
  if (table.records.length === 0) {
    throw new ImportProblem('no_features', 'The file has no features.');
  }
  if (table.records.length > MAP_IMPORT_MAX_FEATURE_COUNT) {
    const limitText = MAP_IMPORT_MAX_FEATURE_COUNT.toLocaleString('en');
    throw new ImportProblem(
      'too_many_features',
      `The file has more than ${limitText} features. Split it, or export only the campus.`
    );
  }
  return table;
}
