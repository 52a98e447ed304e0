import { eraseStoredData } from '@/core/family/erase';
import type { Services } from '@/core/services';

import { buildFreeFamily, buildNewFamily } from './free-family';
import { buildLargeFamily } from './large-family';
import { buildPremiumFamily } from './premium-family';
import { SampleBuilder } from './sample-builder';

export const SAMPLE_NAMES = ['free', 'premium', 'new', 'large'] as const;
type SampleName = (typeof SAMPLE_NAMES)[number];

/** Replaces all of the app's data with a sample family. The database must be closed. */
export async function loadSample(services: Services, name: SampleName): Promise<void> {
  const buildFamily = {
    free: buildFreeFamily,
    premium: buildPremiumFamily,
    new: buildNewFamily,
    large: buildLargeFamily,
  }[name];
  await eraseStoredData(services);
  const builder = await SampleBuilder.open(services);
  try {
    await buildFamily(builder);
  } finally {
    await builder.core.close();
  }
  // The past days' timers scheduled notifications. At launch the app schedules the current ones.
  await services.notifications.cancelAll();
}
