import { useRef, useState } from 'react';

import { sendRequest } from '../../../ui/request.js';
import { createId } from '../../api/createId.js';
import { useApiMutation } from '../../api/useApiMutation.js';

/**
 * Returns `saveRecord(values)`, which updates `recordId` under `path`, or creates a record when there
 * is no `recordId`. The other options are those of useApiMutation.
 */
export function useSaveRecord({ path, recordId, updateMethod = 'PATCH', ...mutationOptions }) {
  const [newRecordId] = useState(createId);
  const attemptCountRef = useRef(0);

  function updateRecord(id, values) {
    return sendRequest(`${path}/${id}`, { method: updateMethod, body: values });
  }

  async function createRecord(values) {
    attemptCountRef.current += 1;
    const record = await sendRequest(path, {
      method: 'POST',
      body: { id: newRecordId, ...values },
    });
    // A repeated POST of `newRecordId` returns the first attempt's record, so a retry also sends
    // `values` as an update.
    return attemptCountRef.current > 1 ? updateRecord(newRecordId, values) : record;
  }

  return useApiMutation(
    (values) => (recordId ? updateRecord(recordId, values) : createRecord(values)),
    mutationOptions
  ).mutateAsync;
}
