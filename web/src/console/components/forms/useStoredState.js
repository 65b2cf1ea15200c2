import { useEffect, useState } from 'react';

import { useStaffUser } from '../../session/SessionGate.jsx';

function getStorageKey(staffUser, name) {
  return `${staffUser.id}:${name}`;
}

/** Returns the signed-in staff user's key for `name` in sessionStorage. */
export function useStorageKey(name) {
  return getStorageKey(useStaffUser(), name);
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

/** Returns `updateStoredState(name, update)`, for a useStoredState that is not mounted. */
export function useStoredStateUpdater() {
  const staffUser = useStaffUser();
  return (name, update) => {
    const storageKey = getStorageKey(staffUser, name);
    const value = JSON.parse(sessionStorage.getItem(storageKey)) ?? undefined;
    sessionStorage.setItem(storageKey, JSON.stringify(update(value)));
  };
}
