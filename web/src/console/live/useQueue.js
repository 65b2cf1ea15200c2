import { URGENT_ANSWER_FIELDS } from '@quadlight/common/helpRequests.js';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { POLLING_OPTIONS, useServerStatus } from './useServerStatus.js';
import { sendRequest } from '../../ui/request.js';
import { queryClient } from '../api/queryClient.js';
import { refreshQueries } from '../api/refreshQueries.js';
import { compareHelpRequests } from '../helpRequests/helpRequestOrder.js';

const POSITION_FLUSH_DELAY_MS = 1000;
const STATE_FIELDS = [
  'state',
  'isAlarming',
  'acknowledgedAt',
  'closedAt',
  'responderCount',
  'responseStatus',
  ...URGENT_ANSWER_FIELDS,
];

const SUMMARY_FIELDS = ['revision', 'state', 'isAlarming'];
const FRAME_GRACE_PERIOD_MS = 1000;

// This key is not a path, so that an action on one request does not refetch all of them.
const HELP_QUEUE_KEY = ['helpQueue'];

// Each fetch in flight has a Map of the records that the socket has delivered since it
// started. They override its response, which may be older.
const inFlightUpdateMaps = new Set();
const pendingRecords = new Map();
let flushTimer = null;

const LISTED_TIP_COUNT = 20;

export const WALKS_QUERY = { queryKey: ['/staff/walks'], ...POLLING_OPTIONS };
export const CAP_DRAFTS_QUERY = { queryKey: ['/staff/cap-drafts'], ...POLLING_OPTIONS };
export const SCHEDULED_ALERTS_QUERY = { queryKey: ['/staff/scheduled-alerts'], ...POLLING_OPTIONS };

const CHATS_QUERY = { queryKey: ['/staff/conversations', { isWaiting: true }], ...POLLING_OPTIONS };
const TIPS_QUERY = {
  queryKey: ['/staff/tips', { status: 'received', limit: LISTED_TIP_COUNT }],
  ...POLLING_OPTIONS,
};
// A separate list, so that newer tips cannot push an alarming one out of the queue.
const ALARMING_TIPS_QUERY = { queryKey: ['/staff/tips', { isAlarming: true }], ...POLLING_OPTIONS };

function mergeRecords(helpRequests, recordsById) {
  const mergedRecords = new Map([...indexRecords(helpRequests), ...recordsById]);
  // Several components sort the queue, which takes linear time when it is already in order.
  return [...mergedRecords.values()].filter(({ closedAt }) => !closedAt).sort(compareHelpRequests);
}

function indexRecords(records = []) {
  return new Map(records.map((record) => [record.id, record]));
}

function hasDifference(fields, firstRecord, secondRecord) {
  return fields.some((field) => firstRecord?.[field] !== secondRecord?.[field]);
}

async function trackUpdates(runFetch) {
  const updatesById = new Map();
  inFlightUpdateMaps.add(updatesById);
  try {
    return await runFetch(updatesById);
  } finally {
    inFlightUpdateMaps.delete(updatesById);
  }
}

async function fetchHelpQueue(updatesById) {
  return mergeRecords(await sendRequest('/staff/help-requests'), updatesById);
}

/**
 * Refetches the queue if it differs from the server's summary, as after a lost frame or the end of
 * a mute, or if its last fetch failed. Resolves to whether it did.
 */
async function verifyHelpQueue(updatesById) {
  const summaries = indexRecords(await sendRequest('/staff/help-requests/summary'));
  // The response can overtake the frame of a change that it includes.
  await new Promise((resolve) => setTimeout(resolve, FRAME_GRACE_PERIOD_MS));
  const { data, error } = queryClient.getQueryState(HELP_QUEUE_KEY);
  const cachedRecords = indexRecords(data);
  const isStale =
    Boolean(error) ||
    [...summaries.keys(), ...cachedRecords.keys()]
      .filter((id) => !updatesById.has(id))
      .some((id) => hasDifference(SUMMARY_FIELDS, summaries.get(id), cachedRecords.get(id)));
  if (isStale) {
    refreshQueries(HELP_QUEUE_KEY);
  }
  return isStale;
}

