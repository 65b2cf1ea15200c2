import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { readFile } from 'node:fs/promises';

import { renderSvg } from './svg.js';

const { gold, navy, white } = BRAND_COLORS;
const FULL_VIEW_BOX = '0 0 96 96';
const TIGHT_VIEW_BOX = '12 10 72 72';
// A launcher may crop an adaptive icon to a circle of 61% of its side.
const ADAPTIVE_VIEW_BOX = '-20 -21 136 136';

/** Returns the PNG variants of the SVG file at `iconUrl`, by file name. */
export async function renderIcons(iconUrl) {
  const [mark] = (await readFile(iconUrl, 'utf8')).match(/<g id="mark".*<\/g>/s);
  const squareIcon = `<rect width="96" height="96" fill="${navy}"/>${mark}`;
  const roundIcon = `<circle cx="48" cy="48" r="48" fill="${navy}"/>${mark}`;
  const whiteMark = mark.replaceAll(gold, white);

  return {
    'icon.png': await renderSvg(squareIcon, { viewBox: FULL_VIEW_BOX, sizePx: 1024 }),
    'logo.png': await renderSvg(roundIcon, { viewBox: FULL_VIEW_BOX, sizePx: 288 }),
    'adaptive-icon.png': await renderSvg(mark, { viewBox: ADAPTIVE_VIEW_BOX, sizePx: 1024 }),
    'splash.png': await renderSvg(mark, { viewBox: FULL_VIEW_BOX, sizePx: 768 }),
    'notification-icon.png': await renderSvg(whiteMark, { viewBox: TIGHT_VIEW_BOX, sizePx: 96 }),
  };
}
