import {useMutation, useQuery} from '@tanstack/react-query';
import {
  createExportLinkMutation,
  getReportOptions,
} from '../../../services/api';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import {countDaysBetween} from '../../../shared/utils/date.utils';
import type {Period} from '../utils/period.utils';

// A longer period is too costly for the server to recompute after every live event.
const MAX_LIVE_PERIOD_DAYS = 31;

export function useReport(period: Period) {
  const options = getReportOptions({query: period});
  const [key] = options.queryKey;
  const isLive =
    countDaysBetween(period.fromDate, period.toDate) < MAX_LIVE_PERIOD_DAYS;
  return useQuery({...options, queryKey: [isLive ? key : {...key, tags: []}]});
}

/** Opens the export in the phone's browser, which can save and share a download. */
export function useOpenExport() {
  const {openUrl} = useExternalLinks();
  return useMutation({
    ...createExportLinkMutation(),
    onSuccess: ({url}) => openUrl(url),
  });
}
