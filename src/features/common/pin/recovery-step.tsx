import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  type Recovery,
  RECOVERY_ANSWER_MAX_LENGTH,
  RECOVERY_QUESTION_MAX_LENGTH,
  recoverySchema,
} from '@/core/pin/pin-schema';
import { type StepProps, StepScreen } from '@/features/common/step-screen';
import { Button } from '@/ui/components/button';
import { ListCard } from '@/ui/components/card';
import { PageIntro } from '@/ui/components/page-intro';
import { ChoiceRow } from '@/ui/forms/choice-row';
import { FormTextField } from '@/ui/forms/form-fields';

import { createResolver } from '../form-resolver';

const SUGGESTED_QUESTIONS = [
  'Who was your first boss?',
  'What was your first concert?',
  'Who was your favourite teacher?',
] as const;

export const INITIAL_RECOVERY: Recovery = { question: SUGGESTED_QUESTIONS[0], answer: '' };

interface RecoveryStepProps extends StepProps {
  defaultValues?: Recovery;
  submitLabel: string;
  onSubmit: (recovery: Recovery) => void;
}

/** Asks for the question and answer that reset a forgotten PIN. */
export function RecoveryStep({
  defaultValues = INITIAL_RECOVERY,
  submitLabel,
  onSubmit,
  ...stepProps
}: RecoveryStepProps): ReactElement {
  const { control, handleSubmit, setValue, setFocus } = useForm({
    defaultValues,
    resolver: createResolver(recoverySchema),
  });
  const question = useWatch({ control, name: 'question' });
  const isOwnQuestion = !SUGGESTED_QUESTIONS.some((suggestion) => suggestion === question);
  const submitForm = (): void => void handleSubmit((recovery) => onSubmit(recovery))();

  return (
    <StepScreen {...stepProps} footer={<Button label={submitLabel} onPress={submitForm} />}>
      <PageIntro
        title="If you forget your PIN"
        message="This is the only way back in. Pick a question that the children can’t answer."
      />
      <ListCard>
        {SUGGESTED_QUESTIONS.map((suggestion) => (
          <ChoiceRow
            key={suggestion}
            role="radio"
            title={suggestion}
            isSelected={suggestion === question}
            onPress={() => setValue('question', suggestion)}
          />
        ))}
        <ChoiceRow
          role="radio"
          title="Write my own"
          isSelected={isOwnQuestion}
          onPress={() => setValue('question', isOwnQuestion ? question : '')}
        />
      </ListCard>
      {isOwnQuestion && (
        <FormTextField
          control={control}
          name="question"
          label="Your question"
          characterLimit={RECOVERY_QUESTION_MAX_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('answer')}
        />
      )}
      <FormTextField
        control={control}
        name="answer"
        label="Your answer"
        hint="Capital letters don’t matter."
        characterLimit={RECOVERY_ANSWER_MAX_LENGTH}
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={submitForm}
      />
    </StepScreen>
  );
}
