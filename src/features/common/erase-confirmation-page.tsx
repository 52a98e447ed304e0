import { type ReactElement, type ReactNode, useState } from 'react';

import { ERASE_CONFIRMATION, isEraseConfirmed } from '@/core/family/erase';
import { Button } from '@/ui/components/button';
import { TextField } from '@/ui/forms/text-field';
import { PageScreen } from '@/ui/layout/page-screen';

import { useAction } from './use-action';

interface EraseConfirmationPageProps {
  title: string;
  buttonLabel: string;
  onErase: (confirmation: string) => Promise<void>;
  onExit?: () => void;
  /** States the consequences. */
  children: ReactNode;
}

export function EraseConfirmationPage({
  title,
  buttonLabel,
  onErase,
  onExit,
  children,
}: EraseConfirmationPageProps): ReactElement {
  const [confirmation, setConfirmation] = useState('');
  const eraseAction = useAction(() => onErase(confirmation));

  return (
    <PageScreen
      title={title}
      onExit={onExit}
      footer={
        <Button
          label={buttonLabel}
          variant="danger"
          disabled={!isEraseConfirmed(confirmation)}
          isBusy={eraseAction.isPending}
          onPress={eraseAction.run}
        />
      }
    >
      {children}
      <TextField
        label={`Type ${ERASE_CONFIRMATION} to confirm`}
        value={confirmation}
        onChangeText={setConfirmation}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </PageScreen>
  );
}
