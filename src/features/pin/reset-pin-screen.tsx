import { type ReactElement, useState } from 'react';

import { resetPin } from '@/core/pin/pin-commands';
import { NewPinStep } from '@/features/common/pin/new-pin-step';
import { useAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { useParentMode } from '@/state/parent-mode';
import { useAppStateChange } from '@/state/use-app-state-change';
import { goBack } from '@/ui/navigation/go-back';
import { useFeedback } from '@/ui/overlays/feedback';

import { RecoveryAnswerStep } from './recovery-answer-step';

const TITLE = 'Reset PIN';

export function ResetPinScreen(): ReactElement {
  const { runCommand } = useCore();
  const { unlock } = useParentMode();
  const { showSuccess } = useFeedback();
  const [recoveryAnswer, setRecoveryAnswer] = useState('');
  // A verified answer must not wait on screen for whoever opens the app next.
  useAppStateChange((status) => status === 'background' && setRecoveryAnswer(''));

  const resetAction = useAction(async (newPin: string) => {
    await runCommand(resetPin, { recoveryAnswer, newPin });
    unlock();
    showSuccess('New PIN saved');
  });

  return recoveryAnswer === '' ? (
    <RecoveryAnswerStep title={TITLE} onBack={goBack} onVerified={setRecoveryAnswer} />
  ) : (
    <NewPinStep title={TITLE} onBack={goBack} onSubmit={resetAction.run} />
  );
}
