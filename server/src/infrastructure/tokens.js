import { hash, randomBytes, randomInt } from 'node:crypto';

// Omits every character that can be misread as another: 0/O/Q/D, 1/I/L, 2/Z, 5/S, 8/B and U/V.
const CODE_ALPHABET = '34679ACEFGHJKMNPRTWXY';

/** Returns 32 URL-safe characters (192 bits). */
export function createToken() {
  return randomBytes(24).toString('base64url');
}

/** Tells whether `text` has the format of createToken's result. */
export function isToken(text) {
  return /^[\w-]{32}$/.test(text);
}

export function hashToken(token) {
  return hash('sha256', token, 'base64url');
}

/** Returns a code of `length` characters for a person to read out or type. */
export function createReadableCode(length) {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function normalizeReadableCode(text) {
  return text.replace(/[\s-]/g, '').toUpperCase();
}
