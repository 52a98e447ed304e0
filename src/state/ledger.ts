import type { UseQueryResult } from '@tanstack/react-query';

import { getTransferLimits, type TransferLimits } from '@/core/ledger/transfer-limits';

import { useCoreQuery, usePrefetchedQuery } from './core';

export function useTransferLimits(profileId: string): UseQueryResult<TransferLimits> {
  return useCoreQuery('transferLimits', getTransferLimits, profileId);
}

export function usePrefetchedTransferLimits(profileId: string): void {
  usePrefetchedQuery('transferLimits', getTransferLimits, profileId);
}
