const MAX_TEXT_LENGTH = 60;
const DECIMAL_PATTERN = /^((?:\d+\.?\d*|\.\d+)(?:E[+-]?\d+)?)\s*[°º]?$/;
const SEXAGESIMAL_PATTERN =
  /^(\d+)\s*[°º]\s*([0-5]?\d(?:\.\d+)?)\s*['′’]\s*(?:([0-5]?\d(?:\.\d+)?)\s*(?:["″”]|''))?$/;
// A spreadsheet writes a leading apostrophe to keep "-121.35" from being read as a formula.
const SIGN_PATTERN = /^'?([NSEW+-]?)\s*(.*?)\s*([NSEW]?)$/s;

function parseMagnitude(text) {
  const match = DECIMAL_PATTERN.exec(text) ?? SEXAGESIMAL_PATTERN.exec(text);
  if (!match) {
    return NaN;
  }
  const [, degrees, minutes = 0, seconds = 0] = match;
  return Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
}

/** Parses `-121.35`, `-121,35`, `121.35° W` or `121°21'00"W`. Returns NaN for other text. */
export function parseDegrees(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    return NaN;
  }
  const normalizedText = text.trim().toUpperCase().replace(',', '.').replace(/[−–]/, '-');
  const [, prefix, magnitudeText, suffix] = SIGN_PATTERN.exec(normalizedText);
  const magnitude = parseMagnitude(magnitudeText);
  return /[SW-]/.test(prefix + suffix) ? -magnitude : magnitude;
}
