import type {CacheStorage} from '../../../src/services/platform';

/** sessionStorage belongs to one tab, so each tab has its own sign-in and cache. */
export function createTabStorage(namespace: string): CacheStorage {
  const prefix = `${namespace}:`;
  const {sessionStorage} = window;
  return {
    getItem: async key => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async key => sessionStorage.removeItem(prefix + key),
    clear: async () =>
      Object.keys(sessionStorage)
        .filter(key => key.startsWith(prefix))
        .forEach(key => sessionStorage.removeItem(key)),
  };
}
