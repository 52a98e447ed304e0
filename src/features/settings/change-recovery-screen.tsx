import type { ReactElement } from 'react';

import { changeRecovery } from '@/core/pin/pin-commands';
import type { Recovery } from '@/core/pin/pin-schema';
import { RecoveryStep } from '@/features/common/pin/recovery-step';
import { useAction } from '@/features/common/use-action';
import { useFamily } from '@/state/app-status';
import { useCore } from '@/state/core';
import { goBack } from '@/ui/navigation/go-back';
import { useFeedback } from '@/ui/overlays/feedback';

import { PinGuard } from './pin-guard';

const TITLE = 'Recovery question';

export function ChangeRecoveryScreen(): ReactElement {
  const { runCommand } = useCore();
  const { recoveryQ } = useFamily();
  const { showSuccess } = useFeedback();
  const saveAction = useAction(async (currentPin: string, recovery: Recovery) => {
    await runCommand(changeRecovery, { currentPin, recovery });
    showSuccess('Recovery question saved');
    goBack();
  });

  return (
    <PinGuard title={TITLE}>
      {(currentPin) => (
        <RecoveryStep
          title={TITLE}
          onBack={goBack}
          defaultValues={{ question: recoveryQ, answer: '' }}
          submitLabel="Save question"
          onSubmit={(recovery) => saveAction.run(currentPin, recovery)}
        />
      )}
    </PinGuard>
  );
}
