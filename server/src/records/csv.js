import { tz } from '@date-fns/tz';
import { stringify } from 'csv-stringify/sync';
import { formatISO } from 'date-fns/formatISO';
import { Readable } from 'node:stream';

const MONTH_NAMES = 'jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec';

// A spreadsheet converts these even when they are quoted, and the original text is lost.
const CONVERTIBLE_TEXT_PATTERNS = [
  /^\d{1,4}([-/.:]\d{1,4}){1,2}$/, // A date, time or decimal: 2026-01, 1/2, 26.10
  new RegExp(
    `^(\\d{1,4}[-/ ]?(${MONTH_NAMES})|(${MONTH_NAMES})[-/ ]?\\d{1,4})([-/ ]\\d{1,4})?$`,
    'i'
  ),
  /^0\d+$/, // Leading zeros: 0042
  /^\d{12,}$/, // Shown with an exponent, and rounded after 15 digits
  /^\d+e[-+]?\d+$/i, // An exponent: 26E104
];

function escapeConvertibleText(text) {
  return CONVERTIBLE_TEXT_PATTERNS.some((pattern) => pattern.test(text)) ? `'${text}` : text;
}

// `escape_formulas` keeps a spreadsheet from running text that starts with =, +, - or @.
const CSV_OPTIONS = {
  escape_formulas: true,
  quoted_string: true,
  cast: { string: escapeConvertibleText },
};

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
