import type { ReactElement } from 'react';

import { useScreenSize } from '@/ui/layout/dimensions';
import { Column } from '@/ui/layout/stacks';

import { Minutes } from './minutes';
import { Text } from './text';

interface StatProps {
  label: string;
  minutes: number;
  unit?: string;
  align?: 'flex-start' | 'center';
}

/** A number of minutes above its label. Stats in a row share its width equally. */
export function Stat({ label, minutes, unit = 'min', align }: StatProps): ReactElement {
  const { isNarrow } = useScreenSize();

  return (
    <Column fill align={align} accessible role="group" aria-label={`${label}, ${minutes} ${unit}`}>
      <Minutes value={minutes} unit={unit} variant={isNarrow ? 'heading' : 'headline'} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}
