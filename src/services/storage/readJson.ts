import type {KeyValueStorage} from '../platform';

/** Resolves to null when the item is missing or unreadable, so that corrupt data cannot block startup. */
export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? 'null');
  } catch {
    return null;
  }
}
