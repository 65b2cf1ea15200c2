import { tz } from '@date-fns/tz';
import { stringify } from 'csv-stringify/sync';
import { formatISO } from 'date-fns/formatISO';
import { Readable } from 'node:stream';

// `escape_formulas` keeps a spreadsheet from running text that starts with =, +, - or @.
const CSV_OPTIONS = { escape_formulas: true, quoted_string: true };

/** Returns a function that formats a time as "2030-01-31T09:05:00-08:00" in `timeZone`. */
export function createCsvTimeFormatter(timeZone) {
  return (time) => time && formatISO(time, { in: tz(timeZone) });
}

async function* generateCsv(columns, rowBatches) {
  yield stringify([], { ...CSV_OPTIONS, columns, header: true, bom: true });
  for await (const rows of rowBatches) {
    yield stringify(rows, { ...CSV_OPTIONS, columns });
  }
}

/** Streams `rowBatches`, an iterable of lists of rows. `columns` maps a row's fields to headers. */
export function sendCsv(reply, fileName, { columns, rowBatches }) {
  return reply
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .type('text/csv; charset=utf-8')
    .send(Readable.from(generateCsv(columns, rowBatches), { objectMode: false }));
}
