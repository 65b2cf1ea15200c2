import { LABEL_MAX_LENGTH, NOTE_MAX_LENGTH } from '@quadlight/common/limits.js';
import { truncateText } from '@quadlight/common/text.js';

import { ImportProblem } from './ImportProblem.js';
import { requireNearCampus } from './campusDistance.js';
import { readGeometryParts } from './geometryParts.js';
import { findAnchorPosition, selectLayerGeometry } from './layerGeometry.js';
import { isRecordSelected } from './rowFilter.js';
import { readRowGeometry } from './rowGeometry.js';
import { DEFAULT_FEATURE_NAMES } from '../defaultNames.js';

/** Returns text that PostgreSQL can store, with its lines joined by `lineSeparator`, or null. */
function cleanText(text = '', { maxLength, lineSeparator }) {
  const lines = text
    .toWellFormed()
    .normalize()
    .split(/[\r\n]+/)
    .map((line) => line.replace(/[\s\p{Control}\u200B]+/gu, ' ').trim());
  return truncateText(lines.filter(Boolean).join(lineSeparator), maxLength) || null;
}

function readName({ values }, columns) {
  return cleanText(values.get(columns.name), { maxLength: LABEL_MAX_LENGTH, lineSeparator: ' ' });
}

function readNotes({ values }, columns) {
  return cleanText(values.get(columns.notes), { maxLength: NOTE_MAX_LENGTH, lineSeparator: '\n' });
}

function convertRecord(record, { hasGeometry, columns, layer, campus }) {
  const parts = readGeometryParts(hasGeometry ? record.geometry : readRowGeometry(record, columns));
  requireNearCampus(parts, campus);
  const geometry = selectLayerGeometry(parts, layer);
  const [lng, lat] = findAnchorPosition(geometry);
  const name = readName(record, columns) ?? DEFAULT_FEATURE_NAMES[layer];
  return { name, notes: readNotes(record, columns), lat, lng, geometry };
}

/** Sorts the records that `filter` selects into `features` and `skippedFeatures`. */
export function convertRecords({ records, hasGeometry }, { columns, filter, layer, campus }) {
  const features = [];
  const skippedFeatures = [];
  for (const [index, record] of records.entries()) {
    if (!isRecordSelected(record, filter)) {
      continue;
    }
    const source = { index, rowNumber: record.rowNumber ?? null };
    try {
      features.push({
        ...source,
        ...convertRecord(record, { hasGeometry, columns, layer, campus }),
      });
    } catch (error) {
      if (!(error instanceof ImportProblem)) {
        throw error;
      }
      const name = readName(record, columns);
      skippedFeatures.push({ ...source, name, code: error.code, reason: error.message });
    }
  }
  return { features, skippedFeatures };
}
