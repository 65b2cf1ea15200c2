import { removeAccents } from './text.js';

// English and Spanish words for "room" and "number", without accents.
const GENERIC_WORD_PATTERN =
  /^(room|rm|classroom|number|num|no|aula|sala|salon|cuarto|habitacion|numero)$/;

/** Returns one key for "214", "Room 214" and "rm. #214", or null if `room` names no room. */
export function getRoomKey(room) {
  const foldedText = removeAccents(room ?? '').toLowerCase();
  const tokens = foldedText.match(/\p{L}+|\p{N}+/gu) ?? [];
  return tokens.filter((token) => !GENERIC_WORD_PATTERN.test(token)).join(' ') || null;
}

/** Returns the building at which the member gave `room`, or null if `proximity` is still there. */
export function findRoomBuildingName({ room, roomOriginName }, proximity) {
  return room && roomOriginName !== proximity?.buildingName ? roomOriginName : null;
}

/** `roomBuildingName` is the result of findRoomBuildingName. */
export function describeRoom(room, roomBuildingName) {
  return roomBuildingName ? `${room} (given while at ${roomBuildingName})` : room;
}
