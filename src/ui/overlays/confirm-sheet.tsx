import type { ReactElement } from 'react';

import { Button } from '@/ui/components/button';
import { Text } from '@/ui/components/text';
import { Column } from '@/ui/layout/stacks';

import { Sheet, type SheetProps } from './sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      <Column gap="xxs">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="plain" onPress={sheetProps.onClose} />
      </Column>
    </Sheet>
  );
}
