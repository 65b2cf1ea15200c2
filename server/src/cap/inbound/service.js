import { addDuration, DAY_MS } from '@quadlight/common/time.js';

import { findHeaderIgnoreReason, findNewMessageIgnoreReason } from './ignoreReasons.js';
import { addInfoCampuses } from './infoCampuses.js';
import { createMessageContent, getMessageTitle } from './messageContent.js';
import {
  deleteIgnoredMessage,
  deleteMessagesBefore,
  insertMessage,
  listRelatedMessages,
  listThreadMessages,
  markMessageIgnored,
  mergeThreads,
} from './queries.js';
import { isDuplicate, listThreadIds } from './references.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { loadCampusAreas } from '../campusAreas.js';
import { listThreadDrafts } from '../drafts/queries.js';
import { lockDrafts, reviseDrafts } from '../drafts/service.js';
import { deleteOutcomesBefore, insertOutcome } from '../integrations/queries.js';
import { deleteFeedDocumentsBefore } from '../polling/queries.js';
import { readCapDocument } from '../reading/service.js';

const MESSAGE_RETENTION_MS = 90 * DAY_MS;

function createIgnoredOutcome(reason) {
  return { outcome: 'ignored', reason, campusIds: [] };
}

async function processMessage(client, message, { integration, now }) {
  const { key, sentAt } = message;
  const referenceKeys = message.references.map((reference) => reference.key);
  await lockDrafts(client);
  await deleteIgnoredMessage(client, integration.id, message);
  const relatedMessages = await listRelatedMessages(client, integration.id, [
    key,
    ...referenceKeys,
  ]);
  if (isDuplicate(message, relatedMessages)) {
    return createIgnoredOutcome('duplicate');
  }

  const threadIds = listThreadIds(message, relatedMessages);
  const messages = await listThreadMessages(client, threadIds);
  const drafts = await listThreadDrafts(client, threadIds);
  const threadCampusIds = [...new Set(messages.flatMap(({ campusIds }) => campusIds))];
  const defaultCampusIds = drafts.length > 0 ? threadCampusIds : integration.defaultCampusIds;
  const matchedMessage = { ...message, infos: addInfoCampuses(message.infos, defaultCampusIds) };
  const reason = drafts.length > 0 ? null : findNewMessageIgnoreReason(matchedMessage, now);
  // An ignored follow-up is stored, because it counts once the message that it references arrives.
  if (reason && referenceKeys.length === 0) {
    return createIgnoredOutcome(reason);
  }

  const record = await insertMessage(client, {
    ...createMessageContent(matchedMessage, { defaultCampusIds, now }),
    integrationId: integration.id,
    threadId: threadIds[0],
    key,
    referenceKeys,
    sentAt,
    receivedAt: now,
  });
  await mergeThreads(client, threadIds, record.threadId);
  if (!reason && (await reviseDrafts(client, { messages: [...messages, record], drafts, now }))) {
    return { outcome: 'draft', campusIds: record.campusIds };
  }
  await markMessageIgnored(client, record.id);
  return createIgnoredOutcome(
    reason ?? (record.campusIds.length > 0 ? 'superseded' : 'out_of_area')
  );
}

/**
 * Turns a CAP `document`, `{bytes, contentType}`, into drafts or ignores it. Records the outcome and
 * resolves to it. An unreadable document is a 400 `invalid_cap`.
 */
export async function receiveCapMessage(context, integration, document) {
  const { pool, clock } = context;
  const message = await readCapDocument(document, await loadCampusAreas(context));
  const now = clock.getCurrentTime();
  const headerReason = findHeaderIgnoreReason(message);
  const result = headerReason
    ? createIgnoredOutcome(headerReason)
    : await runTransaction(pool, (client) => processMessage(client, message, { integration, now }));
  await insertOutcome(pool, {
    integrationId: integration.id,
    title: getMessageTitle(message),
    outcome: result.outcome,
    reason: result.reason,
    receivedAt: now,
  });
  return result;
}

/** Records a document that could not be read, for the integration's list of recent messages. */
export function recordRefusal({ pool, clock }, integration, { title, reason }) {
  return insertOutcome(pool, {
    integrationId: integration.id,
    title,
    outcome: 'refused',
    reason,
    receivedAt: clock.getCurrentTime(),
  });
}

export async function deleteOldCapMessages({ pool, clock }) {
  const cutoffTime = addDuration(clock.getCurrentTime(), -MESSAGE_RETENTION_MS);
  await deleteMessagesBefore(pool, cutoffTime);
  await deleteOutcomesBefore(pool, cutoffTime);
  await deleteFeedDocumentsBefore(pool, cutoffTime);
}
