// pg-boss 10 reruns an active job once `started_on` is older than the queue's expiry. Its API can
// neither extend that time nor release a job, so these statements use its documented job table.
import { runQuery } from '../database/pool.js';
import { queryRow } from '../database/rows.js';

/** Adapts `database`, a pool or a transaction's client, to pg-boss's `db` option. */
export function toBossDatabase(database) {
  return { executeSql: (sql, parameters) => runQuery(database, sql, parameters) };
}

/**
 * Also reactivates a job in state 'retry', whose lease expired during a database outage while it
 * ran.
 */
export function renewLeases(database, queueName, jobIds) {
  return runQuery(
    database,
    `UPDATE pgboss.job SET state = 'active', started_on = now()
     WHERE name = $1 AND id = ANY($2) AND state IN ('active', 'retry')`,
    [queueName, jobIds]
  );
}

export async function hasDueJob(database, queueName) {
  const { rowCount } = await runQuery(
    database,
    "SELECT FROM pgboss.job WHERE name = $1 AND state < 'active' AND start_after <= now() LIMIT 1",
    [queueName]
  );
  return rowCount > 0;
}

/** Counts the active jobs, of all processes, whose lease was renewed within `maxLeaseAgeMs`. */
export async function countRunningJobs(database, queueName, maxLeaseAgeMs) {
  const { jobCount } = await queryRow(
    database,
    `SELECT count(*)::int AS job_count FROM pgboss.job
     WHERE name = $1 AND state = 'active' AND started_on > now() - $2 * interval '1 ms'`,
    [queueName, maxLeaseAgeMs]
  );
  return jobCount;
}

export function rescheduleJob(database, queueName, { id, delayMs }) {
  return runQuery(
    database,
    `UPDATE pgboss.job
     SET state = 'created', started_on = NULL, start_after = now() + $3 * interval '1 ms'
     WHERE name = $1 AND id = $2 AND state = 'active'`,
    [queueName, id, delayMs]
  );
}
