import { Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useAppStatus } from '@/state/app-status';
import { useParentMode } from '@/state/parent-mode';
import { MODAL_OPTIONS, STACK_OPTIONS } from '@/ui/navigation/screen-options';
import { useFeedback } from '@/ui/overlays/feedback';

const MODE_OPTIONS = { animation: 'fade', animationDuration: 160 } as const;

/**
 * Exactly one of the three groups of routes exists at a time. When a guard changes, the router
 * drops the old group's history and opens the new group's first screen.
 */
export function RootNavigator(): ReactElement {
  const hasFamily = useAppStatus().family !== null;
  const { isUnlocked } = useParentMode();
  const { hideToast } = useFeedback();

  // A parent's Undo must not stay on screen for a child.
  useEffect(() => {
    if (!isUnlocked) {
      hideToast();
    }
  }, [isUnlocked, hideToast]);

  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={!hasFamily}>
        <Stack.Screen name="onboarding" options={MODE_OPTIONS} />
      </Stack.Protected>
      <Stack.Protected guard={hasFamily && !isUnlocked}>
        <Stack.Screen name="index" options={MODE_OPTIONS} />
        <Stack.Screen name="member" />
        <Stack.Screen name="pin/index" options={MODAL_OPTIONS} />
        <Stack.Screen name="pin/recover" />
      </Stack.Protected>
      <Stack.Protected guard={hasFamily && isUnlocked}>
        <Stack.Screen name="parent" options={MODE_OPTIONS} />
      </Stack.Protected>
    </Stack>
  );
}
