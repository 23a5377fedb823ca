import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {CurrentUserContext, type Session} from '../../features/auth';
import {getConfigOptions, getMeOptions} from '../../services/api';
import {DraftStoreContext} from '../../shared/hooks/useDraft';
import {ClockOffsetContext} from '../../shared/hooks/useServerTime';
import {useLanguage} from '../hooks/useLanguage';
import {useRealtimeConnection} from '../hooks/useRealtimeConnection';
import {LaunchScreen} from '../screens/LaunchScreen';
import {FirmConfigProvider} from './FirmConfigProvider';

interface AccountProviderProps {
  session: Session;
  children: ReactNode;
}

/** Renders `children` once the user and the firm's configuration are known, from the cache or the server. */
export function AccountProvider({session, children}: AccountProviderProps) {
  const userQuery = useQuery(getMeOptions());
  const configQuery = useQuery(getConfigOptions());
  useLanguage(userQuery.data?.locale);
  useRealtimeConnection(session.token);

  function handleRetry() {
    userQuery.refetch();
    configQuery.refetch();
  }

  if (!userQuery.data || !configQuery.data) {
    return (
      <LaunchScreen
        error={userQuery.error ?? configQuery.error}
        onRetry={handleRetry}
      />
    );
  }

  const clockOffsetMs =
    Date.parse(configQuery.data.currentTime) - configQuery.dataUpdatedAt;

  return (
    <CurrentUserContext value={userQuery.data}>
      <DraftStoreContext value={session.drafts}>
        <ClockOffsetContext value={clockOffsetMs}>
          <FirmConfigProvider config={configQuery.data}>
            {children}
          </FirmConfigProvider>
        </ClockOffsetContext>
      </DraftStoreContext>
    </CurrentUserContext>
  );
}
