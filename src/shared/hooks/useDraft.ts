import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';
import {usePlatformServices} from '../../services/platform';
import type {DraftStore} from '../../services/storage';

export const DraftStoreContext = createContext<DraftStore | null>(null);

interface Draft<Value> {
  draft: Value | undefined;
  saveDraft: (value: Value) => void;
  clearDraft: () => void;
}

/** Keeps a JSON-serializable value under `key` across restarts, until it is cleared or the user signs out. */
export function useDraft<Value>(key: string): Draft<Value> {
  const {crashReports} = usePlatformServices();
  const store = useContext(DraftStoreContext);
  if (store === null) {
    throw new Error('useDraft requires a DraftStoreContext ancestor');
  }

  const draft = useSyncExternalStore(
    store.subscribe,
    () => store.getDraft(key) as Value | undefined,
  );
  const saveDraft = useCallback(
    (value: Value | undefined) => {
      store.setDraft(key, value).catch(crashReports.recordError);
    },
    [store, key, crashReports],
  );
  const clearDraft = useCallback(() => saveDraft(undefined), [saveDraft]);

  return {draft, saveDraft, clearDraft};
}
