import { type ReactElement, useState } from 'react';

import { useSecretCheck } from '@/features/common/pin/use-secret-check';
import { type StepProps, StepScreen } from '@/features/common/step-screen';
import { useFamily } from '@/state/app-status';
import { Button } from '@/ui/components/button';
import { PageIntro } from '@/ui/components/page-intro';
import { TextField } from '@/ui/forms/text-field';
import { Illustration } from '@/ui/illustrations/illustration';

export function RecoveryAnswerStep({
  onVerified,
  ...stepProps
}: StepProps & { onVerified: (answer: string) => void }): ReactElement {
  const { recoveryQ } = useFamily();
  const [answer, setAnswer] = useState('');
  const { checkSecret, error, lockoutMessage } = useSecretCheck('recoveryAnswer', { onVerified });
  const canSubmit = answer.trim() !== '' && lockoutMessage === undefined;

  return (
    <StepScreen
      {...stepProps}
      footer={<Button label="Continue" disabled={!canSubmit} onPress={() => checkSecret(answer)} />}
    >
      <PageIntro
        picture={<Illustration name="locked" size={132} />}
        title={recoveryQ}
        message="Give the answer you saved, then choose a new PIN. Nothing else changes."
      />
      <TextField
        label="Your answer"
        hint={lockoutMessage ?? 'Capital letters don’t matter.'}
        error={error}
        value={answer}
        onChangeText={setAnswer}
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={() => canSubmit && checkSecret(answer)}
      />
    </StepScreen>
  );
}
