import { getTileBounds, getWorldSizePx, getWorldUnitsPerMeter, toTilePixels } from './mercator.js';
import { EDGE_WIDTH_PX, LINE_WIDTHS, MARKER_RADIUS_PX, TILE_COLORS } from './style.js';
import { createElement } from '../../../infrastructure/xml/createElement.js';

const MIN_SEGMENT_LENGTH_PX = 2.5;
const DETAIL_MIN_ZOOM = 16;

function formatPoint([x, y]) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data for `line`, without the vertices that are too close together to see. */
function formatLine(line, tile) {
  const minLength = MIN_SEGMENT_LENGTH_PX / getWorldSizePx(tile.z);
  const points = [line[0]];
  for (const point of line) {
    const previous = points.at(-1);
    if (Math.abs(point[0] - previous[0]) + Math.abs(point[1] - previous[1]) >= minLength) {
      points.push(point);
    }
  }
  points.push(line.at(-1));
  return `M${points.map((point) => formatPoint(toTilePixels(point, tile))).join(' ')}`;
}

function createStroke(color, widthPx) {
  return { stroke: color, 'stroke-width': widthPx };
}

function createLineStyle(color, widthPx) {
  const ends = { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };
  return { fill: 'none', ...createStroke(color, widthPx), ...ends };
}

function createAreaStyle(color) {
  return { fill: color, 'fill-rule': 'evenodd' };
}

/** Returns `[shape kind, SVG attributes]` pairs, from the bottom of the tile to its top. */
function listPasses(tile) {
  const { ground, lawn, pavement, pavementEdge, building, buildingEdge } = TILE_COLORS;
  const pixelsPerMeter = getWorldUnitsPerMeter(getTileBounds(tile).minY) * getWorldSizePx(tile.z);
  const [pathWidthPx, roadWidthPx] = [LINE_WIDTHS.path, LINE_WIDTHS.road].map(
    ({ widthM, minWidthPx }) => Math.max(minWidthPx, widthM * pixelsPerMeter)
  );
  const isDetailed = tile.z >= DETAIL_MIN_ZOOM;
  const detailScale = isDetailed ? 1 : 0.5;
  const edgeWidthPx = EDGE_WIDTH_PX * detailScale;
  // An outline keeps white pavement visible on the phone's base map. Below DETAIL_MIN_ZOOM it is
  // too thin to draw.
  const edgePasses = [
    ['plaza', createLineStyle(pavementEdge, 2 * edgeWidthPx)],
    ['path', createLineStyle(pavementEdge, pathWidthPx + 2 * edgeWidthPx)],
    ['road', createLineStyle(pavementEdge, roadWidthPx + 2 * edgeWidthPx)],
  ];
  return [
    ['translucentGround', { fill: ground, 'fill-opacity': 0.4 }],
    ['ground', { fill: ground }],
    ['lawn', createAreaStyle(lawn)],
    ...(isDetailed ? edgePasses : []),
    ['plaza', createAreaStyle(pavement)],
    ['path', createLineStyle(pavement, pathWidthPx)],
    ['road', createLineStyle(pavement, roadWidthPx)],
    ['building', { ...createAreaStyle(building), ...createStroke(buildingEdge, edgeWidthPx) }],
    // A zero-length line with round caps is a disc.
    ['marker', createLineStyle(buildingEdge, 2 * MARKER_RADIUS_PX * detailScale)],
  ];
}

/** Returns the SVG elements of `shapes` on `tile`. */
export function drawShapes(shapes, tile) {
  const paths = shapes.map(({ kind, lines }) => ({
    kind,
    data: lines.map((line) => formatLine(line, tile)).join(''),
  }));
  return listPasses(tile).map(([kind, style]) => {
    const pathData = paths.filter((path) => path.kind === kind).map((path) => path.data);
    // Separate translucent paths would darken where they overlap.
    const mergedData = kind === 'translucentGround' ? [pathData.join('')] : pathData;
    const elements = mergedData.map((data) => createElement('path', [], { d: data }));
    return createElement('g', elements, style);
  });
}
