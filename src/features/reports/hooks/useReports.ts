import {useMutation, useQuery} from '@tanstack/react-query';
import {
  createExportLinkMutation,
  getReportOptions,
} from '../../../services/api';
import {useExternalLinks} from '../../../shared/hooks/useExternalLinks';
import type {Period} from '../utils/period.utils';

export function useReport(period: Period) {
  return useQuery(getReportOptions({query: period}));
}

/** Opens the export in the phone's browser, which can save and share a download. */
export function useOpenExport() {
  const {openUrl} = useExternalLinks();
  return useMutation({
    ...createExportLinkMutation(),
    onSuccess: ({url}) => openUrl(url),
  });
}
