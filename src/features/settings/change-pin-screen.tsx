import type { ReactElement } from 'react';

import { changePin } from '@/core/pin/pin-commands';
import { NewPinStep } from '@/features/common/pin/new-pin-step';
import { useAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { goBack } from '@/ui/navigation/go-back';
import { useFeedback } from '@/ui/overlays/feedback';

import { PinGuard } from './pin-guard';

const TITLE = 'Change PIN';

export function ChangePinScreen(): ReactElement {
  const { runCommand } = useCore();
  const { showSuccess } = useFeedback();
  const saveAction = useAction(async (currentPin: string, newPin: string) => {
    await runCommand(changePin, { currentPin, newPin });
    showSuccess('New PIN saved');
    goBack();
  });

  return (
    <PinGuard title={TITLE}>
      {(currentPin) => (
        <NewPinStep
          title={TITLE}
          onBack={goBack}
          onSubmit={(newPin) => saveAction.run(currentPin, newPin)}
        />
      )}
    </PinGuard>
  );
}
