import { toWorldPoint } from '@quadlight/common/mercator.js';
import { truncateText } from '@quadlight/common/text.js';
import { TILE_MAX_ZOOM } from '@quadlight/common/tiles.js';
import RBush from 'rbush';

import { getBounds, padBounds } from './bounds.js';
import { measureTextEm } from './font.js';
import { getWorldSizePx } from './mercator.js';
import { MARKER_RADIUS_PX } from './style.js';
import { DEFAULT_FEATURE_NAMES } from '../../imports/defaultNames.js';

export const LINE_HEIGHT_EM = 1.15;

const LABEL_MAX_LENGTH = 50;
const LINE_MAX_LENGTH = 16;
const LABEL_PADDING_PX = 8;
// Below the highest zoom, a label may be this many times as wide as its footprint.
const MAX_OVERHANG_RATIO = 1.8;
const LABEL_MIN_ZOOM = 16;

function wrapText(text) {
  const lines = [];
  for (const word of truncateText(text, LABEL_MAX_LENGTH).split(/\s+/)) {
    const isFitting = lines.length > 0 && lines.at(-1).length + word.length < LINE_MAX_LENGTH;
    lines.push(isFitting ? `${lines.pop()} ${word}` : word);
  }
  return lines;
}

/** Returns the side, in world units, of a square as large as the bounds of `geometry`. */
function getFootprintSize({ type, coordinates }) {
  const { minX, minY, maxX, maxY } = getBounds(coordinates.flat(type === 'Polygon' ? 1 : 2));
  const [west, south] = toWorldPoint([minX, minY]);
  const [east, north] = toWorldPoint([maxX, maxY]);
  return Math.sqrt((east - west) * (south - north));
}

function createCandidate({ campusId, name, lat, lng, geometry, hasOpaqueGround }) {
  const lines = wrapText(name);
  return {
    campusId,
    lines,
    widthEm: Math.max(...lines.map(measureTextEm)),
    anchor: toWorldPoint([lng, lat]),
    hasFootprint: Boolean(geometry),
    // A halo doubles the time to draw a label, and is needed only where the base map shows behind
    // it.
    hasHalo: !geometry || !hasOpaqueGround,
    footprintSize: geometry ? getFootprintSize(geometry) : 0,
  };
}

/** Returns a label candidate for each named building, the largest building first. */
export function createLabelCandidates(features) {
  return features
    .filter(({ layer, name }) => layer === 'building' && name !== DEFAULT_FEATURE_NAMES.building)
    .map(createCandidate)
    .sort((first, second) => second.footprintSize - first.footprintSize);
}

export function getFontSizePx(zoom) {
  return zoom >= 18 ? 25 : 22;
}

function isVisibleAtZoom({ hasFootprint, footprintSize, widthEm }, zoom) {
  if (zoom < LABEL_MIN_ZOOM) {
    return false;
  }
  const maxWidthPx = footprintSize * getWorldSizePx(zoom) * MAX_OVERHANG_RATIO;
  return !hasFootprint || zoom === TILE_MAX_ZOOM || widthEm * getFontSizePx(zoom) <= maxWidthPx;
}

function createLabel(candidate, zoom) {
  const { lines, widthEm, hasFootprint } = candidate;
  const [x, anchorY] = candidate.anchor;
  const pixelSize = 1 / getWorldSizePx(zoom);
  const fontSize = getFontSizePx(zoom) * pixelSize;
  const halfWidth = (widthEm * fontSize) / 2;
  const halfHeight = (lines.length * LINE_HEIGHT_EM * fontSize) / 2;
  // A building without a footprint has a marker, and its label goes below that.
  const y = hasFootprint ? anchorY : anchorY + halfHeight + 2 * MARKER_RADIUS_PX * pixelSize;
  const bounds = getBounds([
    [x - halfWidth, y - halfHeight],
    [x + halfWidth, y + halfHeight],
  ]);
  return { ...candidate, center: [x, y], ...padBounds(bounds, LABEL_PADDING_PX * pixelSize) };
}

/**
 * Returns a spatial index of the labels that fit at `zoom` without overlapping. The layout covers
 * the whole map, so every tile that a label crosses draws its part of the same label.
 */
export function layOutLabels(candidates, zoom) {
  const labelIndex = new RBush();
  for (const candidate of candidates.filter((item) => isVisibleAtZoom(item, zoom))) {
    const label = createLabel(candidate, zoom);
    if (!labelIndex.collides(label)) {
      labelIndex.insert(label);
    }
  }
  return labelIndex;
}
