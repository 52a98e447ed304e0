import type { Core } from '@/core/core';
import { findFamily } from '@/core/family/family-queries';
import type { AnalyticsEvent } from '@/core/services/telemetry';

/** Sends the name of `event` and nothing else, and only while the family has opted in. */
export async function trackEvent(core: Core, event: AnalyticsEvent): Promise<void> {
  const family = await core.runQuery(findFamily);
  if (family?.analyticsOptIn) {
    core.services.telemetry.sendEvent(event);
  }
}
