import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration, type IllustrationName } from '@/ui/illustrations/illustration';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Column } from '@/ui/layout/stacks';
import { spacing } from '@/ui/theme/tokens';

import { Button } from './button';
import type { LabelledAction } from './link-button';
import { Text } from './text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: LabelledAction;
  /** For a state that fills a section instead of a screen. */
  isCompact?: boolean;
  children?: ReactNode;
}

/** An illustration, a sentence and an action, for an empty, locked, finished or failed state. */
export function EmptyState({
  illustration,
  title,
  message,
  action,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  const { isShort } = useScreenSize();

  return (
    <Column
      gap={isCompact || isShort ? 'sm' : 'lg'}
      align="center"
      justify="center"
      style={styles.container}
    >
      <Illustration name={illustration} size={isCompact || isShort ? 136 : 220} />
      <Column gap="xs" style={styles.text}>
        <Text variant={isCompact ? 'heading' : 'headline'} role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} variant="secondary" size="small" />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: spacing.md },
  text: { maxWidth: 300, width: '100%' },
});
