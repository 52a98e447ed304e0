import type { UseQueryResult } from '@tanstack/react-query';

import { getSetupProgress, type SetupProgress } from '@/core/family/setup-progress';

import { useCoreQuery } from './core';

export function useSetupProgress(): UseQueryResult<SetupProgress> {
  return useCoreQuery('setupProgress', getSetupProgress);
}
