import { ImportProblem } from './ImportProblem.js';

// Seven decimal places are about one centimeter.
const COORDINATE_SCALE = 1e7;

export function roundDegrees(degrees) {
  return Math.round(degrees * COORDINATE_SCALE) / COORDINATE_SCALE;
}

function readList(value, minLength, readItem) {
  if (!Array.isArray(value) || value.length < minLength) {
    throw new ImportProblem('invalid_coordinates', 'Its shape is incomplete.');
  }
  return value.map(readItem);
}

function readPosition(position) {
  // Some exporters quote their numbers.
  const [lng, lat] = readList(position, 2, (value) =>
    typeof value === 'string' && value.trim() !== '' ? Number(value) : value
  );
  if (!Number.isFinite(lng) || !Number.isFinite(lat)) {
    throw new ImportProblem('invalid_coordinates', 'One of its coordinates is not a number.');
  }
  return [roundDegrees(lng), roundDegrees(lat)];
}

export function isClosedRing(positions) {
  const [first, last] = [positions[0], positions.at(-1)];
  return positions.length >= 4 && first[0] === last[0] && first[1] === last[1];
}

function readLine(line) {
  return readList(line, 2, readPosition);
}

function readRing(ring) {
  const positions = readList(ring, 3, readPosition);
  return isClosedRing(positions) ? positions : [...positions, positions[0]];
}

function readPolygon(polygon) {
  return readList(polygon, 1, readRing);
}

function readMember({ type, coordinates }) {
  switch (typeof type === 'string' && type.toLowerCase()) {
    case 'point':
      return { points: [readPosition(coordinates)] };
    case 'multipoint':
      return { points: readList(coordinates, 1, readPosition) };
    case 'linestring':
      return { lines: [readLine(coordinates)] };
    case 'multilinestring':
      return { lines: readList(coordinates, 1, readLine) };
    case 'polygon':
      return { polygons: [readPolygon(coordinates)] };
    case 'multipolygon':
      return { polygons: readList(coordinates, 1, readPolygon) };
    default:
      throw new ImportProblem('invalid_coordinates', 'It is not a point, a line or an area.');
  }
}

/** Validates an untrusted GeoJSON `geometry` and splits it into `{points, lines, polygons}`. */
export function readGeometryParts(geometry) {
  const members = (Array.isArray(geometry?.geometries) ? geometry.geometries : [geometry])
    .filter((member) => member && member.coordinates?.length !== 0)
    .map(readMember);
  if (members.length === 0) {
    throw new ImportProblem('no_coordinates', 'It has no coordinates.');
  }
  return {
    points: members.flatMap((member) => member.points ?? []),
    lines: members.flatMap((member) => member.lines ?? []),
    polygons: members.flatMap((member) => member.polygons ?? []),
  };
}
