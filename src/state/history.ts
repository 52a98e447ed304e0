import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { findFirstHistoryDay } from '@/core/history/history-conditions';
import type { HistoryFilter } from '@/core/history/history-filter';
import {
  countHistoryRows,
  getHistoryPage,
  type HistoryCursor,
  type HistoryPage,
  type HistoryRow,
  listRecentRows,
} from '@/core/history/history-queries';
import { findCreditedReport } from '@/core/history/history-review';
import { getInsights, type Insights } from '@/core/history/insights';
import type { Report } from '@/core/reports/report';
import type { Day } from '@/core/time/day';

import { getQueryOptions, useCore, useCoreQuery } from './core';
import { getQueryKey } from './query-keys';

const PAGE_SIZE = 50;

function flattenPages({ pages }: InfiniteData<HistoryPage>): HistoryRow[] {
  return pages.flatMap((page) => page.rows);
}

/** Keeps the previous filter's rows until the new ones load, so that no skeleton flashes. */
export function useHistoryRows(filter: HistoryFilter): UseInfiniteQueryResult<HistoryRow[]> {
  const { runQuery } = useCore();
  return useInfiniteQuery({
    queryKey: getQueryKey('history', filter),
    queryFn: ({ pageParam }: { pageParam: HistoryCursor | null }) =>
      runQuery(getHistoryPage, filter, PAGE_SIZE, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useInsights(filter: HistoryFilter): UseQueryResult<Insights> {
  return useQuery({
    ...getQueryOptions(useCore(), 'insights', getInsights, filter),
    placeholderData: keepPreviousData,
  });
}

export function useRecentActivity(
  filter: HistoryFilter,
  rowCount: number,
): UseQueryResult<HistoryRow[]> {
  return useCoreQuery('recentActivity', listRecentRows, filter, rowCount);
}

export function useFirstHistoryDay(): UseQueryResult<Day | null> {
  return useCoreQuery('firstHistoryDay', findFirstHistoryDay);
}

export function useHistoryRowCount(filter: HistoryFilter): UseQueryResult<number> {
  return useCoreQuery('historyRowCount', countHistoryRows, filter);
}

export function useHistoryReview(sequence: number): UseQueryResult<Report | null> {
  return useCoreQuery('historyReview', findCreditedReport, sequence);
}
