// Columns are snake_case in SQL and camelCase in JavaScript.
import pg from 'pg';

import { runQuery } from './pool.js';

const propertyNamesByColumn = new Map();

function toPropertyName(columnName) {
  if (!propertyNamesByColumn.has(columnName)) {
    const propertyName = columnName.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
    propertyNamesByColumn.set(columnName, propertyName);
  }
  return propertyNamesByColumn.get(columnName);
}

function toColumnName(propertyName) {
  return pg.escapeIdentifier(propertyName.replace(/[A-Z]/g, '_$&').toLowerCase());
}

/** Splits `record` into column names and values. A property that is undefined is omitted. */
function splitRecord(record) {
  const entries = Object.entries(record).filter(([, value]) => value !== undefined);
  return {
    columns: entries.map(([propertyName]) => toColumnName(propertyName)),
    values: entries.map(([, value]) => value),
  };
}

export async function queryRows(database, sql, parameters) {
  const { fields, rows } = await runQuery(database, { text: sql, rowMode: 'array' }, parameters);
  const propertyNames = fields.map((field) => toPropertyName(field.name));
  return rows.map((values) => {
    const row = {};
    propertyNames.forEach((propertyName, index) => {
      row[propertyName] = values[index];
    });
    return row;
  });
}

/** Returns the first row, or undefined. */
export async function queryRow(database, sql, parameters) {
  const [row] = await queryRows(database, sql, parameters);
  return row;
}

export function findRow(database, table, id) {
  return queryRow(database, `SELECT * FROM ${table} WHERE id = $1`, [id]);
}

/** Like findRow, and makes other updates of the row wait until this transaction ends. */
export function lockRow(client, table, id) {
  return queryRow(client, `SELECT * FROM ${table} WHERE id = $1 FOR NO KEY UPDATE`, [id]);
}

/** Returns the inserted row, or undefined when `record` conflicts with an existing row. */
export function insertRow(database, table, record) {
  const { columns, values } = splitRecord(record);
  const placeholders = values.map((_, index) => `$${index + 1}`);
  return queryRow(
    database,
    `INSERT INTO ${table} (${columns}) VALUES (${placeholders}) ON CONFLICT DO NOTHING RETURNING *`,
    values
  );
}

/** Returns the updated row, or undefined when no row has `id`. */
export function updateRow(database, table, id, changes) {
  const { columns, values } = splitRecord(changes);
  if (columns.length === 0) {
    return findRow(database, table, id);
  }
  const assignments = columns.map((column, index) => `${column} = $${index + 2}`);
  const sql = `UPDATE ${table} SET ${assignments} WHERE id = $1 RETURNING *`;
  return queryRow(database, sql, [id, ...values]);
}

/** Returns the deleted row, or undefined when no row has `id`. */
export function deleteRow(database, table, id) {
  return queryRow(database, `DELETE FROM ${table} WHERE id = $1 RETURNING *`, [id]);
}

/** Makes the other transactions that lock `key` wait until this one ends. */
export function lockKey(client, key) {
  return runQuery(client, 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}

export function pickFields(row, fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, row[fieldName]]));
}
