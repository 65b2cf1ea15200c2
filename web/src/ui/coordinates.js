const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
// Captures the sign, degrees, minutes, seconds and hemisphere.
const ANGLE = String.raw`([+-]?)(${NUMBER})(?: ?°(?: ?(${NUMBER})'(?: ?(${NUMBER})")?)?)? ?([NSEW])?`;
const PAIR_PATTERN = new RegExp(`^${ANGLE}[ ,;]+${ANGLE}$`);

// A link's pin comes before the center of its view.
const LINK_PATTERNS = [
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`mlat=${DECIMAL}&mlon=${DECIMAL}`),
  new RegExp(`[@=/:]${DECIMAL}(?:[,~/]|%2C|%7E)(?:\\+|%20)?${DECIMAL}(?!\\d|/-?\\d)`, 'i'),
];

function extractLinkPair(link) {
  const match = LINK_PATTERNS.map((pattern) => link.match(pattern)).find(Boolean);
  return match ? `${match[1]}, ${match[2]}` : '';
}

function normalizePair(text) {
  const hasDecimalCommas = !text.includes('.') && text.match(/\d+,\d+/g)?.length === 2;
  return (hasDecimalCommas ? text.replace(/(\d+),(\d+)/g, '$1.$2') : text)
    .toUpperCase()
    .replace(/[\s()]+/g, ' ')
    .trim()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/^LAT[A-Z]*[ :=]*(.+?)L(?:ON|NG)[A-Z]*[ :=]*/, '$1')
    .replace(/^([NSEW]) ?(.+?)[ ,;]+([NSEW]) ?(.+)$/, '$2$1 $4$3');
}

function parseAngle([sign, degrees, minutes = 0, seconds = 0, hemisphere = '']) {
  const isContradictory = sign === '-' && /[NE]/.test(hemisphere);
  const isValid = !isContradictory && minutes < 60 && seconds < 60;
  const magnitude = isValid ? Number(degrees) + minutes / 60 + seconds / 3600 : NaN;
  const isNegative = sign === '-' || /[SW]/.test(hemisphere);
  return { degrees: isNegative ? -magnitude : magnitude, hemisphere };
}

/**
 * Parses a latitude and a longitude in decimal degrees, in degrees, minutes and seconds, or inside a
 * map link. Returns `{lat, lng}`, or null unless `text` is exactly one valid position.
 */
export function parseCoordinates(text) {
  const isLink = /^\s*(https?|geo):/i.test(text);
  const match = normalizePair(isLink ? extractLinkPair(text) : text).match(PAIR_PATTERN);
  // "38,65" is more likely one number with a decimal comma than a pair.
  if (!match || /^-?\d+,\d+$/.test(match[0])) {
    return null;
  }
  const angles = [parseAngle(match.slice(1, 6)), parseAngle(match.slice(6))];
  const [latitude, longitude] = /[EW]/.test(angles[0].hemisphere) ? angles.reverse() : angles;
  const hasBothAxes = !/[EW]/.test(latitude.hemisphere) && !/[NS]/.test(longitude.hemisphere);
  const isInRange = Math.abs(latitude.degrees) <= 90 && Math.abs(longitude.degrees) <= 180;
  return hasBothAxes && isInRange ? { lat: latitude.degrees, lng: longitude.degrees } : null;
}
