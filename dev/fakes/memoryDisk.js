/** Returns the key-value store behind the fake databases and file system. The preview hands in one on IndexedDB. */
export function createMemoryDisk() {
  const values = new Map();
  return {
    getMany: async keys => keys.map(key => values.get(key)),
    setMany: async entries =>
      entries.forEach(([key, value]) => values.set(key, value)),
    deleteMany: async keys => keys.forEach(key => values.delete(key)),
    listKeys: async () => [...values.keys()],
  };
}
