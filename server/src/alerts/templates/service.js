import { ApiError } from '../../infrastructure/errors.js';
import { createRecord, updateRecord } from '../../records/editor.js';

export const RECORD_TYPE = { table: 'alert_templates', subject: 'alertTemplate' };

function createDuplicateNameError() {
  return new ApiError(409, 'already_exists', 'Another template has this name', { field: 'name' });
}

function throwConstraintError(error) {
  if (error.constraint === 'alert_templates_guide_id_fkey') {
    throw new ApiError(400, 'unknown_guide', 'guideId is not a guide', { field: 'guideId' });
  }
  throw error.constraint === 'alert_templates_name_key' ? createDuplicateNameError() : error;
}

export async function createTemplate(context, staffUser, fields) {
  const result = await createRecord(context, staffUser, RECORD_TYPE, fields).catch(
    throwConstraintError
  );
  // The insert conflicted and no row has its `id`, so the conflict was on the name.
  if (!result.record) {
    throw createDuplicateNameError();
  }
  return result;
}

export function changeTemplate(context, staffUser, id, changes) {
  return updateRecord(context, staffUser, RECORD_TYPE, id, changes).catch(throwConstraintError);
}
