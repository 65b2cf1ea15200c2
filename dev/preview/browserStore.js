function listKeys(prefix) {
  return Object.keys(localStorage).filter((key) => key.startsWith(prefix));
}

function deleteKeys(prefix) {
  listKeys(prefix).forEach((key) => localStorage.removeItem(key));
}

/** Returns the Map methods that the fakes use, on localStorage, so that a reload is a relaunch. */
export function openBrowserStore(phoneId, name) {
  const prefix = `phone-${phoneId}/${name}/`;
  return {
    has: (key) => localStorage.getItem(prefix + key) !== null,
    get: (key) => JSON.parse(localStorage.getItem(prefix + key)),
    set: (key, value) => localStorage.setItem(prefix + key, JSON.stringify(value)),
    delete: (key) => localStorage.removeItem(prefix + key),
    clear: () => deleteKeys(prefix),
  };
}

export function erasePhone(phoneId) {
  deleteKeys(`phone-${phoneId}/`);
}
