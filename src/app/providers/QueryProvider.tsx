import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useState, type ReactNode} from 'react';
import {useSession} from '../../features/auth';
import {createQueryClient} from '../../services/api';
import {createPersistOptions} from '../../services/storage';

interface QueryProviderProps {
  children: ReactNode;
}

/** SessionProvider remounts this for each session, so no response reaches another account's cache. */
export function QueryProvider({children}: QueryProviderProps) {
  const {session} = useSession();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(session?.storage),
  );

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
