import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useEffect, useState } from 'react';

import { ConfirmSheet } from '@/ui/overlays/confirm-sheet';

import { goBack } from './go-back';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Closes the screen without asking: its form has been saved or its item deleted. */
  isFinished: boolean;
}

/** Asks before a button, a swipe or Android's back button closes a form with unsaved changes. */
export function DiscardGuard({ hasChanges, isFinished }: DiscardGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) {
      goBack();
    }
  }, [isFinished]);

  return (
    blockedAction && (
      <ConfirmSheet
        title="Leave without saving?"
        message="What you entered here will be lost."
        confirmLabel="Leave"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
