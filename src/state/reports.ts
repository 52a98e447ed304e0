import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getReportFormData,
  type ReportFormData,
  type ReportIdentity,
} from '@/core/reports/report-form';
import { countPendingReviews, getReviewQueue, type ReviewQueue } from '@/core/reports/review-queue';

import { getQueryOptions, useCore, useCoreQuery } from './core';
import { getQueryKey } from './query-keys';
import { useServices } from './services';

/** Read once per screen: sending the report must not replace the form while it closes. */
export function useReportForm(identity: ReportIdentity): UseQueryResult<ReportFormData | null> {
  return useQuery({
    ...getQueryOptions(useCore(), 'reportForm', getReportFormData, identity),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useReviewQueue(): UseQueryResult<ReviewQueue> {
  return useCoreQuery('reviewQueue', getReviewQueue);
}

/** Returns `undefined` until the queue has loaded. */
export function usePendingReviewCount(): number | undefined {
  const { data: queue } = useReviewQueue();
  return queue && countPendingReviews(queue);
}

/** The data is `null` when the file is missing. */
export function usePhotoUri(fileName: string): UseQueryResult<string | null> {
  const { photos } = useServices();
  return useQuery({
    queryKey: getQueryKey('photoUri', fileName),
    queryFn: () => photos.getPhotoUri(fileName),
  });
}