export const HELP_QUEUE_QUERY = queryOptions({
  queryKey: HELP_QUEUE_KEY,
  queryFn: () => trackUpdates(fetchHelpQueue),
  // mergeRecords already keeps the identity of unchanged records, without a deep comparison.
  structuralSharing: false,
  staleTime: Infinity,
});

/** Polls the queue's summary, and the whole queue only while the socket delivers no frames. */
export function useHelpQueuePolling(isConnected) {
  useQuery({ ...HELP_QUEUE_QUERY, ...(!isConnected && POLLING_OPTIONS), notifyOnChangeProps: [] });
  useQuery({
    queryKey: ['/staff/help-requests', 'summary'],
    queryFn: () => trackUpdates(verifyHelpQueue),
    ...POLLING_OPTIONS,
    notifyOnChangeProps: [],
  });
}

function flushRecords() {
  clearTimeout(flushTimer);
  flushTimer = null;
  queryClient.setQueryData(HELP_QUEUE_KEY, (queue = []) => mergeRecords(queue, pendingRecords));
  pendingRecords.clear();
}

function hasStateChange(records) {
  const cachedRecords = indexRecords(queryClient.getQueryData(HELP_QUEUE_KEY));
  return records.some((record) =>
    hasDifference(STATE_FIELDS, record, cachedRecords.get(record.id))
  );
}

/**
 * Writes the `records` of `helpRequest:state` frames to the cached queue: at once if a state
 * changed, and otherwise within POSITION_FLUSH_DELAY_MS.
 */
export function applyHelpRequests(records) {
  for (const record of records) {
    inFlightUpdateMaps.forEach((updatesById) => updatesById.set(record.id, record));
    pendingRecords.set(record.id, record);
  }
  if (hasStateChange(records)) {
    flushRecords();
  } else if (records.length > 0) {
    flushTimer ??= setTimeout(flushRecords, POSITION_FLUSH_DELAY_MS);
  }
}

/** Returns everything that needs a dispatcher. A list that has not loaded is empty. */
export function useQueue() {
  const queries = [
    useQuery(HELP_QUEUE_QUERY),
    useQuery(WALKS_QUERY),
    useQuery(CAP_DRAFTS_QUERY),
    useQuery(SCHEDULED_ALERTS_QUERY),
    useQuery(CHATS_QUERY),
    useQuery(TIPS_QUERY),
    useQuery(ALARMING_TIPS_QUERY),
  ];
  const [helpRequests, allWalks, capDrafts, scheduledAlerts, chats, newTips, alarmingTips] =
    queries.map(({ data }) => data ?? []);
  const tips = [...new Map([...newTips, ...alarmingTips].map((tip) => [tip.id, tip])).values()];
  const walks = allWalks.filter(({ isFlagged }) => isFlagged);
  const missedAlerts = scheduledAlerts.filter(({ status }) => status === 'missed');
  const tipCount = useServerStatus().data?.newTipCount ?? 0;

  return {
    helpRequests,
    walks,
    capDrafts,
    missedAlerts,
    chats,
    tips,
    counts: {
      total:
        helpRequests.length +
        walks.length +
        capDrafts.length +
        missedAlerts.length +
        chats.length +
        tipCount,
      walks: walks.length,
      chats: chats.length,
      tips: tipCount,
      unreadMessages: [...helpRequests, ...chats].reduce(
        (sum, { unreadCount }) => sum + unreadCount,
        0
      ),
      unlistedTips: Math.max(0, tipCount - Math.max(LISTED_TIP_COUNT, tips.length)),
    },
    isPending: queries.some(({ isPending }) => isPending),
    error: queries.map(({ error }) => error).find(Boolean),
  };
}
