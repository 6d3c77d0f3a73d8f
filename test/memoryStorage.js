/** The AsyncStorage interface on a Map. With `isFull`, writes fail as on a full disk. */
export function createMemoryStorage(entries = {}) {
  const values = new Map(Object.entries(entries));
  const storage = {
    values,
    isFull: false,
    getItem: async (key) => values.get(key) ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: (key, value) => storage.setMany({ [key]: value }),
    async setMany(newEntries) {
      if (storage.isFull) throw new Error("database or disk is full");
      for (const [key, value] of Object.entries(newEntries)) values.set(key, value);
    },
    removeItem: (key) => storage.removeMany([key]),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  };
  return storage;
}
