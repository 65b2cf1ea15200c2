/** Resolves to the value of `promise`, or to null if it rejects or takes longer than `timeoutMs`. */
export function resolveOrNull(promise, timeoutMs) {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}
