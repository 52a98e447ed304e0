import type { UseQueryResult } from '@tanstack/react-query';

import { getTransferLimits, type TransferLimits } from '@/core/ledger/transfer-limits';

import { useCoreQuery } from './core';

export function useTransferLimits(profileId: string): UseQueryResult<TransferLimits> {
  return useCoreQuery('transferLimits', getTransferLimits, profileId);
}
