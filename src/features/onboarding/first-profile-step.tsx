import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { ProfileInput } from '@/core/profiles/profile-schema';
import { ProfileFields } from '@/features/common/profile-fields';
import { type StepProps, StepScreen } from '@/features/common/step-screen';
import { Button } from '@/ui/components/button';
import { PageIntro } from '@/ui/components/page-intro';

interface FirstProfileStepProps extends StepProps {
  form: UseFormReturn<ProfileInput>;
  onSubmit: (profile: ProfileInput) => void;
}

export function FirstProfileStep({
  form,
  onSubmit,
  ...stepProps
}: FirstProfileStepProps): ReactElement {
  const submitForm = (): void => void form.handleSubmit((profile) => onSubmit(profile))();

  return (
    <StepScreen {...stepProps} footer={<Button label="Finish" onPress={submitForm} />}>
      <PageIntro
        title="Who’s earning minutes?"
        message="Add your child. They might like to pick the picture themselves."
      />
      <ProfileFields control={form.control} />
    </StepScreen>
  );
}
