import type {CacheStorage, KeyValueStorage} from '../platform';

const OWNER_KEY = 'ownerId';

export interface AccountStorage extends KeyValueStorage {
  /** Discards every later write, such as a throttled one that is due after sign-out. */
  close(): void;
}

/** Opens `cacheStorage` for `userId`, and first erases it if it has another account's data. */
export async function openAccountStorage(
  cacheStorage: CacheStorage,
  userId: string,
): Promise<AccountStorage> {
  if ((await cacheStorage.getItem(OWNER_KEY)) !== userId) {
    await cacheStorage.clear();
    await cacheStorage.setItem(OWNER_KEY, userId);
  }

  let isOpen = true;
  return {
    getItem: key => cacheStorage.getItem(key),
    removeItem: key => cacheStorage.removeItem(key),
    async setItem(key, value) {
      if (isOpen) {
        await cacheStorage.setItem(key, value);
      }
    },
    close() {
      isOpen = false;
    },
  };
}
