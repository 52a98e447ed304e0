import { router, useGlobalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { NotificationTarget } from '@/core/services/notifications';
import { useParentMode } from '@/state/parent-mode';
import { useServices } from '@/state/services';

const REVIEW_PATH = '/parent/review';

function openTarget(target: NotificationTarget, isUnlocked: boolean): void {
  if (target.kind === 'timer') {
    // `navigate` would copy the current member's history into a sibling's stack.
    router.push(`/member/${target.profileId}/timer`);
  } else if (!isUnlocked) {
    router.navigate('/pin?target=review');
  } else if (router.canDismiss()) {
    // From a screen above the tabs, `navigate` would open the tabs a second time.
    router.dismissTo(REVIEW_PATH);
  } else {
    router.navigate(REVIEW_PATH);
  }
}

/** The target is a parameter of the PIN route, so closing that screen discards it. */
function useReviewAfterUnlock(isUnlocked: boolean): void {
  const { target } = useGlobalSearchParams<{ target?: 'review' }>();
  // The render that unlocks has already dropped the PIN route and its parameters.
  const previousTargetRef = useRef(target);

  useEffect(() => {
    if (isUnlocked && previousTargetRef.current === 'review') {
      router.navigate(REVIEW_PATH);
    }
    previousTargetRef.current = target;
  }, [isUnlocked, target]);
}

/** Opens the screen that a tapped notification is about. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const { isUnlocked, lock } = useParentMode();
  const [lastTap, setLastTap] = useState<{ target: NotificationTarget } | null>(null);
  useReviewAfterUnlock(isUnlocked);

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

  const handleTap = useEffectEvent((target: NotificationTarget) => openTarget(target, isUnlocked));
  // A member's routes exist only after the lock has rendered, so the navigation is an effect.
  useEffect(() => {
    if (lastTap) {
      handleTap(lastTap.target);
    }
  }, [lastTap]);
}
