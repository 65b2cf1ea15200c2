import { runQuery } from '../../infrastructure/database/pool.js';
import { insertRow, queryRows } from '../../infrastructure/database/rows.js';

/** Marks the feeds that were not polled after `maxPolledAt`. Each is returned to one caller only. */
export function claimDueFeeds(client, { maxPolledAt, now }) {
  return queryRows(
    client,
    `UPDATE integrations SET feed_polled_at = $2
     WHERE feed_url IS NOT NULL AND revoked_at IS NULL AND coalesce(feed_polled_at <= $1, true)
     RETURNING id`,
    [maxPolledAt, now]
  );
}

/** Like recordPollFailure, this has no effect if the admin has changed `feedUrl` during the poll. */
export function recordPollSuccess(database, { id, feedUrl }, { etag, lastModified, now }) {
  return runQuery(
    database,
    `UPDATE integrations
     SET feed_etag = $3, feed_last_modified = $4, feed_succeeded_at = $5, feed_failing_since = NULL
     WHERE id = $1 AND feed_url = $2`,
    [id, feedUrl, etag, lastModified, now]
  );
}

export function recordPollFailure(database, { id, feedUrl }, { message, now }) {
  return runQuery(
    database,
    `UPDATE integrations
     SET feed_error = $3, feed_failed_at = $4, feed_failing_since = coalesce(feed_failing_since, $4)
     WHERE id = $1 AND feed_url = $2`,
    [id, feedUrl, message, now]
  );
}

export function listFeedsFailingSince(database, maxFailingSince) {
  return queryRows(
    database,
    'SELECT name FROM integrations WHERE feed_failing_since <= $1 AND revoked_at IS NULL ORDER BY 1',
    [maxFailingSince]
  );
}

/** Sets `listed_at` of the documents with `keys`, and returns the keys that have a document. */
export async function renewFeedDocuments(database, integrationId, keys, now) {
  const documents = await queryRows(
    database,
    'UPDATE feed_documents SET listed_at = $3 WHERE integration_id = $1 AND key = ANY($2) RETURNING key',
    [integrationId, keys, now]
  );
  return new Set(documents.map(({ key }) => key));
}

export function insertFeedDocument(database, document) {
  return insertRow(database, 'feed_documents', document);
}

export function deleteFeedDocumentsBefore(database, time) {
  return runQuery(database, 'DELETE FROM feed_documents WHERE listed_at < $1', [time]);
}
