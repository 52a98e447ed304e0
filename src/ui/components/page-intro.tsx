import type { ReactElement, ReactNode } from 'react';

import { useScreenSize } from '@/ui/layout/dimensions';
import { Column } from '@/ui/layout/stacks';
import { spacing } from '@/ui/theme/tokens';

import { Text } from './text';

interface PageIntroProps {
  /** Left out on a short screen, where the fields need the room. */
  picture?: ReactNode;
  title: string;
  message: string;
}

/** The centred opening of a page that asks one thing. */
export function PageIntro({ picture, title, message }: PageIntroProps): ReactElement {
  const { isShort } = useScreenSize();

  return (
    <Column gap="md" align="center" style={{ paddingVertical: isShort ? 0 : spacing.xs }}>
      {!isShort && picture}
      <Column gap="xxs" style={{ maxWidth: 340 }}>
        <Text variant="headline" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
    </Column>
  );
}
