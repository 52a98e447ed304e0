import type { UseQueryResult } from '@tanstack/react-query';

import { getPhotoUsage, type PhotoUsage } from '@/core/storage/photo-usage';

import { useCoreQuery } from './core';

export function usePhotoUsage(): UseQueryResult<PhotoUsage> {
  return useCoreQuery('photoUsage', getPhotoUsage);
}
