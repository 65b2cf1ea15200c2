// Reads coordinates as people type, paste or export them.
import { isValidPosition } from './geometry.js';

const MAX_TEXT_LENGTH = 200;

const DEGREES = String.raw`(?:\d+(?:\.\d*)?|\.\d+)(?:E[+-]?\d+)?`;
const UNDER_60 = String.raw`[0-5]?\d(?:\.\d+)?`;
// Captures a leading hemisphere, the sign, degrees, minutes, seconds and a trailing hemisphere.
const ANGLE_PATTERN = new RegExp(
  `^([NSEW]?) ?([+-]?) ?(${DEGREES})(?: ?°(?: ?(${UNDER_60}) ?'(?: ?(${UNDER_60}) ?")?)?)? ?([NSEW]?)$`
);
const SEPARATOR_PATTERN = /[ ,;]+/g;
const AXIS_LABELS_PATTERN = /^LAT[A-Z]*[ :=]*(.+?)L(?:ON|NG)[A-Z]*[ :=]*/;
const AXES_BY_HEMISPHERE = { N: 'lat', S: 'lat', E: 'lng', W: 'lng' };

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
// In order of preference: the first two match a link's pin, the last also the center of its view.
const LINK_PATTERNS = [
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`mlat=${DECIMAL}&mlon=${DECIMAL}`),
  new RegExp(`[@=/:]${DECIMAL}(?:[,~/]|%2C|%7E)(?:\\+|%20)?${DECIMAL}(?!\\d|/-?\\d)`, 'i'),
];

/** Returns `text` in upper case, with single spaces, decimal points and one spelling of each sign. */
function normalizeNotation(text) {
  // In text without a decimal point, a comma between digits is a decimal comma.
  const decimalText = text.includes('.') ? text : text.replace(/(\d),(?=\d)/g, '$1.');
  return (
    decimalText
      .toUpperCase()
      .replace(/\s+/g, ' ')
      .trim()
      // A spreadsheet writes a leading apostrophe to keep "-121.35" from being read as a formula.
      .replace(/^'/, '')
      .replace(/[−–]/g, '-')
      .replace(/[º˚]/g, '°')
      .replace(/[′’]/g, "'")
      .replace(/[″”]|''/g, '"')
      // NFKC converts full-width digits. It is last because it would turn "º" into "o".
      .normalize('NFKC')
  );
}

/** Returns `{degrees, axis}` or null. `axis` is undefined without a hemisphere letter. */
function parseAngle(normalizedText) {
  const match = ANGLE_PATTERN.exec(normalizedText);
  if (!match) {
    return null;
  }
  const [, prefix, sign, degrees, minutes = 0, seconds = 0, suffix] = match;
  const hemisphere = prefix + suffix;
  const isContradictory = hemisphere.length > 1 || (sign === '-' && /[NE]/.test(hemisphere));
  if (isContradictory) {
    return null;
  }
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  const isNegative = sign === '-' || /[SW]/.test(hemisphere);
  return { degrees: isNegative ? -magnitude : magnitude, axis: AXES_BY_HEMISPHERE[hemisphere] };
}

/** Returns the two angles of every separator at which `normalizedText` divides into valid angles. */
function listAnglePairs(normalizedText) {
  return Array.from(normalizedText.matchAll(SEPARATOR_PATTERN), (separator) => [
    parseAngle(normalizedText.slice(0, separator.index)),
    parseAngle(normalizedText.slice(separator.index + separator[0].length)),
  ]).filter((angles) => angles.every(Boolean));
}

function extractLinkPair(link) {
  const match = LINK_PATTERNS.map((pattern) => link.match(pattern)).find(Boolean);
  return match ? `${match[1]}, ${match[2]}` : '';
}

/** Parses `-121.35`, `-121,35`, `121.35° W` or `121°21'00"W`. Returns NaN for other text. */
export function parseDegrees(text) {
  const angle = text.length <= MAX_TEXT_LENGTH && parseAngle(normalizeNotation(text));
  return angle ? angle.degrees : NaN;
}

/**
 * Parses two angles into `{lat, lng}`, or returns null. The latitude is first unless a hemisphere
 * letter says otherwise. The range is not checked, so that a caller can diagnose swapped axes.
 */
export function parseCoordinatePair(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const normalizedText = normalizeNotation(text.replace(/[()]/g, ' '));
  const anglePairs = listAnglePairs(normalizedText.replace(AXIS_LABELS_PATTERN, '$1'));
  if (anglePairs.length !== 1) {
    return null;
  }
  const [[first, second]] = anglePairs;
  if (first.axis && first.axis === second.axis) {
    return null;
  }
  return first.axis === 'lng' || second.axis === 'lat'
    ? { lat: second.degrees, lng: first.degrees }
    : { lat: first.degrees, lng: second.degrees };
}

/** Parses a pair or a map link. Returns `{lat, lng}`, or null unless it is one valid position. */
export function parseCoordinates(text) {
  const isLink = /^\s*(https?|geo):/i.test(text);
  const position = parseCoordinatePair(isLink ? extractLinkPair(text) : text);
  return position && isValidPosition(position) ? position : null;
}
