// The view `incidents` and the functions `list_incident_*` define what an incident covers.
import { queryPage } from '../infrastructure/database/paging.js';
import { findRow } from '../infrastructure/database/rows.js';

/** `endsAt` is Infinity while the incident has a request in the queue. */
export function findIncident(database, id) {
  return findRow(database, 'incidents', id);
}

export function listIncidents(database, page) {
  return queryPage(database, { sql: 'SELECT * FROM incidents', timeColumn: 'sent_at', page });
}
