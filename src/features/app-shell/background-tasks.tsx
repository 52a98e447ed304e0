import { router } from 'expo-router';
import { useEffect } from 'react';

import type { Core } from '@/core/core';
import { eraseDeviceData } from '@/core/family/erase';
import { findFamily } from '@/core/family/family-queries';
import { recoverReportDraft } from '@/core/reports/report-draft';
import { cleanUpFiles } from '@/core/storage/clean-up';
import { getReportHref } from '@/features/common/report-href';
import { useAppStatus } from '@/state/app-status';
import { useCore } from '@/state/core';
import { runDetached } from '@/state/run-detached';
import { useEntitlementSync } from '@/state/use-entitlement-sync';
import { useReviewReminder } from '@/state/use-review-reminder';
import { useTimeSync } from '@/state/use-time-sync';

import { useNotificationTaps } from './use-notification-taps';

async function reopenDraftAndCleanUp(core: Core): Promise<void> {
  // An erase that was interrupted after the database leaves the draft and the notifications.
  if (!(await core.runQuery(findFamily))) {
    return eraseDeviceData(core.services);
  }
  const draft = await recoverReportDraft(core.services);
  if (draft) {
    const { profileId, taskId, id: reportId } = draft;
    router.push(getReportHref({ profileId, taskId, reportId }), { withAnchor: true });
  }
  // The clean-up comes second, because the recovered photo is an orphan until it is in the draft.
  await cleanUpFiles(core);
}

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
