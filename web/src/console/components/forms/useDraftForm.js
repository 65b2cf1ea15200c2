import { useEffect, useState } from 'react';

import { useSchemaForm } from './useSchemaForm.js';
import { useStorageKey } from './useStoredState.js';
import { createId } from '../../api/createId.js';

/**
 * Returns a form whose values survive a reload, a change of page and an ended session. The values
 * include `id`, the idempotency key, so that a repeat after any of those still creates one record.
 */
export function useDraftForm(draftName, schema, initialValues) {
  const storageKey = useStorageKey(draftName);
  const createValues = () => ({ ...initialValues, id: createId() });
  const [storedValues, setStoredValues] = useState(() =>
    JSON.parse(sessionStorage.getItem(storageKey))
  );
  const [defaultValues] = useState(() => ({ ...createValues(), ...storedValues }));
  const form = useSchemaForm(schema, defaultValues);
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) =>
          name && sessionStorage.setItem(storageKey, JSON.stringify(values)),
      }),
    [subscribe, storageKey]
  );

  function discardDraft() {
    form.reset(createValues());
    sessionStorage.removeItem(storageKey);
    setStoredValues(null);
  }

  return { form, isRestored: storedValues !== null, discardDraft };
}
