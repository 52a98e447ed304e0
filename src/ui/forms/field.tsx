import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/ui/components/text';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { Column, Row } from '@/ui/layout/stacks';
import { useTheme } from '@/ui/theme/theme';

export function FieldError({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);

  return (
    <Row gap="xxs">
      <WarningCircleIcon size={16} weight="fill" color={colors.danger} />
      <Text variant="caption" color="danger" role="alert">
        {message}
      </Text>
    </Row>
  );
}

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A label above a control, with its hint or error below. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Text variant="label">{label}</Text>
        {isOptional && (
          <Text variant="caption" color="textSecondary">
            optional
          </Text>
        )}
      </Row>
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
