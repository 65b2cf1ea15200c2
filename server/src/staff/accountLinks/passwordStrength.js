// On zxcvbn's scale of 0 to 4, this score takes at least 100 million guesses.
const MIN_SCORE = 3;
// Scoring blocks the event loop for a time that grows quickly with the length.
const SCORED_PREFIX_LENGTH = 32;
const PRODUCT_WORDS = [
  'quadlight',
  'administrator',
  'dispatcher',
  'campus',
  'college',
  'district',
  'emergency',
];

let estimatorPromise = null;

// The dictionaries are loaded on first use, because most server processes never need them.
async function createEstimator() {
  const { ZxcvbnFactory } = await import('@zxcvbn-ts/core');
  const { adjacencyGraphs, dictionary } = await import('@zxcvbn-ts/language-common');
  return new ZxcvbnFactory({
    graphs: adjacencyGraphs,
    dictionary,
    maxLength: SCORED_PREFIX_LENGTH,
  });
}

/** Tells whether `password` is made of common passwords, patterns or the account's own words. */
export async function isPasswordGuessable(password, { name, email }) {
  estimatorPromise ??= createEstimator();
  const estimator = await estimatorPromise;
  const accountWords = [name, email, ...`${name} ${email}`.split(/[\s@._-]+/)];
  return estimator.check(password, [...accountWords, ...PRODUCT_WORDS]).score < MIN_SCORE;
}
