// What staff see of a responder, and what a responder sees of a help request.
import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { findTimerDetails } from '@quadlight/common/helpTimeline.js';
import { findRoomBuildingName } from '@quadlight/common/rooms.js';

import { listResponders } from './queries.js';
import { listMessages } from '../../chat/queries.js';
import { getPolicePhone } from '../../directory/contacts/service.js';
import { pickFields } from '../../infrastructure/database/rows.js';
import { loadDistrictMap, loadProximity } from '../../maps/points/service.js';
import { listTimeline } from '../queries.js';
import { listTrailPoints } from '../trail/queries.js';

const STAFF_FIELDS = [
  'id',
  'token',
  'label',
  'dutyDeviceId',
  'pushState',
  'status',
  'statusAt',
  'createdAt',
  'expiresAt',
  'openedAt',
];

// A link can be forwarded, so it shows no id and no callback number, and nothing of the phone's
// other records.
const REQUEST_FIELDS = [
  'kind',
  'state',
  'name',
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
];
const MESSAGE_FIELDS = ['sender', 'body', 'sentAt'];

export function getResponderUrl({ publicUrl }, { token }) {
  return `${publicUrl}/r/${token}`;
}

export function toStaffResponder({ config }, responder) {
  return { ...pickFields(responder, STAFF_FIELDS), url: getResponderUrl(config, responder) };
}

/** Resolves to the responders whose links still work. */
export async function getStaffResponders(context, { id, closedAt }) {
  const responders = closedAt ? [] : await listResponders(context.pool, id);
  return responders.map((responder) => toStaffResponder(context, responder));
}

/** `points` holds the trail from `since` on, or all of it. */
export async function toResponderView(context, { responder, helpRequest }, since) {
  const { pool, clock } = context;
  const { campuses, mapPoints } = await loadDistrictMap(context);
  const proximity = await loadProximity(context, helpRequest);
  const [messages, points, policePhone, timeline] = await Promise.all([
    listMessages(pool, helpRequest.conversationId),
    listTrailPoints(pool, helpRequest.id, since),
    getPolicePhone(pool, helpRequest.campusId),
    listTimeline(pool, helpRequest.id),
  ]);
  return {
    ...pickFields(helpRequest, REQUEST_FIELDS),
    ...pickFields(responder, ['label', 'status', 'expiresAt']),
    isStatusShared: isHelpRequestOpen(helpRequest) && helpRequest.deviceId !== null,
    isDeviceDeleted: helpRequest.deviceId === null,
    campusName: campuses.find(({ id }) => id === helpRequest.campusId).name,
    footprint: mapPoints.find(({ id }) => id === proximity?.buildingId)?.footprint ?? null,
    messages: messages.map((message) => pickFields(message, MESSAGE_FIELDS)),
    points,
    proximity,
    roomBuildingName: findRoomBuildingName(helpRequest, proximity),
    timer: findTimerDetails(timeline),
    policePhone,
    serverTime: clock.getCurrentTime(),
  };
}
