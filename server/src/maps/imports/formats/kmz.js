import { MAP_IMPORT_MAX_SIZE_BYTES } from '@quadlight/common/limits.js';
import { unzipSync } from 'fflate';

import { readKml } from './kml.js';
import { ImportProblem } from '../conversion/ImportProblem.js';

// macOS adds a hidden metadata entry, such as "__MACOSX/._doc.kml", for each file that it compresses.
const KML_ENTRY_PATTERN = /(^|\/)[^./][^/]*\.kml$/i;

function listKmlEntries(bytes) {
  const entries = [];
  unzipSync(bytes, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries.filter(({ name }) => KML_ENTRY_PATTERN.test(name));
}

export function readKmz(bytes, maxRecordCount) {
  const entries = listKmlEntries(bytes);
  if (entries.length === 0) {
    throw new ImportProblem(
      'unsupported_file',
      'This is a ZIP archive without KML, such as a shapefile or an Excel workbook. Export it as GeoJSON, KML, KMZ or CSV.'
    );
  }
  if (entries.length > 1) {
    throw new Error(`it holds ${entries.length} KML files. Unzip it, and import each of them`);
  }
  const [{ name, originalSize }] = entries;
  // fflate allocates `originalSize` bytes and writes no more, so this also bounds a forged archive.
  if (originalSize > MAP_IMPORT_MAX_SIZE_BYTES) {
    throw new Error('its KML is larger than 20 MB. Export one layer at a time');
  }
  const bytesByName = unzipSync(bytes, { filter: (entry) => entry.name === name });
  return readKml(bytesByName[name], maxRecordCount);
}
