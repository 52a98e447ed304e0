import type { ComponentProps, ReactElement } from 'react';

import { spacing } from '@/ui/theme/tokens';

import { Card } from './card';
import { ButtonRow } from './list-row';

/** A single tinted row that leads to more content, such as the task packs. */
export function PromoRow({
  tint = 'primary',
  ...rowProps
}: ComponentProps<typeof ButtonRow> & Pick<ComponentProps<typeof Card>, 'tint'>): ReactElement {
  return (
    <Card tint={tint} style={{ paddingVertical: 0, paddingLeft: spacing.sm }}>
      <ButtonRow {...rowProps} />
    </Card>
  );
}
