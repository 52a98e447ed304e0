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
  /** Makes cancelling the main button, for a child who taps it without reading. */
  prefersCancel?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  prefersCancel = false,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const mainVariant = isDestructive ? 'danger' : 'primary';
  const plainVariant = isDestructive ? 'plainDanger' : 'plain';
  const confirmProps = { label: confirmLabel, onPress: onConfirm };
  const cancelProps = { label: cancelLabel, onPress: sheetProps.onClose };

  return (
    <Sheet {...sheetProps}>
      <Text color="textSecondary">{message}</Text>
      {prefersCancel ? (
        <Column gap="xxs">
          <Button {...cancelProps} />
          <Button {...confirmProps} variant={plainVariant} />
        </Column>
      ) : (
        <Column gap="xxs">
          <Button {...confirmProps} variant={mainVariant} />
          <Button {...cancelProps} variant="plain" />
        </Column>
      )}
    </Sheet>
  );
}
