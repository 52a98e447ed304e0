import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { createFamily } from '@/core/family/family-commands';
import { type ProfileInput, profileSchema } from '@/core/profiles/profile-schema';
import { createResolver } from '@/features/common/form-resolver';
import { NewPinStep } from '@/features/common/pin/new-pin-step';
import { INITIAL_RECOVERY, RecoveryStep } from '@/features/common/pin/recovery-step';
import type { StepProps } from '@/features/common/step-screen';
import { useAction } from '@/features/common/use-action';
import { useCore } from '@/state/core';
import { useParentMode } from '@/state/parent-mode';
import { useUuid } from '@/state/services';
import { ProgressBar } from '@/ui/components/progress-bar';
import { playHaptic } from '@/ui/motion/haptics';
import { goBack } from '@/ui/navigation/go-back';

import { FamilyNameStep } from './family-name-step';
import { FirstProfileStep } from './first-profile-step';

const STEPS = ['pin', 'recovery', 'familyName', 'profile'] as const;

/** Collects every answer first, so that the family is created in one transaction or not at all. */
export function SetupScreen(): ReactElement {
  const { runCommand } = useCore();
  const { unlock } = useParentMode();
  const [stepIndex, setStepIndex] = useState(0);
  const [answers, setAnswers] = useState({ pin: '', recovery: INITIAL_RECOVERY, name: '' });
  const profileForm = useForm<ProfileInput>({
    defaultValues: { id: useUuid(), name: '', avatar: 'fox', colour: 'orange' },
    resolver: createResolver(profileSchema),
  });

  const finishAction = useAction(async (profile: ProfileInput) => {
    const { name, ...credentials } = answers;
    await runCommand(createFamily, { name, credentials, profile });
    playHaptic('success');
    unlock();
  });

  function completeStep(answer: Partial<typeof answers>): void {
    setAnswers({ ...answers, ...answer });
    setStepIndex(stepIndex + 1);
  }

  const stepProps: StepProps = {
    title: (
      <ProgressBar
        fraction={(stepIndex + 1) / STEPS.length}
        label={`Step ${stepIndex + 1} of ${STEPS.length}`}
      />
    ),
    onBack: stepIndex === 0 ? goBack : () => setStepIndex(stepIndex - 1),
  };

  switch (STEPS[stepIndex]) {
    case 'pin':
      return <NewPinStep {...stepProps} onSubmit={(pin) => completeStep({ pin })} />;
    case 'recovery':
      return (
        <RecoveryStep
          {...stepProps}
          defaultValues={answers.recovery}
          submitLabel="Continue"
          onSubmit={(recovery) => completeStep({ recovery })}
        />
      );
    case 'familyName':
      return (
        <FamilyNameStep
          {...stepProps}
          defaultName={answers.name}
          onSubmit={(name) => completeStep({ name })}
        />
      );
    default:
      return <FirstProfileStep {...stepProps} form={profileForm} onSubmit={finishAction.run} />;
  }
}
