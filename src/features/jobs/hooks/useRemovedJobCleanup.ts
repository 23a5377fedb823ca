import {useQueryClient} from '@tanstack/react-query';
import {useContext, useEffect, useRef} from 'react';
import {getRequestQueryKey} from '../../../services/api';
import {usePlatformServices} from '../../../services/platform';
import {DraftStoreContext} from '../../../shared/hooks/useDraft';
import {getCompletionDraftKeys} from '../utils/draft.utils';
import type {OpenJobs} from './useJobs';

/** Deletes the cached detail and the drafts of each job that leaves `jobs`, as on reassignment. */
export function useRemovedJobCleanup({
  query: {hasNextPage},
  jobs,
}: OpenJobs): void {
  const queryClient = useQueryClient();
  const draftStore = useContext(DraftStoreContext);
  const {crashReports} = usePlatformServices();
  const previousIdsRef = useRef<string[]>([]);

  useEffect(() => {
    const ids = jobs.map(job => job.id);
    const removedIds = previousIdsRef.current.filter(id => !ids.includes(id));
    previousIdsRef.current = ids;

    for (const id of removedIds) {
      const queryKey = getRequestQueryKey({path: {id}});
      queryClient.removeQueries({queryKey, type: 'inactive'});
      // With a next page, the job can have moved there and still need its drafts.
      if (!hasNextPage) {
        for (const key of Object.values(getCompletionDraftKeys(id))) {
          draftStore?.setDraft(key, undefined).catch(crashReports.recordError);
        }
      }
    }
  }, [jobs, hasNextPage, queryClient, draftStore, crashReports]);
}
