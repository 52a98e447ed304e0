import type { Services } from '@/core/services';

import { filterError } from './crash-filter';

export function reportCrash({ deviceInfo, telemetry }: Services, error: unknown): void {
  const { appVersion, platform } = deviceInfo;
  telemetry.sendCrash({ ...filterError(error), appVersion, platform });
}
