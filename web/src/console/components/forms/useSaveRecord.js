import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';

import { sendRequest } from '../../../ui/request.js';
import { createId } from '../../api/createId.js';
import { useApiMutation } from '../../api/useApiMutation.js';

/** Returns the fields of `values` that differ from `record`, and their old values as `expected`. */
function createPatchBody(record, values) {
  const body = { expected: {} };
  for (const [field, value] of Object.entries(values)) {
    // A form holds a null value as empty text.
    if (!isEqual(value ?? '', record[field] ?? '')) {
      body[field] = value;
      body.expected[field] = record[field];
    }
  }
  return body;
}

/**
 * Returns `patchRecord(values)`, which sends only what differs from `record` as it was at mount, so
 * that a colleague's change of another field stays. A colleague's change of the same field rejects
 * with 'edit_conflict' once, and the next call replaces it.
 */
export function usePatchRecord(url, record) {
  const baseRecordRef = useRef(record);

  return async (values) => {
    const body = createPatchBody(baseRecordRef.current, values);
    try {
      baseRecordRef.current = await sendRequest(url, { method: 'PATCH', body });
      return baseRecordRef.current;
    } catch (error) {
      if (error.code === 'edit_conflict') {
        baseRecordRef.current = { ...baseRecordRef.current, [error.field]: error.body.storedValue };
      }
      throw error;
    }
  };
}

/**
 * Returns `saveRecord(values)`, which updates `record` under `path`, or creates one when `record` has
 * no `id`. The other options are those of useApiMutation.
 */
export function useSaveRecord({ path, record, ...mutationOptions }) {
  const patchRecord = usePatchRecord(`${path}/${record?.id}`, record);
  const [newRecordId] = useState(createId);
  const attemptCountRef = useRef(0);

  async function createRecord(values) {
    attemptCountRef.current += 1;
    const body = { id: newRecordId, ...values };
    const newRecord = await sendRequest(path, { method: 'POST', body });
    // A repeated POST of `newRecordId` returns the first attempt's record, so a retry also sends
    // `values` as an update.
    return attemptCountRef.current > 1
      ? sendRequest(`${path}/${newRecordId}`, { method: 'PATCH', body: values })
      : newRecord;
  }

  return useApiMutation(record?.id ? patchRecord : createRecord, mutationOptions).mutateAsync;
}
