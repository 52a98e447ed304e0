import { type ReactElement, useState } from 'react';

import type { Credentials, Recovery } from '@/core/pin/pin-schema';
import { NewPinStep } from '@/features/common/pin/new-pin-step';
import { INITIAL_RECOVERY, RecoveryStep } from '@/features/common/pin/recovery-step';
import { useParentMode } from '@/state/parent-mode';

import { RESTORE_TITLE, RestorePage } from './restore-page';
import { useRestore } from './use-restore';

/** A backup has no PIN, so one is collected first and stored in the restore's transaction. */
export function OnboardingRestoreScreen(): ReactElement {
  const { unlock } = useParentMode();
  const restore = useRestore();
  const [step, setStep] = useState<'backup' | 'pin' | 'recovery'>('backup');
  const [credentials, setCredentials] = useState<Credentials>({
    pin: '',
    recovery: INITIAL_RECOVERY,
  });

  function submitPin(pin: string): void {
    setCredentials({ ...credentials, pin });
    setStep('recovery');
  }

  function submitRecovery(recovery: Recovery): void {
    setCredentials({ ...credentials, recovery });
    setStep('backup');
    // Unlocking afterwards would flash the Profile Picker. It opens no route until a family exists.
    unlock();
    restore.restoreAction.run({ ...credentials, recovery });
  }

  switch (step) {
    case 'backup':
      return <RestorePage restore={restore} onContinue={() => setStep('pin')} />;
    case 'pin':
      return (
        <NewPinStep title={RESTORE_TITLE} onBack={() => setStep('backup')} onSubmit={submitPin} />
      );
    case 'recovery':
      return (
        <RecoveryStep
          title={RESTORE_TITLE}
          defaultValues={credentials.recovery}
          submitLabel="Restore"
          onBack={() => setStep('pin')}
          onSubmit={submitRecovery}
        />
      );
  }
}
