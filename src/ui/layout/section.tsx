import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/ui/components/text';
import { spacing } from '@/ui/theme/tokens';

import { Column, Row } from './stacks';

interface SectionProps {
  title: string;
  leading?: ReactNode;
  /** A caption or a `LinkButton` at the end of the title's line. */
  trailing?: ReactNode;
  children: ReactNode;
}

export function Section({ title, leading, trailing, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm" style={{ marginTop: spacing.xs }}>
      <Row gap="xs">
        {leading}
        <Text variant="heading" role="heading" style={{ flex: 1 }}>
          {title}
        </Text>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}
