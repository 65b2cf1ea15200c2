// Who is where in a simulated lockdown. A phone's role depends only on its index, so runs repeat.
import { offsetPosition } from '@quadlight/common/geometry.js';

const ROOM_SPELLINGS = ['', 'Room ', 'rm '];
const ROOMS_PER_BUILDING = 7;

const TEXTS = [
  'The door does not lock.',
  'We can hear shouting in the hall.',
  'Lights are off and we are under the desks.',
  'Someone is knocking. Is it the police?',
  'Estamos escondidos. ¿Ya viene la policía?',
  'My friend needs her inhaler.',
  'Should we try the window?',
];

function selectItem(items, index) {
  return items[index % items.length];
}

/** Out of 20 phones, 4 ask for help, 1 calls, 6 shelter, 3 are safe, 4 are away and 2 never answer. */
const ROLES = Object.entries({
  silent: 4,
  call: 1,
  sheltering: 6,
  safe: 3,
  offCampus: 4,
  none: 2,
}).flatMap(([role, count]) => Array(count).fill(role));

function createPosition(index, building) {
  if (index % 97 === 42) {
    return {};
  }
  const offset =
    index % 89 === 61 ? { northM: 6000 } : { northM: (index % 7) - 3, eastM: (index % 11) - 5 };
  return { ...offsetPosition(building, offset), accuracyM: 8 };
}

/**
 * Returns what phone `index` does: an optional `helpRequest` with its `position` and `text`, or an
 * optional `checkIn`. Most people are in the first of `buildings`, which are map points.
 */
export function createRole(index, buildings) {
  const role = selectItem(ROLES, index);
  const building = index % 9 < 5 ? buildings[0] : selectItem(buildings, (index % 9) - 4);
  const roomIndex = index % ROOMS_PER_BUILDING;
  const room = `${selectItem(ROOM_SPELLINGS, Math.floor(index / 20))}${214 + 2 * roomIndex}`;
  const position = createPosition(index, building);

  switch (role) {
    case 'silent': {
      const isHurt = index % 41 === 0;
      const text = isHurt
        ? `14 of us in ${room}. One is bleeding.`
        : selectItem(TEXTS, Math.floor(index / 2));
      return { position, text, helpRequest: { kind: role, room, isHurt, isHiding: true } };
    }
    case 'call':
      return { position, helpRequest: { kind: role } };
    case 'sheltering':
      return {
        checkIn: { status: role, buildingId: building.id, room, personCount: 14 - roomIndex },
      };
    case 'none':
      return {};
    default:
      return { checkIn: { status: role } };
  }
}
