import {
  createEmitter,
  type KeyValueStorage,
  type Unsubscribe,
} from '../platform';
import {readJson} from './readJson';

const DRAFTS_KEY = 'drafts';

export interface DraftStore {
  getDraft(key: string): unknown;
  /** A `value` of undefined removes the draft. */
  setDraft(key: string, value: unknown): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}

/** Reads every draft into memory, so that a form has its draft on the first render. */
export async function loadDraftStore(
  storage: KeyValueStorage,
): Promise<DraftStore> {
  const drafts =
    (await readJson<Record<string, unknown>>(storage, DRAFTS_KEY)) ?? {};
  const changes = createEmitter<void>();

  return {
    getDraft: key => drafts[key],
    setDraft(key, value) {
      drafts[key] = value;
      changes.emit();
      return storage.setItem(DRAFTS_KEY, JSON.stringify(drafts));
    },
    subscribe: changes.subscribe,
  };
}
