import { addDuration, MINUTE_MS, SECOND_MS } from '@quadlight/common/time.js';

import {
  claimDueFeeds,
  insertFeedDocument,
  listFeedsFailingSince,
  recordPollFailure,
  recordPollSuccess,
  renewFeedDocuments,
} from './queries.js';
import { runTransaction } from '../../infrastructure/database/pool.js';
import { hashToken } from '../../infrastructure/tokens.js';
import { receiveCapMessage, recordRefusal } from '../inbound/service.js';
import { findUnrevokedIntegration } from '../integrations/queries.js';
import { readFeedDocument } from '../reading/service.js';
import { isSameOrigin, loadUserAgent, RemoteError, sendRemoteRequest } from '../remoteRequests.js';

const POLL_INTERVAL_MS = 30 * SECOND_MS;
// A poll starts no request after this time, so that it ends before the next one starts.
const POLL_TIME_LIMIT_MS = 18 * SECOND_MS;
const FAILURE_REPORT_DELAY_MS = 5 * MINUTE_MS;
const CONCURRENT_REQUEST_COUNT = 4;

const DOCUMENT_MEDIA_TYPES = 'application/cap+xml, application/xml;q=0.8, */*;q=0.1';
const FEED_MEDIA_TYPES = `application/atom+xml, application/rss+xml, ${DOCUMENT_MEDIA_TYPES}`;

/** Queues one job for each feed that is new or due, in the transaction of `client`. */
export async function queueDueFeedPolls({ jobs, clock }, client) {
  const now = clock.getCurrentTime();
  const feeds = await claimDueFeeds(client, {
    maxPolledAt: addDuration(now, -POLL_INTERVAL_MS),
    now,
  });
  const pollJobs = feeds.map(({ id }) => ({ data: { type: 'feedPoll', integrationId: id } }));
  await jobs.enqueueJobs(client, 'feed', pollJobs);
}

export function scheduleFeedPolls(context) {
  return runTransaction(context.pool, (client) => queueDueFeedPolls(context, client));
}

async function fetchDocument(context, url, headers) {
  return sendRemoteRequest(url, {
    headers: { ...headers, 'user-agent': await loadUserAgent(context) },
  });
}

/**
 * Fetches and receives the document of an index entry. Resolves to the reason for which it can never
 * be read, or to null. Throws a RemoteError if a later request may succeed.
 */
async function receiveLinkedDocument(context, integration, url) {
  if (!url) {
    return 'no_link';
  }
  if (!isSameOrigin(url, integration.feedUrl)) {
    return 'other_origin';
  }
  try {
    const document = await fetchDocument(context, url, { accept: DOCUMENT_MEDIA_TYPES });
    await receiveCapMessage(context, integration, document);
    return null;
  } catch (error) {
    if (error.isTooLarge) {
      return 'too_large';
    }
    if (error.code === 'invalid_cap') {
      return 'invalid_cap';
    }
    throw error;
  }
}

function markDocumentReceived({ pool, clock }, { id }, key) {
  return insertFeedDocument(pool, { integrationId: id, key, listedAt: clock.getCurrentTime() });
}

async function receiveEntry(context, integration, { key, url, title }) {
  // An admin can revoke the integration during a long poll.
  if (!(await findUnrevokedIntegration(context.pool, integration.id))) {
    return;
  }
  const reason = await receiveLinkedDocument(context, integration, url);
  if (reason) {
    await recordRefusal(context, integration, { title, reason });
  }
  await markDocumentReceived(context, integration, key);
}

/** Receives the new `entries`, and then throws the first failure, so that one blocks no other. */
async function receiveIndex(context, integration, { entries, timeLimitSignal }) {
  const { pool, clock } = context;
  const keys = entries.map(({ key }) => key);
  const knownKeys = await renewFeedDocuments(pool, integration.id, keys, clock.getCurrentTime());
  const queue = entries.filter(({ key }) => !knownKeys.has(key));
  const errors = [];

  async function drainQueue() {
    while (queue.length > 0 && !timeLimitSignal.aborted) {
      await receiveEntry(context, integration, queue.shift()).catch((error) => errors.push(error));
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, drainQueue));
  const [error] = errors;
  if (error) {
    throw error instanceof RemoteError
      ? new RemoteError(`A message in the feed could not be fetched. ${error.message}`)
      : error;
  }
  if (queue.length > 0) {
    throw new RemoteError('Some of its messages have not been fetched yet.');
  }
  const hasUsableLink = ({ url }) => url && isSameOrigin(url, integration.feedUrl);
  if (entries.length > 0 && !entries.some(hasUsableLink)) {
    throw new RemoteError('None of its entries links to a CAP message on the same site.');
  }
}

async function receiveSingleDocument(context, integration, document) {
  const { pool, clock } = context;
  const key = hashToken(document.bytes);
  const knownKeys = await renewFeedDocuments(pool, integration.id, [key], clock.getCurrentTime());
  if (!knownKeys.has(key)) {
    await receiveCapMessage(context, integration, document).catch((error) => {
      throw error.code === 'invalid_cap'
        ? new RemoteError('It is not valid CAP 1.1 or 1.2.')
        : error;
    });
    await markDocumentReceived(context, integration, key);
  }
}

/** Resolves to the validators for the next request, once every document has been received. */
async function receiveFeed(context, integration) {
  const { feedUrl, feedEtag, feedLastModified } = integration;
  const timeLimitSignal = AbortSignal.timeout(POLL_TIME_LIMIT_MS);
  const response = await fetchDocument(context, feedUrl, {
    accept: FEED_MEDIA_TYPES,
    ...(feedEtag && { 'if-none-match': feedEtag }),
    ...(feedLastModified && { 'if-modified-since': feedLastModified }),
    // Without this header, fetch adds "no-cache", to which some servers never answer 304.
    'cache-control': 'max-age=0',
  });
  if (response.status === 304) {
    return { etag: feedEtag, lastModified: feedLastModified };
  }
  const { format, entries } = await readFeedDocument(response);
  if (format === 'index') {
    await receiveIndex(context, integration, { entries, timeLimitSignal });
  } else if (format === 'cap') {
    await receiveSingleDocument(context, integration, response);
  } else {
    throw new RemoteError('It is not an Atom feed, an RSS feed or a CAP message.');
  }
  return {
    etag: response.headers.get('etag'),
    lastModified: response.headers.get('last-modified'),
  };
}

export async function pollFeed(context, { integrationId }) {
  const { pool, clock, logger } = context;
  const integration = await findUnrevokedIntegration(pool, integrationId);
  if (!integration?.feedUrl) {
    return;
  }
  try {
    const validators = await receiveFeed(context, integration);
    await recordPollSuccess(pool, integration, { ...validators, now: clock.getCurrentTime() });
  } catch (error) {
    const message =
      error instanceof RemoteError ? error.message : 'The server could not process it.';
    if (!integration.feedFailingSince || message !== integration.feedError) {
      logger.warn({ err: error, integrationId }, 'Feed poll failed');
    }
    await recordPollFailure(pool, integration, { message, now: clock.getCurrentTime() });
  }
}

/** Resolves to the names of the feeds whose every poll has failed for FAILURE_REPORT_DELAY_MS. */
export async function listFailingFeedNames({ pool, clock }) {
  const maxFailingSince = addDuration(clock.getCurrentTime(), -FAILURE_REPORT_DELAY_MS);
  return (await listFeedsFailingSince(pool, maxFailingSince)).map(({ name }) => name);
}
