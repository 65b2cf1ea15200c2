const EXTENSION_PATTERN = /[\s,;(]*(?:extension|extensión|ext|x|#|,)[\s.:=]*(\d{1,8})\)?$/i;
// Punctuation, dashes, and the invisible direction marks that contact apps put around a number.
const SEPARATOR_PATTERN = /[\s()./\-\u00b7\u200b\u200e-\u2015\u202a-\u202e\u2066-\u2069\u2212]/g;
// The upper bounds also reject two numbers typed into one field.
const DIGITS_PATTERN = /^(\+\d{7,15}|\d{3,12})$/;
const VANITY_SUFFIX_PATTERN = /(\d{3}[)\s.-]+)([A-Z][A-Z-]{3,})$/;
const VANITY_DIGITS_PATTERN = /^(\d{7}|(\+?1)?\d{10})$/;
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

/**
 * Parses a full number, a short code or a vanity number, with an optional extension.
 * Returns `{digits, extension}`, or null when `text` is not exactly one dialable number.
 */
export function parsePhoneNumber(text) {
  const normalizedText = text.normalize('NFKC').trim().replace(/^tel:/i, '');
  const extension = normalizedText.match(EXTENSION_PATTERN)?.[1] ?? null;
  const numberText = normalizedText
    .replace(EXTENSION_PATTERN, '')
    // The trunk prefix in "+44 (0)20" is not dialed after a country code.
    .replace(/^(\+\d+)\s*\(0\)/, '$1');
  const digits = parseDigits(numberText);
  return digits && { digits, extension };
}

/** Returns the `tel:` URL of a valid number. A comma makes the dialer pause before the extension. */
export function createDialUrl(text) {
  const { digits, extension } = parsePhoneNumber(text);
  return extension ? `tel:${digits},${extension}` : `tel:${digits}`;
}
