import { queryOptions } from '@tanstack/react-query';

import { POLLING_OPTIONS } from './useServerStatus.js';
import { sendRequest } from '../../ui/request.js';
import { queryClient } from '../api/queryClient.js';

const POSITION_FLUSH_DELAY_MS = 1000;

const QUEUE_KEY = ['/staff/help-requests', { isClosed: false }];

// One map for each fetch in flight, of the records that the socket delivered since it started.
const fetchOverlays = new Set();
const pendingRecords = new Map();
let flushTimer = null;

function mergeRecords(helpRequests, recordsById) {
  const entries = helpRequests.map((helpRequest) => [helpRequest.id, helpRequest]);
  const records = [...new Map([...entries, ...recordsById]).values()];
  // Without `serverTime` an unchanged record keeps its identity, and its row does not render again.
  return records.filter(({ closedAt }) => !closedAt).map(({ serverTime, ...record }) => record);
}

async function fetchHelpQueue() {
  const overlay = new Map();
  fetchOverlays.add(overlay);
  try {
    return mergeRecords(await sendRequest('/staff/help-requests'), overlay);
  } finally {
    fetchOverlays.delete(overlay);
  }
}

export const HELP_QUEUE_QUERY = queryOptions({
  queryKey: QUEUE_KEY,
  queryFn: fetchHelpQueue,
  ...POLLING_OPTIONS,
});

function flushRecords() {
  clearTimeout(flushTimer);
  flushTimer = null;
  queryClient.setQueryData(QUEUE_KEY, (queue = []) => mergeRecords(queue, pendingRecords));
  pendingRecords.clear();
}

function isStateChange(record) {
  const cachedRecord = queryClient.getQueryData(QUEUE_KEY)?.find(({ id }) => id === record.id);
  return ['state', 'isAlarming', 'closedAt'].some((name) => cachedRecord?.[name] !== record[name]);
}

/** Applies a `helpRequest:state` record: a change of state at once, and movements in batches. */
export function applyHelpRequest(record) {
  fetchOverlays.forEach((overlay) => overlay.set(record.id, record));
  pendingRecords.set(record.id, record);
  if (isStateChange(record)) {
    flushRecords();
  } else {
    flushTimer ??= setTimeout(flushRecords, POSITION_FLUSH_DELAY_MS);
  }
}
