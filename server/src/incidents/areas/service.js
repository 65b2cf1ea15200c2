// Who is where. Everyone in an area who named no room is in the room whose `roomKey` is ''.
import { isHelpRequestOpen } from '@quadlight/common/helpRequests.js';
import { getRoomKey } from '@quadlight/common/rooms.js';

import { loadAreaLocator } from './locator.js';
import { listQueuedRequests, listReachedRooms } from './queries.js';
import { listRequestPreviews } from '../../helpRequests/queries.js';
import { pickFields } from '../../infrastructure/database/rows.js';
import { requireRecord } from '../../infrastructure/errors.js';
import { listShelteringDevices } from '../rollCalls/queries.js';
import { getRollCallTotals } from '../rollCalls/service.js';

const ROOM_FIELDS = [
  'roomKey',
  'name',
  'hurtCount',
  'helpRequestCount',
  'shelteringCount',
  'isReached',
  'reachedAt',
  'reachedBy',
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
  const reportTimes = [...openRequests.map(({ reportedAt }) => reportedAt), ...room.answerTimes];
  return {
    ...room,
    hurtCount: openRequests.filter(({ isHurt }) => isHurt).length,
    helpRequestCount: openRequests.length,
    isReached: Boolean(mark) && reportTimes.every((time) => time <= mark.createdAt),
    reachedAt: mark?.createdAt ?? null,
    reachedBy: mark?.staffName ?? null,
  };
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
        answerTimes: [],
        helpRequests: [],
      });
    }
    return roomsByKey.get(roomKey);
  }

  for (const mark of await listReachedRooms(pool, incident.id)) {
    getRoom(locator.getArea(mark.areaId, mark.areaName), mark.room).mark = mark;
  }
  const { rooms: shelters } = rollCallTotals ?? (await getRollCallTotals(pool, incident.id));
  for (const { buildingId, buildingName, room: name, personCount, answeredAt } of shelters) {
    const room = getRoom(locator.getArea(buildingId, buildingName), name);
    room.shelteringCount += personCount;
    // The totals that retention leaves have no time.
    if (answeredAt) {
      room.answerTimes.push(answeredAt);
    }
  }
  for (const helpRequest of await listQueuedRequests(pool, incident.id)) {
    const roomName = locator.describeRequestRoom(helpRequest);
    getRoom(locator.locatePosition(helpRequest), roomName).helpRequests.push(helpRequest);
  }
  return [...groupsByAreaId.values()].map(summarizeArea).sort(compareByNeed);
}

/** Like loadAreas for one area, whose rooms also get their `shelteringDevices`. It can have no rooms. */
export async function loadArea(context, incident, areaId) {
  const { getArea } = await loadAreaLocator(context);
  const area =
    (await loadAreas(context, incident)).find(({ id }) => id === areaId) ??
    summarizeArea({ area: getArea(areaId), roomsByKey: new Map() });
  requireRecord(area.id === areaId, 'Building');

  const roomsByKey = new Map(
    area.rooms.map((room) => [room.roomKey, { ...room, shelteringDevices: [] }])
  );
  for (const device of await listShelteringDevices(context.pool, incident.id)) {
    if ((device.buildingId ?? 'noPosition') === areaId) {
      roomsByKey.get(device.roomKey ?? '')?.shelteringDevices.push(device);
    }
  }
  return { ...area, rooms: [...roomsByKey.values()] };
}

export async function getAreaDetail(context, incident, areaId) {
  const { rooms, ...area } = await loadArea(context, incident, areaId);
  const ids = rooms.flatMap((room) => room.helpRequests).map(({ id }) => id);
  const previews = await listRequestPreviews(context.pool, ids);
  const previewsById = new Map(previews.map((preview) => [preview.id, preview]));
  return {
    ...area,
    phoneCount: listRecipientConversationIds(rooms).length,
    rooms: rooms.sort(compareByNeed).map((room) => ({
      ...pickFields(room, ROOM_FIELDS),
      phoneCount: listRecipientConversationIds([room]).length,
      // `revision` stays the one at which the request was in this room.
      helpRequests: room.helpRequests
        .map(({ id, revision }) => ({ ...previewsById.get(id), revision }))
        .sort((first, second) => second.isHurt - first.isHurt),
    })),
  };
}

export async function getUnreachedRooms(context, incident) {
  const areas = await loadAreas(context, incident);
  return areas.flatMap((area) =>
    area.rooms
      .filter((room) => !room.isReached && room.helpRequestCount + room.answerTimes.length > 0)
      .sort(compareByNeed)
      .map((room) => ({ ...pickFields(room, ROOM_FIELDS), areaId: area.id, areaName: area.name }))
  );
}
