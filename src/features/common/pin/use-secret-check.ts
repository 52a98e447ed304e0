import { useState } from 'react';

import type { SecretKind } from '@/core/pin/attempts';
import { verifyPin, verifyRecoveryAnswer } from '@/core/pin/verify-secret';
import { describeRefusal } from '@/features/common/error-messages';
import { useAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { useLockout } from '@/state/pin';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { playHaptic } from '@/ui/motion/haptics';

const VERIFIERS = { pin: verifyPin, recoveryAnswer: verifyRecoveryAnswer };

interface SecretCheckHandlers {
  onVerified: (secret: string) => void;
  onRejected?: () => void;
}

interface SecretCheck {
  checkSecret: (secret: string) => void;
  /** Why the last attempt failed. */
  error: string | undefined;
  /** Counts down while attempts are locked out. */
  lockoutMessage: string | undefined;
}

export function useSecretCheck(
  kind: SecretKind,
  { onVerified, onRejected }: SecretCheckHandlers,
): SecretCheck {
  const { runQuery } = useCore();
  const { remainingSec, refresh } = useLockout(kind);
  const [error, setError] = useState<string>();
  const isLockedOut = remainingSec > 0;
  useAnnouncement(isLockedOut ? 'Too many tries. Wait a minute.' : undefined);
  // The countdown replaces the error, which must not return when the countdown ends.
  if (isLockedOut && error !== undefined) {
    setError(undefined);
  }

  function handleRejection(message: string): void {
    playHaptic('error');
    setError(message);
    onRejected?.();
    void refresh();
  }

  const verifyAction = useAction(
    async (secret: string) => {
      await runQuery(VERIFIERS[kind], secret);
      onVerified(secret);
    },
    { onError: handleRejection },
  );

  return {
    checkSecret: verifyAction.run,
    error,
    lockoutMessage: isLockedOut ? describeRefusal({ code: 'lockedOut', remainingSec }) : undefined,
  };
}
