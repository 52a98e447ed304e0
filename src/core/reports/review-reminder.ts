import { refuseOnFailure } from '@/core/refusal';
import type { NotificationService } from '@/core/services/notifications';

const REMINDER_ID = 'review-reminder';

/** Schedules the daily reminder for `hour`, or cancels it when `hour` is `null`. */
export async function syncReviewReminder(
  notifications: NotificationService,
  hour: number | null,
): Promise<void> {
  if (hour === null) {
    return notifications.cancel(REMINDER_ID);
  }
  const request = notifications.schedule({
    id: REMINDER_ID,
    title: 'Something is waiting for you',
    body: 'Open Pocket Thyme to review it.',
    target: { kind: 'review' },
    trigger: { kind: 'daily', hour, minute: 0 },
  });
  await refuseOnFailure(request, { code: 'notificationFailed' });
}
