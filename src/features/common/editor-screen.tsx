import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/ui/components/button';
import { IconButton } from '@/ui/components/icon-button';
import { PageScreen } from '@/ui/layout/page-screen';
import { playHaptic } from '@/ui/motion/haptics';
import { DiscardGuard } from '@/ui/navigation/discard-guard';
import { ConfirmSheet } from '@/ui/overlays/confirm-sheet';
import { useFeedback } from '@/ui/overlays/feedback';

import { useAction } from './use-action';

interface Deletion {
  /** Such as "Delete task". */
  label: string;
  consequence: string;
  /** Resolves to the text of the success toast. */
  onDelete: () => Promise<string>;
}

interface EditorScreenProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  saveLabel: string;
  /** Resolves to the text of the success toast. */
  onSave: (values: Values) => Promise<string>;
  deletion?: Deletion;
  children: ReactNode;
}

/** A form page that closes after saving or deleting, and keeps its input after any failure. */
export function EditorScreen<Values extends FieldValues>({
  title,
  form,
  saveLabel,
  onSave,
  deletion,
  children,
}: EditorScreenProps<Values>): ReactElement {
  const { showSuccess } = useFeedback();
  const { isDirty } = useFormState({ control: form.control });
  const [isFinished, setIsFinished] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const finishAction = useAction(async (runChange: () => Promise<string>) => {
    Keyboard.dismiss();
    setIsConfirmingDeletion(false);
    showSuccess(await runChange());
    setIsFinished(true);
  });
  const submitForm = form.handleSubmit(
    (values) => finishAction.run(() => onSave(values)),
    () => playHaptic('error'),
  );

  return (
    <PageScreen
      title={title}
      action={
        deletion && (
          <IconButton
            icon={TrashIcon}
            label={deletion.label}
            variant="danger"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
      footer={<Button label={saveLabel} onPress={() => void submitForm()} />}
    >
      {children}
      <DiscardGuard hasChanges={isDirty} isFinished={isFinished} />
      {deletion && isConfirmingDeletion && (
        <ConfirmSheet
          title={`${deletion.label}?`}
          message={deletion.consequence}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => finishAction.run(deletion.onDelete)}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </PageScreen>
  );
}
