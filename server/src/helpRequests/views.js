import { pickFields } from '../infrastructure/database/rows.js';
import { isConsoleConnected } from '../infrastructure/presence/service.js';
import { loadProximity } from '../maps/points/service.js';

// Everything that the member sent, and its progress.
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
  'lat',
  'lng',
  'accuracyM',
  'positionAt',
  'requestedAt',
  'createdAt',
  'alarmedAt',
  'acknowledgedAt',
  'endedAt',
  'trackingEndsAt',
];
const STAFF_FIELDS = [
  ...MEMBER_FIELDS,
  'requestCount',
  'unreadCount',
  'acknowledgedBy',
  'mutedUntil',
  'closedAt',
];

export async function toMemberView(context, helpRequest) {
  return {
    ...pickFields(helpRequest, MEMBER_FIELDS),
    isConsoleConnected: await isConsoleConnected(context, context.pool),
    serverTime: context.clock.getCurrentTime(),
  };
}

export async function toStaffView(context, helpRequest) {
  const now = context.clock.getCurrentTime();
  const { acknowledgedAt, closedAt, mutedUntil, deviceId } = helpRequest;
  const isMuted = mutedUntil !== null && mutedUntil > now;
  return {
    ...pickFields(helpRequest, STAFF_FIELDS),
    isAlarming: !acknowledgedAt && !closedAt && !isMuted,
    isDeviceDeleted: deviceId === null,
    proximity: await loadProximity(context, helpRequest),
    serverTime: now,
  };
}
