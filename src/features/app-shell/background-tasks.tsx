import { router } from 'expo-router';
import { useEffect } from 'react';

import type { Core } from '@/core/core';
import { recoverReportDraft } from '@/core/reports/report-draft';
import { cleanUpFiles } from '@/core/storage/clean-up';
import { useAppStatus } from '@/state/app-status';
import { useCore } from '@/state/core';
import { runDetached } from '@/state/run-detached';
import { useEntitlementSync } from '@/state/use-entitlement-sync';
import { useReviewReminder } from '@/state/use-review-reminder';
import { useTimeSync } from '@/state/use-time-sync';

import { useNotificationTaps } from './use-notification-taps';

async function reopenDraftAndCleanUp(core: Core): Promise<void> {
  const draft = await recoverReportDraft(core.services);
  if (draft) {
    router.push(`/member/${draft.profileId}/report?taskId=${draft.taskId}&reportId=${draft.id}`, {
      withAnchor: true,
    });
  }
  // The clean-up comes second, because the recovered photo is an orphan until it is in the draft.
  await cleanUpFiles(core);
}

/** The work that starts after the first screen and belongs to none. */
export function BackgroundTasks(): null {
  const core = useCore();
  const familyId = useAppStatus().family?.id;
  useTimeSync();
  useEntitlementSync();
  useReviewReminder();
  useNotificationTaps();

  useEffect(() => {
    runDetached(core.services, reopenDraftAndCleanUp(core));
  }, [core]);
  // Erasing deletes the photo directory with its exclusion flag, so each new family sets it again.
  useEffect(() => {
    runDetached(core.services, core.services.deviceSettings.excludeDataFromCloudBackup());
  }, [core, familyId]);

  return null;
}
