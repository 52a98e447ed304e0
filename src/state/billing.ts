import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSubscription, listProducts, type Subscription } from '@/core/billing/store-operations';
import type { Operation } from '@/core/core';
import type { Product } from '@/core/services/billing';

import { useCore, useCoreQuery } from './core';
import { useParentMode } from './parent-mode';
import { getQueryKey } from './query-keys';

type StoreOperationRunner = <Args extends unknown[], Result>(
  operation: Operation<Args, Result>,
  ...args: Args
) => Promise<Result>;

export function useProducts(): UseQueryResult<Product[]> {
  const core = useCore();
  return useQuery({
    queryKey: getQueryKey('products'),
    queryFn: () => listProducts(core),
    // With any other value, every command would query the store again.
    staleTime: 'static',
  });
}

export function useSubscription(): UseQueryResult<Subscription | null> {
  return useCoreQuery('subscription', getSubscription);
}

/** Returns a function that runs an operation which can open the store's sheet. */
export function useStoreOperationRunner(): StoreOperationRunner {
  const core = useCore();
  const { runWithSystemOverlay } = useParentMode();

  return (operation, ...args) => runWithSystemOverlay(() => operation(core, ...args));
}
