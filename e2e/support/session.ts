import type {BrowserContext} from '@playwright/test';

export interface StoredSession {
  token: string;
  userId: string;
}

/** Runs in the page on each load. The flag keeps a reload from undoing a sign-out. */
function storeSessionOnce(session: StoredSession) {
  if (
    window === window.top &&
    location.protocol === 'http:' &&
    !sessionStorage.hasStoredSession
  ) {
    sessionStorage.hasStoredSession = true;
    sessionStorage.setItem('secure:session', JSON.stringify(session));
  }
}

export async function storeSession(
  context: BrowserContext,
  session: StoredSession,
): Promise<void> {
  await context.addInitScript(storeSessionOnce, session);
}
