import { useEffect } from 'react';

import { syncReviewReminder } from '@/core/reports/review-reminder';

import { useAppStatus } from './app-status';
import { useAlertStatus } from './notifications';
import { usePendingReviewCount } from './reports';
import { runDetached } from './run-detached';
import { useServices } from './services';

/** Keeps the daily reminder scheduled exactly while it is turned on and reviews are waiting. */
export function useReviewReminder(): void {
  const services = useServices();
  const { family } = useAppStatus();
  const pendingCount = usePendingReviewCount();
  const permission = useAlertStatus().data?.permission;
  const isLoaded = pendingCount !== undefined && permission !== undefined;
  const hour =
    family && permission === 'granted' && pendingCount ? family.reviewReminderHour : null;

  useEffect(() => {
    // A query that is loading or has failed must not cancel a reminder that is still needed.
    if (isLoaded) {
      runDetached(services, syncReviewReminder(services.notifications, hour));
    }
  }, [services, isLoaded, hour]);
}
