import { Mutex } from 'async-mutex';

function memoryStore() {
  const entries = new Map();
  return {
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async key => void entries.delete(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    setMany: async many =>
      Object.entries(many).forEach(([key, value]) => entries.set(key, value)),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
    clear: async () => entries.clear(),
  };
}

const keptIn = (map, key, make) =>
  map.get(key) ?? map.set(key, make()).get(key);

/** A phone's disk and keychain. Hand the same one to a new app to restart it. */
export function memoryStorage() {
  const stores = new Map();
  const secrets = new Map();
  const locks = new Map();
  return {
    open: name => keptIn(stores, name, memoryStore),
    keychain: {
      read: async key => secrets.get(key),
      write: async (key, value) => secrets.set(key, value),
      remove: async key => secrets.delete(key),
    },
    exclusively: (name, task) =>
      keptIn(locks, name, () => new Mutex()).runExclusive(task),
  };
}
