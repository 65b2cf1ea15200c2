// The filters that records and the audit log share.
import { tz } from '@date-fns/tz';
import { LABEL_MAX_LENGTH } from '@quadlight/common/limits.js';
import { campusIdSchema, createTextSchema } from '@quadlight/common/schemas/fields.js';
import { removeAccents } from '@quadlight/common/text.js';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import * as z from 'zod';

export const filtersSchema = z.object({
  search: createTextSchema(0, LABEL_MAX_LENGTH).default(''),
  campus: campusIdSchema.optional(),
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
});

/** Converts the inclusive dates `from` and `to` in `timeZone` to times. `endTime` is exclusive. */
export function getPeriod({ from, to }, timeZone) {
  const zoneOptions = { in: tz(timeZone) };
  return {
    startTime: from && new Date(parseISO(from, zoneOptions)),
    endTime: to && new Date(addDays(parseISO(to, zoneOptions), 1)),
  };
}

/** Returns phrases for an export's audit entry. They omit `search`, which can name a member. */
export function listFilterPhrases({ search, caseNumber, isHeld, from, to }) {
  return [
    search && 'matching a search',
    caseNumber && `case ${caseNumber}`,
    isHeld && 'on hold',
    from && `from ${from}`,
    to && `to ${to}`,
  ].filter(Boolean);
}

/** Splits `text` as the SQL function to_search_vector does. */
export function listSearchWords(text) {
  return (
    removeAccents(text)
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

export function hasWordWithPrefix(text, prefix) {
  return listSearchWords(text).some((word) => word.startsWith(prefix));
}
