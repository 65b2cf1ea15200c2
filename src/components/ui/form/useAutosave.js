import { useStore } from 'jotai';
import { useEffect } from 'react';

/** Calls `saveAction(store, values)` on each change of a form, so that leaving it loses nothing. */
export function useAutosave({ subscribe }, saveAction) {
  const store = useStore();

  useEffect(() => {
    const saveValues = ({ values }) => saveAction(store, values);
    return subscribe({ formState: { values: true }, callback: saveValues });
  }, [store, subscribe, saveAction]);
}
