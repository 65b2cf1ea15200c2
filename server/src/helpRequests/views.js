// What the member and staff each see of a help request, over HTTP and on their sockets.
import { isUrgentRequest } from '@quadlight/common/helpRequestKinds.js';
import { grantsWalkAccess, isMutedAt } from '@quadlight/common/helpRequests.js';
import { findRoomBuildingName } from '@quadlight/common/rooms.js';
import { truncateText } from '@quadlight/common/text.js';
import { getElapsedMs, HOUR_MS } from '@quadlight/common/time.js';

import {
  findHelpRequest,
  listClosedHelpRequests,
  listDeviceHelpRequests,
  listEarlierOutcomes,
  listHelpRequests,
  listQueuedHelpRequests,
  listQueueSummaries,
  listTimeline,
} from './queries.js';
import { getStaffResponders } from './responders/views.js';
import { listTrailPoints } from './trail/queries.js';
import { listMessages } from '../chat/queries.js';
import { createBatchLoader, createSharedLoader } from '../infrastructure/database/batchLoader.js';
import { pickFields } from '../infrastructure/database/rows.js';
import { requireRecord } from '../infrastructure/errors.js';
import { isConsoleConnected, storePresence } from '../infrastructure/presence/service.js';
import { publishEvent, publishEvents } from '../infrastructure/realtime/events.js';
import { getDeviceTopic, STAFF_TOPIC } from '../infrastructure/realtime/topics.js';
import { loadProximity } from '../maps/points/service.js';
import { findActiveWalk } from '../walks/queries.js';

const MESSAGE_PREVIEW_LENGTH = 200;
const NEW_DEVICE_MAX_AGE_MS = HOUR_MS;
const CHANGE_BATCH_OPTIONS = { intervalMs: 40 };
const STAFF_VIEW_BATCH_OPTIONS = { intervalMs: 100 };

const MEMBER_FIELDS = [
  'id',
  'kind',
  'state',
  'campusId',
  'conversationId',
  'name',
  'callbackPhone',
  'accessNeeds',
  'isHiding',
  'isHurt',
  'isFollowed',
  'room',
  'note',
  'pickupPlace',
  'destinationPlace',
  'lat',
  'lng',
  'accuracyM',
  'positionAt',
  'requestedAt',
  'createdAt',
  'alarmedAt',
  'acknowledgedAt',
  'endedAt',
  'closedAt',
  'trackingEndsAt',
  'responseRevision',
];
const STAFF_FIELDS = [
  ...MEMBER_FIELDS,
  'revision',
  'requestCount',
  'unreadCount',
  'acknowledgedBy',
  'mutedUntil',
  'memberLanguage',
  'responderCount',
  'outcome',
];

/** An urgent change clears `acknowledgedAt` and keeps `acknowledgedBy`. A submission clears both. */
function hasUnseenChange({ acknowledgedBy, acknowledgedAt, closedAt }) {
  return acknowledgedBy !== null && !acknowledgedAt && !closedAt;
}

/** An escort has `escalationDueAt` only if it replaced an urgent request whose alarm nobody saw. */
function isAlarmingAt(helpRequest, now) {
  const canAlarm = isUrgentRequest(helpRequest) || helpRequest.escalationDueAt !== null;
  return (
    canAlarm && !helpRequest.acknowledgedAt && !helpRequest.closedAt && !isMutedAt(helpRequest, now)
  );
}

function getResponseStatus({ closedAt, responseStatus }) {
  return closedAt ? null : responseStatus;
}

function isFromNewDevice({ deviceCreatedAt, createdAt }) {
  return (
    deviceCreatedAt !== null && getElapsedMs(deviceCreatedAt, createdAt) < NEW_DEVICE_MAX_AGE_MS
  );
}

export async function toMemberViews(context, helpRequests) {
  const hasConsole = await context.helpRequestLoaders.consolePresence();
  return helpRequests.map((helpRequest) => ({
    ...pickFields(helpRequest, MEMBER_FIELDS),
    hasUnseenChange: hasUnseenChange(helpRequest),
    responseStatus: getResponseStatus(helpRequest),
    isConsoleConnected: hasConsole,
    serverTime: context.clock.getCurrentTime(),
  }));
}

export async function toMemberView(context, helpRequest) {
  const [view] = await toMemberViews(context, [helpRequest]);
  return view;
}

