import { getDistanceM, isValidPosition } from '@quadlight/common/geometry.js';
import { MAP_IMPORT_MAX_DISTANCE_M } from '@quadlight/common/limits.js';

import { ImportProblem } from './ImportProblem.js';

const MAX_DEGREES = 360;
// No projected coordinate exceeds this, even in feet: the equator is 131 million feet long.
const MAX_PROJECTED_VALUE = 2e8;

export function formatKilometers(distanceM) {
  return `${Math.ceil(distanceM / 1000).toLocaleString('en')} km`;
}

function isNearCampus([lng, lat], campus) {
  return (
    isValidPosition({ lat, lng }) && getDistanceM({ lat, lng }, campus) <= MAP_IMPORT_MAX_DISTANCE_M
  );
}

function diagnosePosition([lng, lat], campus) {
  const positionText = `latitude ${lat}, longitude ${lng}`;
  if (isNearCampus([lat, lng], campus)) {
    return new ImportProblem('swapped_axes', `Its coordinates are swapped: ${positionText}.`);
  }
  const magnitude = Math.max(Math.abs(lat), Math.abs(lng));
  if (magnitude > MAX_DEGREES && magnitude < MAX_PROJECTED_VALUE) {
    return new ImportProblem(
      'projected_coordinates',
      `Its coordinates (${lng}, ${lat}) are not degrees.`
    );
  }
  if (!isValidPosition({ lat, lng })) {
    return new ImportProblem('invalid_coordinates', `It is out of range: ${positionText}.`);
  }
  const distanceText = formatKilometers(getDistanceM({ lat, lng }, campus));
  const hasWrongSign = isNearCampus([-lng, lat], campus) || isNearCampus([lng, -lat], campus);
  const hint = hasWrongSign ? ` Check the minus sign in ${positionText}.` : '';
  return new ImportProblem('too_far', `It is ${distanceText} from the campus.${hint}`);
}

/** Checks every vertex, because a single mistyped one would stretch a shape across the map. */
export function requireNearCampus({ points, lines, polygons }, campus) {
  const positions = [...points, ...lines.flat(), ...polygons.flat(2)];
  const distantPosition = positions.find((position) => !isNearCampus(position, campus));
  if (distantPosition) {
    throw diagnosePosition(distantPosition, campus);
  }
}
