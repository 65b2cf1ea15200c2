// A read does not join an older checkout, whose connection may have been dropped without a TCP reset.
export const MAX_CHECKOUT_AGE_MS = 500;

function startCheckout(pool) {
  return { connection: pool.connect(), startMs: performance.now(), pendingCount: 0, error: null };
}

function canJoin({ pendingCount, error, startMs }) {
  return pendingCount > 0 && !error && performance.now() - startMs < MAX_CHECKOUT_AGE_MS;
}

/**
 * Returns a `{query}` for short reads that take no lock. Reads that overlap are pipelined on one
 * connection of `pool`. Otherwise each would hold a connection until the event loop handles its
 * response, and in a surge they would leave none for transactions.
 */
export function createReadPipeline(pool) {
  let latestCheckout = null;

  async function sendRead(sql, parameters) {
    if (!latestCheckout || !canJoin(latestCheckout)) {
      latestCheckout = startCheckout(pool);
    }
    const checkout = latestCheckout;
    checkout.pendingCount += 1;
    let client;
    try {
      client = await checkout.connection;
      return await client.query(sql, parameters);
    } catch (error) {
      checkout.error = error;
      throw error;
    } finally {
      checkout.pendingCount -= 1;
      if (checkout.pendingCount === 0) {
        // As in pg.Pool's query(), an error closes the connection.
        client?.release(checkout.error);
      }
    }
  }

  return { query: sendRead };
}
