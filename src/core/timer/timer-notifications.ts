import type { CommandContext } from '@/core/context';
import { type Family, requireFamily } from '@/core/family/family-queries';
import { listProfiles } from '@/core/profiles/profile-queries';
import { refuseOnFailure, requireFound } from '@/core/refusal';
import type { LocalNotification, NotificationService } from '@/core/services/notifications';
import { reportCrash } from '@/core/telemetry/crash-report';
import { MS_PER_MIN, SEC_PER_MIN } from '@/core/time/duration';

import { listCurrentSessions } from './timer-queries';
import { hasEndedBefore, type TimerSession } from './timer-session';

export const TIMER_WARNING_MIN = 5;
const DELIVERY_TOLERANCE_MS = MS_PER_MIN;

function getWarningId(session: TimerSession): string {
  return `${session.notificationId}-warning`;
}

function buildNotifications(
  session: TimerSession,
  profileName: string,
  family: Family,
): LocalNotification[] {
  if (session.state !== 'running') {
    return [];
  }
  const target = { kind: 'timer', profileId: session.profileId } as const;
  const warningDelaySec = session.remainingSec - TIMER_WARNING_MIN * SEC_PER_MIN;
  const notifications: LocalNotification[] = [];
  if (family.timerEndAlert) {
    notifications.push({
      id: session.notificationId,
      title: `Time’s up, ${profileName}`,
      body: 'Your screen time has ended. Time for something else!',
      target,
      trigger: { kind: 'delay', delaySec: session.remainingSec },
    });
  }
  if (family.timerWarningAlert && warningDelaySec > 0) {
    notifications.push({
      id: getWarningId(session),
      title: `${TIMER_WARNING_MIN} minutes left, ${profileName}`,
      body: 'Find a good place to stop.',
      target,
      trigger: { kind: 'delay', delaySec: warningDelaySec },
    });
  }
  return notifications;
}

async function replaceNotifications(
  service: NotificationService,
  session: TimerSession,
  notifications: LocalNotification[],
): Promise<void> {
  await Promise.all([
    service.cancel(session.notificationId),
    service.cancel(getWarningId(session)),
  ]);
  // Without permission iOS rejects the request, and the timer must work all the same.
  if (notifications.length > 0 && (await service.getPermission()) === 'granted') {
    await Promise.all(notifications.map((notification) => service.schedule(notification)));
  }
}

/** After the commit, makes the profile's scheduled notifications match `session`. */
export async function syncTimerNotifications(
  context: CommandContext,
  session: TimerSession,
): Promise<void> {
  const profile = requireFound(
    (await listProfiles(context)).find(({ id }) => id === session.profileId),
  );
  const notifications = buildNotifications(session, profile.name, await requireFamily(context));
  context.afterCommit(() => {
    const replacement = replaceNotifications(
      context.services.notifications,
      session,
      notifications,
    );
    // `notificationFailed` tells the member to watch the timer, which applies only while it runs.
    return session.state === 'running'
      ? refuseOnFailure(replacement, { code: 'notificationFailed' })
      : replacement.catch((error: unknown) => reportCrash(context.services, error));
  });
}

/** Schedules the notifications again, because a clock change or a reboot can shift or drop them. */
export async function rescheduleTimerNotifications(context: CommandContext): Promise<void> {
  for (const session of await listCurrentSessions(context)) {
    // Cancelling for a session that has just ended could suppress its notification.
    if (session.state !== 'ended' || hasEndedBefore(session, context.now - DELIVERY_TOLERANCE_MS)) {
      await syncTimerNotifications(context, session);
    }
  }
}
