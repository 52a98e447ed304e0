import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppStatus } from '@/state/app-status';
import { useParentMode } from '@/state/parent-mode';

import { MessageScreen } from './message-screen';

export function NotFoundScreen(): ReactElement {
  const { family } = useAppStatus();
  const { isUnlocked } = useParentMode();
  const modePath = isUnlocked ? '/parent' : '/';

  return (
    <MessageScreen
      illustration="notFound"
      title="Nothing here"
      message="That link doesn’t lead anywhere."
      action={{
        label: 'Go to the start',
        onPress: () => router.dismissTo(family ? modePath : '/onboarding'),
      }}
    />
  );
}
