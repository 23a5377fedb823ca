import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {subscribeToTokenRejection} from '../../../services/api';
import {usePlatformServices} from '../../../services/platform';
import {
  closeSession,
  restoreSession,
  saveSession,
  type Session,
  type SignOutReason,
  type StoredSession,
} from './session';

interface SessionState {
  session: Session | null;
  signOutReason?: SignOutReason;
}

interface SessionContextValue extends SessionState {
  startSession: (storedSession: StoredSession) => Promise<void>;
  /** Ends the session on this device only. */
  endSession: (reason?: SignOutReason) => void;
}

interface SessionProviderProps {
  children: ReactNode;
}

const SessionContext = createContext<SessionContextValue | null>(null);

/** Renders `children` once the stored session has been read, and remounts them when it changes. */
export function SessionProvider({children}: SessionProviderProps) {
  const services = usePlatformServices();
  const [state, setState] = useState<SessionState | null>(null);
  const session = state?.session;

  const startSession = useCallback(
    async (storedSession: StoredSession) =>
      setState({session: await saveSession(services, storedSession)}),
    [services],
  );

  const endSession = useCallback(
    (signOutReason?: SignOutReason) => {
      if (session) {
        setState({session: null, signOutReason});
        closeSession(services, session, signOutReason).catch(
          services.crashReports.recordError,
        );
      }
    },
    [services, session],
  );

  useEffect(() => {
    restoreSession(services)
      .catch(services.crashReports.recordError)
      .then(restoredSession => setState({session: restoredSession ?? null}));
  }, [services]);

  useEffect(() => {
    if (session) {
      return subscribeToTokenRejection(session.token, () =>
        endSession('sessionExpired'),
      );
    }
  }, [session, endSession]);

  const value = useMemo(
    () => state && {...state, startSession, endSession},
    [state, startSession, endSession],
  );

  return (
    value && (
      <SessionContext key={session?.token} value={value}>
        {children}
      </SessionContext>
    )
  );
}

export function useSession(): SessionContextValue {
  const value = useContext(SessionContext);
  if (value === null) {
    throw new Error('useSession requires a SessionProvider ancestor');
  }
  return value;
}
