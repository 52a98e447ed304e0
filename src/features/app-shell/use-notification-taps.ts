import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import type { NotificationTarget } from '@/core/services/notifications';
import { useParentMode } from '@/state/parent-mode';
import { useServices } from '@/state/services';

/** Opens the screen that a tapped notification is about. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const { isUnlocked, lock } = useParentMode();
  const [lastTap, setLastTap] = useState<{ target: NotificationTarget } | null>(null);

  useEffect(
    () =>
      notifications.subscribeToTaps((target) => {
        if (target.kind === 'timer') {
          lock();
        }
        setLastTap({ target });
      }),
    [notifications, lock],
  );

  const openTarget = useEffectEvent((target: NotificationTarget) => {
    const reviewPath = isUnlocked ? '/parent/review' : '/pin';
    router.navigate(target.kind === 'timer' ? `/member/${target.profileId}/timer` : reviewPath);
  });
  // A member's routes exist only after the lock has rendered, so the navigation is an effect.
  useEffect(() => {
    if (lastTap) {
      openTarget(lastTap.target);
    }
  }, [lastTap]);
}
