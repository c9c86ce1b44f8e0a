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
  const photoFiles = new Map();
  const messageFiles = new Map();
  const locks = new Map();
  const listeners = new Set();
  const disk = {
    stores,
    open: name => keptIn(stores, name, memoryStore),
    photoFiles,
    photos: {
      keep: async (key, shot) => void photoFiles.set(key, shot),
      read: async key =>
        photoFiles.has(key)
          ? Uint8Array.from(photoFiles.get(key).bytes ?? []).buffer
          : undefined,
      uriOf: async key => photoFiles.get(key)?.uri,
      remove: async key => void photoFiles.delete(key),
      clearDownloaded: async () => {},
    },
    messageFiles,
    // A file's address is its content, as text.
    files: {
      keep: async (key, { uri }) => void messageFiles.set(key, uri),
      uriOf: async key => messageFiles.get(key),
      remove: async key => void messageFiles.delete(key),
      bodyOf: async uri => Buffer.from(uri, 'latin1'),
      release() {},
    },
    keychain: {
      read: async key => secrets.get(key),
      write: async (key, value) => secrets.set(key, value),
      remove: async key => secrets.delete(key),
    },
    exclusively: (name, task) =>
      keptIn(locks, name, () => new Mutex()).runExclusive(task),
  };

  /** One of several apps on this disk. Closing it frees its locks, as a browser does. */
  function newTab() {
    let close;
    const closed = new Promise(resolve => (close = resolve));
    const tabs = {
      tell(topic, message) {
        for (const other of listeners) {
          if (other.tabs === tabs || other.topic !== topic) continue;
          setImmediate(other.listener, structuredClone(message));
        }
      },
      listen(topic, listener) {
        const entry = { tabs, topic, listener };
        listeners.add(entry);
        return () => listeners.delete(entry);
      },
    };
    const exclusively = (name, task) =>
      new Promise((resolve, reject) =>
        disk.exclusively(name, () =>
          Promise.race([closed, task().then(resolve, reject)]),
        ),
      );
    return { ...disk, tabs, exclusively, close };
  }

  return { ...disk, newTab };
}
