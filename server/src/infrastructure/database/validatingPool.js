import pg from 'pg';

// A connection that was idle for less time is not validated, so a busy pool runs no extra queries.
export const VALIDATE_AFTER_IDLE_MS = 100;
const VALIDATION_TIMEOUT_MS = 1000;

/**
 * Rejects unless `database` answers and accepts writes. pg ignores `target_session_attrs`.
 * `timeoutMs` defaults to the connection's query timeout.
 */
export async function requireWritable(database, { timeoutMs } = {}) {
  const { rows } = await database.query({
    text: 'SHOW transaction_read_only',
    query_timeout: timeoutMs,
  });
  if (rows[0].transaction_read_only === 'on') {
    throw new Error('The database is a standby or is read-only (transaction_read_only is on)');
  }
}

/**
 * A pool that refuses a new connection to a standby, and validates an idle connection before its
 * reuse: a firewall or a failover can drop one without a TCP reset. Validation precedes the
 * caller's first statement, so replacing the connection never repeats a write.
 */
export class ValidatingPool extends pg.Pool {
  #releaseTimesMs = new WeakMap();

  constructor(options) {
    super({ ...options, onConnect: (client) => requireWritable(client) });
    this.on('release', (_, client) => this.#releaseTimesMs.set(client, performance.now()));
  }

  /** Also supports the `callback` form, which pg.Pool's query() calls. */
  connect(callback) {
    const checkout = this.#acquireValidClient();
    return callback
      ? checkout.then((client) => callback(undefined, client, client.release), callback)
      : checkout;
  }

  async #acquireValidClient() {
    let client = await super.connect();
    while (!(await this.#validateClient(client))) {
      this.#validateIdleClients();
      client = await super.connect();
    }
    return client;
  }

  /** Resolves to whether `client` is usable. If it is not, it has left the pool. */
  async #validateClient(client) {
    const releaseTimeMs = this.#releaseTimesMs.get(client);
    if (releaseTimeMs === undefined || performance.now() - releaseTimeMs < VALIDATE_AFTER_IDLE_MS) {
      return true;
    }
    try {
      await requireWritable(client, { timeoutMs: VALIDATION_TIMEOUT_MS });
      return true;
    } catch (error) {
      client.release(error);
      this.emit('error', error, client);
      return false;
    }
  }

  /**
   * When one connection was dropped, the other idle ones probably were too. Validating them in
   * parallel costs one VALIDATION_TIMEOUT_MS instead of one for each.
   */
  #validateIdleClients() {
    const validations = Array.from({ length: this.idleCount }, async () => {
      const client = await super.connect();
      if (await this.#validateClient(client)) {
        client.release();
      }
    });
    return Promise.allSettled(validations);
  }
}
