/** AsyncStorage in memory. Lower `capacity`, in characters, to make it full. */
export function memoryStorage(entries = new Map()) {
  const storage = {
    entries,
    capacity: Infinity,
    getItem: async key => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    multiGet: async keys => keys.map(key => [key, entries.get(key) ?? null]),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: key => storage.multiRemove([key]),
    multiRemove: async keys => keys.forEach(key => entries.delete(key)),
    async multiSet(pairs) {
      const size = [...new Map([...entries, ...pairs]).values()].reduce(
        (sum, value) => sum + value.length,
        0,
      );
      if (size > storage.capacity) {
        throw new Error('database or disk is full');
      }
      pairs.forEach(([key, value]) => entries.set(key, value));
    },
  };
  return storage;
}
