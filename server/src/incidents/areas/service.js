// Who is where. Everyone in an area who named no room is in the room whose `roomKey` is ''.
import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { getRoomKey } from '@quadlight/common/rooms.js';

import { loadAreaLocator } from './locator.js';
import { listQueuedRequests, listReachedRooms } from './queries.js';
import { pickFields } from '../../infrastructure/database/rows.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { listShelteringDevices } from '../rollCalls/queries.js';
import { getRollCallTotals } from '../rollCalls/service.js';

const REQUEST_FIELDS = [
  'id',
  'kind',
  'state',
  'name',
  'note',
  'lastMessageBody',
  'isHurt',
  'revision',
  'unreadCount',
  'acknowledgedAt',
];

const { compare: compareNames } = new Intl.Collator('en', { numeric: true });

function compareByNeed(first, second) {
  return (
    second.hurtCount - first.hurtCount ||
    second.helpRequestCount - first.helpRequestCount ||
    second.shelteringCount - first.shelteringCount ||
    compareNames(first.name, second.name)
  );
}

/** A phone with an open request gets a message there, and a sheltering one in its chat. */
export function listRecipientConversationIds(rooms) {
  const recipients = [
    ...rooms.flatMap((room) => room.shelteringDevices),
    ...rooms.flatMap((room) => room.helpRequests.filter(isHelpRequestOpen)),
  ];
  const entries = recipients
    .filter(({ deviceId }) => deviceId)
    .map(({ deviceId, conversationId }) => [deviceId, conversationId]);
  return [...new Map(entries).values()];
}

/** A room is no longer reached once someone reports from it again. */
function summarizeRoom({ mark, ...room }) {
  const openRequests = room.helpRequests.filter(isHelpRequestOpen);
  const reportTimes = [
    ...openRequests.map(({ reportedAt }) => reportedAt),
    ...room.shelteringDevices.map(({ answeredAt }) => answeredAt),
  ];
  return {
    ...room,
    hurtCount: openRequests.filter(({ isHurt }) => isHurt).length,
    helpRequestCount: openRequests.length,
    isReached: Boolean(mark) && reportTimes.every((time) => time <= mark.createdAt),
    reachedAt: mark?.createdAt ?? null,
    reachedBy: mark?.staffName ?? null,
  };
}

function toRoomView(room) {
  const { helpRequests, shelteringDevices, ...fields } = room;
  return { ...fields, phoneCount: listRecipientConversationIds([room]).length };
}

function summarizeArea({ area, roomsByKey }) {
  const rooms = [...roomsByKey.values()].map(summarizeRoom);
  const namedRooms = rooms.filter(({ roomKey }) => roomKey !== '');
  const sumField = (field) => rooms.reduce((sum, room) => sum + room[field], 0);
  return {
    ...area,
    hurtCount: sumField('hurtCount'),
    helpRequestCount: sumField('helpRequestCount'),
    shelteringCount: sumField('shelteringCount'),
    roomCount: namedRooms.length,
    reachedRoomCount: namedRooms.filter(({ isReached }) => isReached).length,
    rooms,
  };
}

/** Resolves to the areas that have a queued request, a sheltering phone or a reached room. */
export async function loadAreas(context, incident, rollCallTotals) {
  const { pool } = context;
  const locator = await loadAreaLocator(context);
  const groupsByAreaId = new Map();

  function getRoom(area, name) {
    const roomKey = getRoomKey(name) ?? '';
    if (!groupsByAreaId.has(area.id)) {
      groupsByAreaId.set(area.id, { area, roomsByKey: new Map() });
    }
    const { roomsByKey } = groupsByAreaId.get(area.id);
    if (!roomsByKey.has(roomKey)) {
      roomsByKey.set(roomKey, {
        roomKey,
        name: /^\d*$/.test(roomKey) ? roomKey : name,
        shelteringCount: 0,
        shelteringDevices: [],
        helpRequests: [],
      });
    }
    return roomsByKey.get(roomKey);
  }

  for (const mark of await listReachedRooms(pool, incident.id)) {
    getRoom(locator.getArea(mark.areaId, mark.areaName), mark.room).mark = mark;
  }
  const { rooms: shelters } = rollCallTotals ?? (await getRollCallTotals(pool, incident.id));
  for (const { buildingId, buildingName, room, personCount } of shelters) {
    getRoom(locator.getArea(buildingId, buildingName), room).shelteringCount += personCount;
  }
  for (const device of await listShelteringDevices(pool, incident.id)) {
    const area = locator.getArea(device.buildingId, device.buildingName);
    getRoom(area, device.room).shelteringDevices.push(device);
  }
  for (const helpRequest of await listQueuedRequests(pool, incident.id)) {
    getRoom(locator.locatePosition(helpRequest), helpRequest.room).helpRequests.push(helpRequest);
  }
  return [...groupsByAreaId.values()].map(summarizeArea).sort(compareByNeed);
}

/** An area that nobody is in has no rooms. */
export async function loadArea(context, incident, areaId) {
  const area = (await loadAreas(context, incident)).find(({ id }) => id === areaId);
  if (area) {
    return area;
  }
  const emptyArea = (await loadAreaLocator(context)).getArea(areaId);
  requireRecord(emptyArea.id === areaId, 'Building');
  return summarizeArea({ area: emptyArea, roomsByKey: new Map() });
}

export async function getAreaDetail(context, incident, areaId) {
  const { rooms, ...area } = await loadArea(context, incident, areaId);
  return {
    ...area,
    phoneCount: listRecipientConversationIds(rooms).length,
    rooms: rooms.sort(compareByNeed).map((room) => ({
      ...toRoomView(room),
      helpRequests: room.helpRequests
        .map((helpRequest) => pickFields(helpRequest, REQUEST_FIELDS))
        .sort((first, second) => second.isHurt - first.isHurt),
    })),
  };
}

export async function getUnreachedRooms(context, incident) {
  const areas = await loadAreas(context, incident);
  return areas.flatMap((area) =>
    area.rooms
      .filter(
        (room) => !room.isReached && room.helpRequestCount + room.shelteringDevices.length > 0
      )
      .sort(compareByNeed)
      .map((room) => ({ ...toRoomView(room), areaId: area.id, areaName: area.name }))
  );
}
