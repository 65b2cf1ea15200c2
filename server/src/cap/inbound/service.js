import { addDuration, DAY_MS, SECOND_MS } from '@quadlight/common/time.js';

import { createDraftContent } from './draftContent.js';
import { findHeaderIgnoreReason, findNewMessageIgnoreReason } from './ignoreReasons.js';
import { addInfoCampuses } from './infoCampuses.js';
import {
  deleteMessagesBefore,
  findLatestMessage,
  insertMessage,
  listRelatedMessages,
  mergeThreads,
} from './queries.js';
import { isDuplicate, isSuperseded, listReferencedThreadIds } from './references.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { ApiError } from '../../infrastructure/errors.js';
import { createThreadPool } from '../../infrastructure/threadPool.js';
import { loadCampusAreas } from '../campusAreas.js';
import { lockDrafts, replaceThreadDrafts } from '../drafts/service.js';

const MESSAGE_RETENTION_MS = 90 * DAY_MS;

const threadPool = createThreadPool(new URL('../reading/worker.js', import.meta.url), {
  threadCount: 2,
  maxQueueSize: 100,
  taskTimeoutMs: 20 * SECOND_MS,
  idleTimeoutMs: DAY_MS,
});

function createIgnoredOutcome(reason) {
  return { outcome: 'ignored', reason, campusIds: [] };
}

async function processMessage(client, message, { integration, now }) {
  const { key, sentAt } = message;
  const referenceKeys = message.references.map((reference) => reference.key);
  const relatedMessages = await listRelatedMessages(client, integration.id, [
    key,
    ...referenceKeys,
  ]);
  if (isDuplicate(message, relatedMessages)) {
    return createIgnoredOutcome('duplicate');
  }
  const threadIds = listReferencedThreadIds(message, relatedMessages);
  const previousMessage = await findLatestMessage(client, threadIds);
  if (isSuperseded(message, { relatedMessages, previousMessage })) {
    return createIgnoredOutcome('superseded');
  }

  const defaultCampusIds = previousMessage?.campusIds ?? integration.defaultCampusIds;
  const matchedMessage = {
    ...message,
    infos: addInfoCampuses(message.infos, defaultCampusIds),
  };
  const reason = previousMessage ? null : findNewMessageIgnoreReason(matchedMessage, now);
  if (reason) {
    return createIgnoredOutcome(reason);
  }

  const record = await insertMessage(client, {
    ...createDraftContent(matchedMessage, previousMessage, now),
    integrationId: integration.id,
    threadId: previousMessage?.threadId,
    key,
    referenceKeys,
    sentAt,
    receivedAt: now,
  });
  await mergeThreads(client, threadIds, record.threadId);
  await replaceThreadDrafts(client, record);
  return { outcome: 'draft', campusIds: record.campusIds };
}

/** Turns the CAP document `bytes` into drafts or ignores it, and resolves to the outcome. */
export async function receiveCapMessage(context, integration, { bytes, charset }) {
  const task = { bytes, charset, campuses: await loadCampusAreas(context) };
  const { message, refusal } = await threadPool.runTask('readCapMessage', task);
  if (refusal) {
    throw new ApiError(400, refusal.code, refusal.message);
  }
  const reason = findHeaderIgnoreReason(message);
  if (reason) {
    return createIgnoredOutcome(reason);
  }
  return runTransaction(context.pool, async (client) => {
    await lockDrafts(client);
    return processMessage(client, message, { integration, now: context.clock.getCurrentTime() });
  });
}

export function deleteOldCapMessages({ pool, clock }) {
  return deleteMessagesBefore(pool, addDuration(clock.getCurrentTime(), -MESSAGE_RETENTION_MS));
}
