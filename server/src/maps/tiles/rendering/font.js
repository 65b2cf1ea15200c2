import { Resvg } from '@resvg/resvg-js';
import { fileURLToPath } from 'node:url';

import { createElement } from '../../../infrastructure/xml/createElement.js';

const FONT_URL = import.meta
  .resolve('@expo-google-fonts/public-sans/600SemiBold/PublicSans_600SemiBold.ttf');
const RESVG_OPTIONS = {
  font: { loadSystemFonts: false, fontFiles: [fileURLToPath(FONT_URL)] },
  logLevel: 'off',
};
const SAMPLE_FONT_SIZE_PX = 100;

const advancesEmByCharacter = new Map();

/** Returns a square SVG image of `elements`, whose text is set in the label font. */
export function createSvgImage(elements, sizePx) {
  const attributes = { xmlns: 'http://www.w3.org/2000/svg', width: sizePx, height: sizePx };
  return new Resvg(createElement('svg', elements, attributes), RESVG_OPTIONS);
}

function measureBoundingWidthEm(text) {
  const element = createElement('text', text, { 'font-size': SAMPLE_FONT_SIZE_PX });
  return createSvgImage([element], SAMPLE_FONT_SIZE_PX).getBBox().width / SAMPLE_FONT_SIZE_PX;
}

function getAdvanceEm(character) {
  if (!advancesEmByCharacter.has(character)) {
    // Measuring the character between two "|" includes its side bearings, which its bounding box
    // omits.
    const advanceEm = measureBoundingWidthEm(`|${character}|`) - measureBoundingWidthEm('||');
    advancesEmByCharacter.set(character, advanceEm);
  }
  return advancesEmByCharacter.get(character);
}

/** Returns the width of `text` in the label font, without kerning. */
export function measureTextEm(text) {
  return Array.from(text, getAdvanceEm).reduce((sum, advanceEm) => sum + advanceEm, 0);
}
