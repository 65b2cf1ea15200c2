import { parseReference } from '@quadlight/common/records.js';

import { queryRows } from '../../infrastructure/database/rows.js';

// A chat lasts for years, so it is in each period in which it has a message.
const FILTER_CONDITION = `
  ($1::text IS NULL OR type = $1 OR (type = 'deletedTip' AND $1 = 'tip'))
  AND ($2::text IS NULL OR campus_id = $2)
  AND ($3::timestamptz IS NULL OR occurred_at >= $3)
  AND ($4::timestamptz IS NULL OR CASE WHEN type = 'chat'
    THEN EXISTS (
      SELECT FROM messages
      WHERE conversation_id = record.id AND sent_at >= coalesce($3, '-infinity') AND sent_at < $4
    )
    ELSE occurred_at < $4 END)
  AND ($5 = '' OR id = ANY(ARRAY(
    SELECT id FROM record_case_numbers WHERE to_code_key(case_number) = to_code_key($5)
  )))
  AND (NOT $6 OR id = ANY(ARRAY(SELECT id FROM held_records)))
  AND ($7::timestamptz IS NULL OR (occurred_at <= $7 AND (occurred_at < $7 OR id < $8)))`;

const HAS_WORDS = 'search_vector @@ to_search_query($10)';

function matchPart(type, table, joinCondition) {
  return `type = '${type}' AND EXISTS (SELECT FROM ${table} WHERE ${joinCondition} AND ${HAS_WORDS})`;
}

// Each condition gets its own query, because PostgreSQL could use no index for their disjunction.
const TEXT_CONDITIONS = [
  HAS_WORDS,
  matchPart('helpRequest', 'help_request_events', 'help_request_id = record.id'),
  matchPart('helpRequest', 'messages', 'conversation_id = record.conversation_id'),
  matchPart('chat', 'messages', 'conversation_id = record.id'),
  matchPart('tip', 'tip_notes', 'tip_id = record.id'),
  matchPart('deletedTip', 'deleted_tip_notes', 'deleted_tip_id = record.id'),
  matchPart('walk', 'walk_events', 'walk_id = record.id'),
  `id = ANY(ARRAY(
    SELECT id FROM record_case_numbers WHERE ${HAS_WORDS}
    UNION ALL SELECT id FROM record_holds WHERE ${HAS_WORDS}
  ))`,
  'ref_code = to_code_key($10)',
  'id BETWEEN $11 AND $12',
];

const PAGE_CLAUSE = 'ORDER BY occurred_at DESC, id DESC LIMIT $9';

/** Returns the lowest and the highest id that `search` names, if it is a reference. */
function getIdRange(search) {
  const idPrefix = parseReference(search);
  return [idPrefix?.padEnd(32, '0'), idPrefix?.padEnd(32, 'f')];
}

/** Returns the matching rows of `records`, newest first: those of `page`, or else all of them. */
export function listRecordKeys(database, filters, page = {}) {
  const { type, campus, startTime, endTime, caseNumber, isHeld, search } = filters;
  const selections = (search ? TEXT_CONDITIONS : ['true']).map(
    (condition) => `(
      SELECT id, type, campus_id, occurred_at, ref_code FROM records AS record
      WHERE ${condition} AND ${FILTER_CONDITION} ${PAGE_CLAUSE}
    )`
  );
  return queryRows(
    database,
    `SELECT * FROM (${selections.join(' UNION ')}) AS matches ${PAGE_CLAUSE}`,
    [
      ...[type, campus, startTime, endTime, caseNumber, isHeld],
      ...[page.before, page.beforeId, page.limit],
      ...(search ? [search, ...getIdRange(search)] : []),
    ]
  );
}
