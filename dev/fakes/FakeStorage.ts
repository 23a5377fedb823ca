import type {CacheStorage} from '../../src/services/platform';

export class FakeStorage implements CacheStorage {
  readonly items = new Map<string, string>();

  getItem = async (key: string) => this.items.get(key) ?? null;

  setItem = async (key: string, value: string) => {
    this.items.set(key, value);
  };

  removeItem = async (key: string) => {
    this.items.delete(key);
  };

  clear = async () => this.items.clear();
}
