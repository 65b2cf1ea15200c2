// Plans use GeoJSON geometries whose coordinates are meters east and north of the campus center.

const ARC_STEP_DEGREES = 10;

function listArcPoints([centerX, centerY], radiusM, [startDegrees, endDegrees] = [0, 360]) {
  const pointCount = (endDegrees - startDegrees) / ARC_STEP_DEGREES + 1;
  return Array.from({ length: pointCount }, (_, index) => {
    const angle = ((startDegrees + index * ARC_STEP_DEGREES) * Math.PI) / 180;
    return [centerX + radiusM * Math.cos(angle), centerY + radiusM * Math.sin(angle)];
  });
}

/** Parses points in SVG's notation: "0,0 10,5". */
function parsePoints(text) {
  return text.split(' ').map((pair) => pair.split(',').map(Number));
}

export function createPoint(x, y) {
  return { type: 'Point', coordinates: [x, y] };
}

export function createLine(pointsText) {
  return { type: 'LineString', coordinates: parsePoints(pointsText) };
}

export function createArc(center, radiusM, angleRange) {
  return { type: 'LineString', coordinates: listArcPoints(center, radiusM, angleRange) };
}

/** Takes the outline, followed by any courtyards. */
export function createPolygon(...ringTexts) {
  return { type: 'Polygon', coordinates: ringTexts.map(parsePoints) };
}

export function createBox(west, south, east, north) {
  return createPolygon(`${west},${south} ${east},${south} ${east},${north} ${west},${north}`);
}

export function createDisc(center, radiusM) {
  return { type: 'Polygon', coordinates: [listArcPoints(center, radiusM)] };
}

export function createRoundedBox([west, south, east, north], radiusM) {
  const ring = [
    ...listArcPoints([east - radiusM, north - radiusM], radiusM, [0, 90]),
    ...listArcPoints([west + radiusM, north - radiusM], radiusM, [90, 180]),
    ...listArcPoints([west + radiusM, south + radiusM], radiusM, [180, 270]),
    ...listArcPoints([east - radiusM, south + radiusM], radiusM, [270, 360]),
  ];
  return { type: 'Polygon', coordinates: [ring] };
}
