// AsyncStorage's interface over a Map, with an optional capacity in characters.

export function createMemoryStorage({ capacity = Infinity } = {}) {
  const items = new Map();
  const getLengthWithout = (excludedKey) =>
    [...items].reduce((sum, [key, value]) => sum + (key === excludedKey ? 0 : value.length), 0);

  const storage = {
    items,
    capacity,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    removeItem: async (key) => items.delete(key),
    async setItem(key, value) {
      if (getLengthWithout(key) + value.length > storage.capacity) {
        throw new Error(`Storing "${key}" exceeds the capacity of ${storage.capacity}.`);
      }
      items.set(key, value);
    },
  };
  return storage;
}
