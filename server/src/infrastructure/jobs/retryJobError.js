/** A job handler throws this to run again after `delayMs`. It does not count as a failure. */
export class RetryJobError extends Error {
  constructor(delayMs, options) {
    super(`The job runs again in ${delayMs} ms`, options);
    this.delayMs = delayMs;
  }
}
