import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {Image} from 'react-native';
import {
  getRequestOptions,
  type ServiceRequestDetail,
} from '../../../services/api';
import {useFirmConfig} from '../../../shared/hooks/useFirmConfig';
import {addDaysToDate} from '../../../shared/utils/date.utils';

/** Copies each listed job into its detail query, and downloads the photos of jobs up to tomorrow. */
export function useOfflineJobCache(
  jobs: ServiceRequestDetail[],
  listUpdatedAt: number,
): void {
  const queryClient = useQueryClient();
  const tomorrow = addDaysToDate(useFirmConfig().currentDate, 1);

  useEffect(() => {
    for (const job of jobs) {
      const {queryKey} = getRequestOptions({path: {id: job.id}});
      const detailUpdatedAt =
        queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      if (detailUpdatedAt < listUpdatedAt) {
        queryClient.setQueryData(queryKey, job, {updatedAt: listUpdatedAt});
      }
    }
  }, [queryClient, jobs, listUpdatedAt]);

  useEffect(() => {
    const photos = jobs
      .filter(job => job.date <= tomorrow)
      .flatMap(job => job.photos);
    // A photo that fails here loads when its job is opened.
    Promise.allSettled(photos.map(photo => Image.prefetch(photo.url)));
  }, [jobs, tomorrow]);
}
