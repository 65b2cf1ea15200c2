import { ImportProblem } from './ImportProblem.js';
import { assertUsableColumns, chooseColumns } from './columns.js';
import { convertRecords } from './convertRecords.js';
import { diagnoseFile } from './diagnoseFile.js';
import { readMapFile } from '../formats/readMapFile.js';

/**
 * Converts a file to `{features, skippedFeatures, columns}`, or to `{refusal: {code, message},
 * columns}`. A refusal has `columns` only if the file could be read.
 */
export function convertMapFile(bytes, { layer, campus, columnOverrides = {} }) {
  // A facilities office's notes on a building are internal, such as its lease, and ours are public.
  const overrides = layer === 'building' ? { notes: null, ...columnOverrides } : columnOverrides;
  let columns;
  try {
    const table = readMapFile(bytes);
    columns = { available: table.columnNames, used: chooseColumns(table, overrides) };
    assertUsableColumns(table, columns.used);
    const result = convertRecords(table, { columns: columns.used, layer, campus });
    if (result.features.length === 0) {
      throw diagnoseFile(result.skippedFeatures);
    }
    return { ...result, columns };
  } catch (error) {
    if (!(error instanceof ImportProblem)) {
      throw error;
    }
    return { refusal: { code: error.code, message: error.message }, columns };
  }
}
