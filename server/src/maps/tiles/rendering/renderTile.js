import { TILE_MIN_ZOOM, TILE_SIZE_PX } from '@quadlight/common/tiles.js';

import { drawShapes } from './drawShapes.js';
import { createSvgImage } from './font.js';
import { getFontSizePx, LINE_HEIGHT_EM } from './labels.js';
import { toTilePixels } from './mercator.js';
import { TILE_COLORS } from './style.js';
import { createElement } from '../../../infrastructure/xml/createElement.js';

// The distance from the middle of a line of text to its baseline.
const BASELINE_OFFSET_EM = 0.35;

const LABEL_STYLE = { fill: TILE_COLORS.label, 'text-anchor': 'middle' };
const HALO_STYLE = {
  stroke: TILE_COLORS.labelHalo,
  'stroke-width': 4,
  'stroke-linejoin': 'round',
  'paint-order': 'stroke',
};

function renderPng(elements) {
  return createSvgImage(elements, TILE_SIZE_PX).render().asPng();
}

const TRANSPARENT_TILE = renderPng([]);

function drawLabel({ lines, center, hasHalo }, tile) {
  const fontSizePx = getFontSizePx(tile.z);
  const [x, centerY] = toTilePixels(center, tile);
  const elements = lines.map((line, index) => {
    const offsetEm = (index - (lines.length - 1) / 2) * LINE_HEIGHT_EM + BASELINE_OFFSET_EM;
    return createElement('text', line, { x, y: centerY + offsetEm * fontSizePx });
  });
  const style = { ...LABEL_STYLE, ...(hasHalo && HALO_STYLE), 'font-size': fontSizePx };
  return createElement('g', elements, style);
}

/** Returns the PNG of `tile` (`{z, x, y}`). */
export function renderTile(scene, tile) {
  // Android's map cannot be given a minimum zoom, so it requests these tiles too.
  if (tile.z < TILE_MIN_ZOOM) {
    return TRANSPARENT_TILE;
  }
  const shapes = scene.findShapes(tile);
  const labels = scene.findLabels(tile);
  if (shapes.length === 0 && labels.length === 0) {
    return TRANSPARENT_TILE;
  }
  return renderPng([...drawShapes(shapes, tile), ...labels.map((label) => drawLabel(label, tile))]);
}
