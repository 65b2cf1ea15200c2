import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const SCRYPT_COST = { N: 2 ** 14, r: 8, p: 5 };
const KEY_SIZE_BYTES = 32;

const runScrypt = promisify(scrypt);

let lastDerivation = Promise.resolve();

// Derivations run in sequence, so that many sign-ins cannot fill libuv's thread pool, which DNS and
// file reads use too.
function deriveKey(password, salt, cost) {
  const startDerivation = () => runScrypt(password.normalize('NFKC'), salt, KEY_SIZE_BYTES, cost);
  lastDerivation = lastDerivation.then(startDerivation, startDerivation);
  return lastDerivation;
}

/** The hash records its cost, so that a later release can raise SCRYPT_COST. */
export async function hashPassword(password) {
  const salt = randomBytes(16).toString('hex');
  const key = await deriveKey(password, salt, SCRYPT_COST);
  const { N, r, p } = SCRYPT_COST;
  return ['scrypt', N, r, p, salt, key.toString('hex')].join('$');
}

export async function verifyPassword(password, passwordHash) {
  if (!passwordHash) {
    // Takes the same time as a real check, which hides whether the account exists.
    await hashPassword(password);
    return false;
  }
  const [, N, r, p, salt, expectedKey] = passwordHash.split('$');
  const key = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(key, Buffer.from(expectedKey, 'hex'));
}
