import pg from 'pg';

// Above this size, deleting the rows takes longer than copying the template.
const MAX_SIZE_BYTES = 16_000_000;

const TABLES_SQL = `
  SELECT attrelid::regclass::text AS name, string_agg(quote_ident(attname), ', ') AS columns
  FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
  WHERE relkind = 'r' AND relnamespace::regnamespace::text NOT IN ('pg_catalog', 'information_schema')
    AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
  GROUP BY attrelid`;

const SEQUENCES_SQL = `
  SELECT format('PERFORM setval(%L, %s, %L);', format('%I.%I', schemaname, sequencename),
    coalesce(last_value, start_value), last_value IS NOT NULL) AS statement
  FROM pg_sequences`;

// The count changes when a test adds or drops a table, index, constraint, trigger or function, and
// the sum when it changes a column.
const SCHEMA_HASH_SQL = `
  SELECT (SELECT count(*) FROM pg_depend WHERE objid IS DISTINCT FROM to_regproc('restore_seed'))
    + sum(hashtext(concat(attname, atttypid, attnotnull))) AS hash
  FROM pg_attribute`;

/** Returns one statement, so that foreign keys are checked only after all of `statements`. */
function combineStatements(statements) {
  const [mainStatement, ...otherStatements] = statements;
  const withQueries = otherStatements.map((statement, index) => `query_${index} AS (${statement})`);
  return `WITH ${withQueries.join(', ')} ${mainStatement};`;
}

async function listInsertStatements(pool, tables) {
  const statements = [];
  for (const { name, columns } of tables) {
    const { rows } = await pool.query(
      `SELECT array_agg(seed_row)::text AS array FROM ${name} AS seed_row`
    );
    if (rows[0].array) {
      statements.push(`INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
        SELECT ${columns} FROM unnest(${pg.escapeLiteral(rows[0].array)}::${name}[])`);
    }
  }
  return statements;
}

/**
 * Creates the procedure `restore_seed()`, which returns every table and sequence to its current
 * content. The procedure fails if the schema has changed or the size exceeds MAX_SIZE_BYTES.
 */
export async function createRestoreProcedure(pool) {
  const { rows: tables } = await pool.query(TABLES_SQL);
  const { rows: sequences } = await pool.query(SEQUENCES_SQL);
  const { rows: triggerTables } = await pool.query(
    'SELECT DISTINCT tgrelid::regclass::text AS name FROM pg_trigger WHERE NOT tgisinternal'
  );
  const schemaHash = (await pool.query(SCHEMA_HASH_SQL)).rows[0].hash;
  const inserts = await listInsertStatements(pool, tables);
  const alterTriggers = (action) =>
    triggerTables.map(({ name }) => `ALTER TABLE ${name} ${action} TRIGGER USER;`).join('\n');

  const body = `BEGIN
    ASSERT (${SCHEMA_HASH_SQL}) = ${schemaHash}, 'The schema has changed';
    ASSERT pg_database_size(current_database()) < ${MAX_SIZE_BYTES}, 'The database is too large';
    ${alterTriggers('DISABLE')}
    ${combineStatements(tables.map(({ name }) => `DELETE FROM ${name}`))}
    ${combineStatements(inserts)}
    ${alterTriggers('ENABLE')}
    ${sequences.map(({ statement }) => statement).join('\n')}
  END`;
  await pool.query(`CREATE PROCEDURE restore_seed() LANGUAGE plpgsql AS ${pg.escapeLiteral(body)}`);
}
