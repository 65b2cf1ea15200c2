/** The fake of `storage`, `fileStorage` and `secureStorage`. `items` is a Map of strings. */
export function createFakeStorage(items) {
  const storage = {
    items,
    /** Set either to an Error to make reads or writes reject with it. */
    readError: null,
    writeError: null,

    async getItem(key) {
      if (storage.readError) {
        throw storage.readError;
      }
      return items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.writeError) {
        throw storage.writeError;
      }
      if (typeof value !== 'string') {
        throw new TypeError(`Expected a string for key "${key}", received ${typeof value}`);
      }
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
  return storage;
}
