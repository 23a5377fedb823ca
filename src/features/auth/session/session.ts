import {setBearerToken} from '../../../services/api';
import type {PlatformServices} from '../../../services/platform';
import {
  loadDraftStore,
  openAccountStorage,
  QUERY_CACHE_KEY,
  readJson,
  type AccountStorage,
  type DraftStore,
} from '../../../services/storage';

const SESSION_KEY = 'session';

export interface StoredSession {
  token: string;
  userId: string;
  /** Prefills the profile form. Apple provides it in the first authorization only. */
  suggestedName?: string;
}

export interface Session extends StoredSession {
  storage: AccountStorage;
  drafts: DraftStore;
}

export type SignOutReason = 'sessionExpired' | 'deletionRequested';

async function openSession(
  {cacheStorage}: PlatformServices,
  storedSession: StoredSession,
): Promise<Session> {
  const storage = await openAccountStorage(cacheStorage, storedSession.userId);
  const drafts = await loadDraftStore(storage);
  setBearerToken(storedSession.token);
  return {...storedSession, storage, drafts};
}

export async function restoreSession(
  services: PlatformServices,
): Promise<Session | null> {
  const storedSession = await readJson<StoredSession>(
    services.secureStorage,
    SESSION_KEY,
  );
  return storedSession && openSession(services, storedSession);
}

export async function saveSession(
  services: PlatformServices,
  storedSession: StoredSession,
): Promise<Session> {
  await services.secureStorage.setItem(
    SESSION_KEY,
    JSON.stringify(storedSession),
  );
  return openSession(services, storedSession);
}

export async function closeSession(
  services: PlatformServices,
  session: Session,
  reason?: SignOutReason,
): Promise<void> {
  const {cacheStorage, identity, location, push, secureStorage} = services;
  setBearerToken(null);
  session.storage.close();
  await Promise.all([
    secureStorage.removeItem(SESSION_KEY),
    // Drafts outlive an expired session, until another account signs in.
    reason === 'sessionExpired'
      ? cacheStorage.removeItem(QUERY_CACHE_KEY)
      : cacheStorage.clear(),
    push.unregister(),
    location.stopSharing(),
    identity.signOut(),
  ]);
}
