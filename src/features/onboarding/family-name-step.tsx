import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { FAMILY_NAME_MAX_LENGTH, familyNameSchema } from '@/core/family/family-schema';
import { createResolver } from '@/features/common/form-resolver';
import { type StepProps, StepScreen } from '@/features/common/step-screen';
import { Button } from '@/ui/components/button';
import { PageIntro } from '@/ui/components/page-intro';
import { FormTextField } from '@/ui/forms/form-fields';
import { Illustration } from '@/ui/illustrations/illustration';

interface FamilyNameStepProps extends StepProps {
  defaultName: string;
  onSubmit: (name: string) => void;
}

export function FamilyNameStep({
  defaultName,
  onSubmit,
  ...stepProps
}: FamilyNameStepProps): ReactElement {
  const { control, handleSubmit } = useForm({
    defaultValues: { name: defaultName },
    resolver: createResolver(familyNameSchema),
  });
  const submitForm = (): void => void handleSubmit(({ name }) => onSubmit(name))();

  return (
    <StepScreen {...stepProps} footer={<Button label="Continue" onPress={submitForm} />}>
      <PageIntro
        picture={<Illustration name="privacy" size={132} />}
        title="Name your family"
        message="It greets everyone when the app opens, and it stays on this device."
      />
      <FormTextField
        control={control}
        name="name"
        label="Family name"
        placeholder="e.g. The Parkers"
        characterLimit={FAMILY_NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoFocus
        returnKeyType="next"
        onSubmitEditing={submitForm}
      />
    </StepScreen>
  );
}
