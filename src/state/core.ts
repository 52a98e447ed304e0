import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext } from 'react';

import type { Core, Query } from '@/core/core';

import { getQueryKey, type QueryName } from './query-keys';
import { useRequiredContext } from './required-context';

export const CoreContext = createContext<Core | null>(null);

/** Returns the core whose commands refresh every query. */
export function useCore(): Core {
  return useRequiredContext(CoreContext, 'CoreContext');
}

export function getQueryOptions<Args extends unknown[], Result>(
  core: Core,
  name: QueryName,
  query: Query<Args, Result>,
  ...args: Args
): { queryKey: unknown[]; queryFn: () => Promise<Result> } {
  return { queryKey: getQueryKey(name, ...args), queryFn: () => core.runQuery(query, ...args) };
}

export function useCoreQuery<Args extends unknown[], Result>(
  name: QueryName,
  query: Query<Args, Result>,
  ...args: Args
): UseQueryResult<Result> {
  return useQuery(getQueryOptions(useCore(), name, query, ...args));
}

/** Keeps a query cached while the calling screen is in front, without rendering for its changes. */
export function usePrefetchedQuery<Args extends unknown[], Result>(
  name: QueryName,
  query: Query<Args, Result>,
  ...args: Args
): void {
  useQuery({
    ...getQueryOptions(useCore(), name, query, ...args),
    subscribed: useIsFocused(),
    notifyOnChangeProps: [],
  });
}
