import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/ui/navigation/screen-options';

export function OnboardingLayout(): ReactElement {
  // A flow's steps share one route, so a back swipe would discard all of them.
  return <Stack screenOptions={{ ...STACK_OPTIONS, gestureEnabled: false }} />;
}
