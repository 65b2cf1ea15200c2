import {
  mdiFlagCheckered,
  mdiHeartFlash,
  mdiMapMarker,
  mdiOfficeBuilding,
  mdiPhoneAlert,
  mdiPoliceBadge,
} from '@mdi/js';
import { BRAND_COLORS, LIGHT_COLORS } from '@quadlight/common/colors.js';

import { renderSvg } from './svg.js';

const { blue, gold, ink, navy, red, white } = BRAND_COLORS;
// A marker's touch target is its whole image, so the image is 48 points for any disc radius.
const IMAGE_SIZE = 48;
const SELECTED_IMAGE_SIZE = 56;
const SELECTED_RADIUS = 22;
const FILE_SUFFIXES_BY_SCALE = { 1: '', 2: '@2x', 3: '@3x' };

const MARKERS = {
  aed: { iconPath: mdiHeartFlash, color: red, radius: 16 },
  // The tiles print a building's name at its position, so its disc is drawn above that.
  building: {
    iconPath: mdiOfficeBuilding,
    color: LIGHT_COLORS.secondaryText,
    radius: 7,
    size: 64,
    offsetY: -20,
  },
  destination: { iconPath: mdiFlagCheckered, color: navy, radius: 19 },
  'emergency-phone': { iconPath: mdiPhoneAlert, color: blue, radius: 16 },
  pin: { iconPath: mdiMapMarker, color: navy, radius: 19 },
  'police-office': { iconPath: mdiPoliceBadge, color: navy, radius: 16 },
};
const SELECTABLE_MARKER_NAMES = ['aed', 'building', 'emergency-phone', 'police-office'];

function drawDisc({ iconPath = '', color, radius, borderColor = white }) {
  return `<filter id="blur"><feGaussianBlur stdDeviation="1"/></filter>
    <circle cy="1" r="${radius + 2}" fill="${ink}" opacity="0.4" filter="url(#blur)"/>
    <circle r="${radius + 2.5}" fill="${borderColor}"/>
    <circle r="${radius}" fill="${color}"/>
    <path d="${iconPath}" fill="${white}" transform="scale(${radius / 20}) translate(-12 -12)"/>`;
}

/** Returns the map's marker images at each screen scale, by path. */
export async function renderMarkers() {
  const selectedStyle = {
    radius: SELECTED_RADIUS,
    borderColor: gold,
    size: SELECTED_IMAGE_SIZE,
    offsetY: 0,
  };
  const discs = [
    ...Object.entries(MARKERS),
    ...SELECTABLE_MARKER_NAMES.map((name) => [
      `${name}-selected`,
      { ...MARKERS[name], ...selectedStyle },
    ]),
    ['position', { color: blue, radius: 8, size: 28 }],
  ];

  const imagesByPath = {};
  for (const [name, { size = IMAGE_SIZE, offsetY = 0, ...disc }] of discs) {
    const viewBox = `${-size / 2} ${-size / 2 - offsetY} ${size} ${size}`;
    for (const [scale, suffix] of Object.entries(FILE_SUFFIXES_BY_SCALE)) {
      const image = await renderSvg(drawDisc(disc), { viewBox, sizePx: size * scale });
      imagesByPath[`markers/${name}${suffix}.png`] = image;
    }
  }
  return imagesByPath;
}
