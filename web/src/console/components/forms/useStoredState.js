import { useEffect, useState } from 'react';

import { useStaffUser } from '../../session/SessionGate.jsx';

/** Returns the signed-in staff user's key for `name` in sessionStorage. */
export function useStorageKey(name) {
  return `${useStaffUser().id}:${name}`;
}

/** State that survives a reload and an ended session. `name` must not change while mounted. */
export function useStoredState(name, initialValue) {
  const storageKey = useStorageKey(name);
  const [value, setValue] = useState(
    () => JSON.parse(sessionStorage.getItem(storageKey)) ?? initialValue
  );
  useEffect(() => sessionStorage.setItem(storageKey, JSON.stringify(value)), [storageKey, value]);
  return [value, setValue];
}
