import { parseCoordinatePair } from '@quadlight/common/coordinates.js';

const WKT_TYPES = [
  'Point',
  'MultiPoint',
  'LineString',
  'MultiLineString',
  'Polygon',
  'MultiPolygon',
];
const WKT_PATTERN = /^(?:SRID=\d+;)?((?:MULTI)?(?:POINT|LINESTRING|POLYGON)) ?Z?M? ?(\(.*\))$/;

function parseWkt(text) {
  const [, keyword, body] = WKT_PATTERN.exec(text.toUpperCase().replace(/\s+/g, ' ')) ?? [];
  const type = WKT_TYPES.find((candidate) => candidate.toUpperCase() === keyword);
  if (!type) {
    return null;
  }
  // WKT nests as GeoJSON does: "((1 2, 3 4))" corresponds to "[[[1,2],[3,4]]]".
  const json = body
    .replace(/[^(), ][^(),]*/g, (tuple) => JSON.stringify(tuple.trim().split(' ').map(Number)))
    .replaceAll('(', '[')
    .replaceAll(')', ']');
  try {
    const coordinates = JSON.parse(json);
    if (type.endsWith('Point')) {
      // Parentheses around each point of a MULTIPOINT are optional.
      return { type: 'MultiPoint', coordinates: coordinates.map((position) => position.flat()) };
    }
    return { type, coordinates };
  } catch {
    return null;
  }
}

function parsePoint(text) {
  // Two integers, such as "101, 102", are more likely room numbers than degrees.
  const hasDegreeNotation = text.match(/\d[.,]\d|[°º˚]/g)?.length >= 2;
  const position = parseCoordinatePair(text);
  return position && hasDegreeNotation
    ? { type: 'Point', coordinates: [position.lng, position.lat] }
    : null;
}

/** Converts WKT or a "latitude, longitude" pair to a GeoJSON geometry, and other text to null. */
export function parseGeometryText(text) {
  return parseWkt(text) ?? parsePoint(text);
}
