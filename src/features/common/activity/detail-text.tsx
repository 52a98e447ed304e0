import type { ReactElement } from 'react';

import { Text } from '@/ui/components/text';
import { Column } from '@/ui/layout/stacks';

/** A labelled value in a row's details. It renders nothing for an empty `text`. */
export function DetailText({
  label,
  text,
}: {
  label: string;
  text: string | null;
}): ReactElement | null {
  if (!text) {
    return null;
  }
  return (
    <Column accessible>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <Text>{text}</Text>
    </Column>
  );
}
