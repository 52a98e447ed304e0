import { useEffect } from 'react';

import { syncReviewReminder } from '@/core/reports/review-reminder';

import { useAppStatus } from './app-status';
import { usePendingReviewCount } from './reports';
import { runDetached } from './run-detached';
import { useServices } from './services';
import { useAlertStatus } from './timer';

/** Keeps the daily reminder scheduled exactly while it is turned on and reviews are waiting. */
export function useReviewReminder(): void {
  const services = useServices();
  const { family } = useAppStatus();
  const pendingCount = usePendingReviewCount() ?? 0;
  const isPermitted = useAlertStatus().data?.permission === 'granted';
  const hour = family && isPermitted && pendingCount > 0 ? family.reviewReminderHour : null;

  useEffect(() => {
    runDetached(services, syncReviewReminder(services.notifications, hour));
  }, [services, hour]);
}
