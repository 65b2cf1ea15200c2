const EXTENSION_PATTERN =
  /[\s,;(]*(?:extension|extensión|ext|option|opción|opt|press|x|#|,)[\s.:=]*(\d{1,8})\)?$/i;
// Punctuation, dashes, and the invisible direction marks that contact apps put around a number.
const SEPARATOR_PATTERN = /[\s()./\-\u00b7\u200b\u200e-\u2015\u202a-\u202e\u2066-\u2069\u2212]/g;
// The upper bounds also reject two numbers typed into one field.
const DIGITS_PATTERN = /^(\+\d{7,15}|\d{3,12})$/;
const VANITY_SUFFIX_PATTERN = /(\d{3}[)\s.-]+)([A-Z][A-Z-]{3,})$/;
const VANITY_DIGITS_PATTERN = /^(\d{7}|(\+?1)?\d{10})$/;
// A vanity number with both spellings, as in "555-SAFE (7233)" or "555-7233 (SAFE)".
const RESPELLING_PATTERN = /([A-Z\d]{4,})\s*\(([A-Z\d]{4,})\)$/;
// A carrier's code, such as "#677" or "*55".
const SERVICE_CODE_PATTERN = /^[#*]\d{2,6}$/;
// A slash or a parenthesis after a complete number, as in "555-0121/22" or "555-0121 (24/7)".
const EXTRA_DIGITS_PATTERN = /(\d{3}[\s.-]\d{4})\s*[/(][\s/()-]*\d[\d\s/()-]*$/;
// The digit that a desk phone dials for an outside line. A mobile phone must not dial it.
const OUTSIDE_LINE_PATTERN = /^(?:[89]\W*(?=9\W?1\W?1$)|9\W+(?=(?:\W*\d){7}$|1?(?:\W*\d){10}$))/;
const SHORT_CODE_PATTERN = /^(\d{3,6}|\d\D\d\D\d)$/;
const NORTH_AMERICAN_PATTERN = /^((\+?1)?[2-9]\d{2})?[2-9]\d{6}$/;
// Other numbering plans have a country code or the trunk prefix 0, and numbers of many lengths.
const OTHER_PLAN_PATTERN = /^(\+[2-9]|0)/;
const COUNTRY_PREFIX_PATTERN = /^(\+\d{0,3}|1)$/;
// A shorter number lacks its area code, so it could be in any area.
const NATIONAL_NUMBER_MIN_LENGTH = 8;
const KEYPAD_LETTERS = ['', '', 'ABC', 'DEF', 'GHI', 'JKL', 'MNO', 'PQRS', 'TUV', 'WXYZ'];

function convertKeypadLetters(text) {
  return text.replace(/[A-Z]/g, (letter) =>
    KEYPAD_LETTERS.findIndex((letters) => letters.includes(letter))
  );
}

function parseDigits(numberText) {
  const compactText = numberText.replace(SEPARATOR_PATTERN, '');
  if (DIGITS_PATTERN.test(compactText)) {
    return compactText;
  }
  // "911 FIRE" is a short code with a label, not a vanity number.
  const isVanityNumber = VANITY_SUFFIX_PATTERN.test(numberText) && numberText.includes('-');
  const digits = convertKeypadLetters(compactText);
  return isVanityNumber && VANITY_DIGITS_PATTERN.test(digits) ? digits : null;
}

function removeRespelling(numberText) {
  return numberText.replace(RESPELLING_PATTERN, (match, spelling, respelling) =>
    convertKeypadLetters(spelling) === convertKeypadLetters(respelling) ? spelling : match
  );
}

function hasCompleteDigits(numberText, digits) {
  const groups = numberText.match(/[\dA-Z]+/g);
  if (OTHER_PLAN_PATTERN.test(digits) || SHORT_CODE_PATTERN.test(groups.join('-'))) {
    return true;
  }
  // "(415) 555-0" has the seven digits of a local number, but lacks most of its last group.
  const isLastGroupShort = /^\d{1,3}$/.test(groups[groups.length - 1]);
  return NORTH_AMERICAN_PATTERN.test(digits) && !isLastGroupShort;
}

function findProblem(numberText, digits) {
  if (OUTSIDE_LINE_PATTERN.test(numberText)) {
    return 'outsideLinePrefix';
  }
  if (EXTRA_DIGITS_PATTERN.test(numberText)) {
    return 'extraDigits';
  }
  return hasCompleteDigits(numberText, digits) ? null : 'digitCount';
}

/**
 * Parses a full number, a short code or a vanity number, with an optional extension or menu option.
 * Returns `{digits, extension, problem}`, or null when `text` is not one dialable number.
 *
 * `problem` is null, 'outsideLinePrefix', 'extraDigits' or 'digitCount'. A number with a problem
 * cannot enter the directory, but one that is already stored is still dialed, without its prefix
 * and its extra digits.
 */
export function parsePhoneNumber(text) {
  const normalizedText = text.normalize('NFKC').trim().replace(/^tel:/i, '');
  if (SERVICE_CODE_PATTERN.test(normalizedText)) {
    return { digits: normalizedText, extension: null, problem: null };
  }
  const extension = normalizedText.match(EXTENSION_PATTERN)?.[1] ?? null;
  const numberText = removeRespelling(normalizedText.replace(EXTENSION_PATTERN, ''))
    // The trunk prefix in "+44 (0)20" is not dialed after a country code.
    .replace(/^(\+\d+)\s*\(0\)/, '$1');
  const dialedText = numberText
    .replace(EXTRA_DIGITS_PATTERN, '$1')
    .replace(OUTSIDE_LINE_PATTERN, '');
  const digits = parseDigits(numberText) && parseDigits(dialedText);
  return digits && { digits, extension, problem: findProblem(numberText, digits) };
}

/** Returns why `text` cannot be a contact's number: a `problem`, 'format', or null if it can. */
export function findPhoneNumberProblem(text) {
  const number = parsePhoneNumber(text);
  return number ? number.problem : 'format';
}

/** Tells whether `nationalDigits` are `digits` without the country code, or with a trunk 0. */
function isNationalForm(nationalDigits, digits) {
  const significantDigits = nationalDigits.replace(/^0/, '');
  return (
    significantDigits.length >= NATIONAL_NUMBER_MIN_LENGTH &&
    digits.endsWith(significantDigits) &&
    COUNTRY_PREFIX_PATTERN.test(digits.slice(0, -significantDigits.length))
  );
}

/** Tells whether two texts are one valid number, with or without its country code. */
export function isSamePhoneNumber(firstText, secondText) {
  const [first, second] = [firstText, secondText].map((text) => parsePhoneNumber(text)?.digits);
  if (!first || !second) {
    return false;
  }
  return first === second || isNationalForm(first, second) || isNationalForm(second, first);
}

/** Returns the `tel:` URL of a valid number. A comma makes the dialer pause before the extension. */
export function createDialUrl(text) {
  const { digits, extension } = parsePhoneNumber(text);
  const url = `tel:${digits.replace('#', '%23')}`;
  return extension ? `${url},${extension}` : url;
}
