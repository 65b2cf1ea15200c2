import { runQuery } from '../../infrastructure/database/pool.js';
import { insertRow, queryRows, updateRow } from '../../infrastructure/database/rows.js';

/** Leaves out deleted duty devices, and a step that had no other recipient. */
export function listSteps(database) {
  return queryRows(
    database,
    `SELECT * FROM (
       SELECT delay_s, addresses,
         ARRAY(
           SELECT id FROM duty_devices WHERE id = ANY(duty_device_ids)
           ORDER BY array_position(duty_device_ids, id)
         ) AS duty_device_ids
       FROM escalation_steps ORDER BY step_index
     ) AS steps
     WHERE addresses <> '{}' OR duty_device_ids <> '{}'`
  );
}

export async function replaceSteps(client, steps) {
  await runQuery(client, 'DELETE FROM escalation_steps');
  for (const [stepIndex, step] of steps.entries()) {
    await insertRow(client, 'escalation_steps', { ...step, stepIndex });
  }
}

export function updateTestPageState(client, { hasTestPage }) {
  return updateRow(client, 'escalation_state', true, { hasTestPage });
}
