import {useCallback} from 'react';
import {deleteSession} from '../../../services/api';
import {useSession} from '../session/SessionProvider';

interface SignOutOptions {
  /** Explained on the Sign-in screen. */
  reason?: 'deletionRequested';
}

/** Signs out immediately, also offline. The server's session is revoked if the server is reachable. */
export function useSignOut(): (options?: SignOutOptions) => void {
  const {session, endSession} = useSession();

  return useCallback(
    options => {
      deleteSession({
        headers: {Authorization: `Bearer ${session?.token}`},
        throwOnError: false,
      });
      endSession(options?.reason);
    },
    [session, endSession],
  );
}