export async function toStaffView(context, helpRequest) {
  const { lastMessageBody } = helpRequest;
  const now = context.clock.getCurrentTime();
  const proximity = await loadProximity(context, helpRequest);
  return {
    ...pickFields(helpRequest, STAFF_FIELDS),
    hasUnseenChange: hasUnseenChange(helpRequest),
    isAlarming: isAlarmingAt(helpRequest, now),
    isDeviceDeleted: helpRequest.deviceId === null,
    lastMessageBody: lastMessageBody && truncateText(lastMessageBody, MESSAGE_PREVIEW_LENGTH),
    isNewDevice: isFromNewDevice(helpRequest),
    responseStatus: getResponseStatus(helpRequest),
    proximity,
    roomBuildingName: findRoomBuildingName(helpRequest, proximity),
    serverTime: now,
  };
}

export async function getDeviceHelpRequests(context, deviceId, page) {
  const helpRequests = await listDeviceHelpRequests(context.pool, deviceId, page);
  return toMemberViews(context, helpRequests);
}

export async function getStaffHelpRequests(context, { isClosed, ...page }) {
  const helpRequests = isClosed
    ? await listClosedHelpRequests(context.pool, page)
    : await listQueuedHelpRequests(context.pool);
  return Promise.all(helpRequests.map((helpRequest) => toStaffView(context, helpRequest)));
}

/** Returns what a console needs to verify its copy of the queue. */
export async function getQueueSummaries({ pool, clock }) {
  const helpRequests = await listQueueSummaries(pool);
  const now = clock.getCurrentTime();
  return helpRequests.map((helpRequest) => ({
    ...pickFields(helpRequest, ['id', 'revision', 'state']),
    isAlarming: isAlarmingAt(helpRequest, now),
  }));
}

export async function getHelpRequestDetail(context, id) {
  const { pool } = context;
  const helpRequest = requireRecord(await findHelpRequest(pool, id), 'Help request');
  const [view, timeline, messages, points, responders, earlierOutcomes, walk] = await Promise.all([
    toStaffView(context, helpRequest),
    listTimeline(pool, id),
    listMessages(pool, helpRequest.conversationId),
    listTrailPoints(pool, id),
    getStaffResponders(context, helpRequest),
    listEarlierOutcomes(pool, helpRequest),
    grantsWalkAccess(helpRequest) ? findActiveWalk(pool, helpRequest.deviceId) : null,
  ]);
  const walkId = walk?.id ?? null;
  return { ...view, timeline, messages, points, responders, earlierOutcomes, walkId };
}

function createChangeEvent({ id, deviceId }) {
  return { type: 'helpRequest:changed', id, deviceId };
}

/** Makes every server process run forwardHelpRequest once the transaction commits. */
export function publishHelpRequest(database, helpRequest) {
  return publishEvent(database, createChangeEvent(helpRequest));
}

export function publishHelpRequests(database, helpRequests) {
  return publishEvents(database, helpRequests.map(createChangeEvent));
}

/**
 * Like publishHelpRequests, for a change that the phone needs no frame for: a position that it
 * uploaded, or a count that only staff see.
 */
export function publishStaffViews(database, ids) {
  return publishEvents(
    database,
    ids.map((id) => ({ type: 'helpRequest:changedForStaff', id }))
  );
}

/** However many requests change or move, each loader sends one query for each of its intervals. */
export function createHelpRequestLoaders(database, { hub, processId }) {
  const listRows = (ids) => listHelpRequests(database, ids);
  return {
    change: createBatchLoader('id', listRows, CHANGE_BATCH_OPTIONS),
    staffView: createBatchLoader('id', listRows, STAFF_VIEW_BATCH_OPTIONS),
    consolePresence: createSharedLoader(() => isConsoleConnected({ hub, processId }, database)),
  };
}

export function forwardStaffView(context, { id }) {
  return context.hub.sendViews('helpRequest:state', {
    [STAFF_TOPIC]: async () => toStaffView(context, await context.helpRequestLoaders.staffView(id)),
  });
}

/** A process with neither a console nor the member's socket loads nothing. */
export function forwardHelpRequest(context, { id, deviceId, isMemberOnly }) {
  const loadView = async (toView) => toView(context, await context.helpRequestLoaders.change(id));
  return context.hub.sendViews('helpRequest:state', {
    ...(!isMemberOnly && { [STAFF_TOPIC]: () => loadView(toStaffView) }),
    [getDeviceTopic(deviceId)]: () => loadView(toMemberView),
  });
}

/** Tells each member who is waiting for a dispatcher whether a console is connected. */
export async function publishConsolePresence(context) {
  await storePresence(context, STAFF_TOPIC);
  const events = (await listQueueSummaries(context.pool))
    .filter(({ state }) => state === 'open')
    .map((helpRequest) => ({ ...createChangeEvent(helpRequest), isMemberOnly: true }));
  await publishEvents(context.pool, events);
}
