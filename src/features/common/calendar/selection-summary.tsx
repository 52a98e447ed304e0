import type { ReactElement, ReactNode } from 'react';

import { formatCount } from '@/core/format/quantities';
import { countDaysBetween } from '@/core/time/day';
import { useDateFormatter } from '@/state/app-status';
import { Divider } from '@/ui/components/card';
import { LinkButton } from '@/ui/components/link-button';
import { Text } from '@/ui/components/text';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { Column, Row } from '@/ui/layout/stacks';

import type { RangeSelection } from './use-range-selection';

function describeSelection({ range, isExtendable }: RangeSelection): string {
  if (!range) {
    return 'Tap a day, or the first and the last';
  }
  return isExtendable
    ? 'For several days, tap the last one'
    : formatCount(countDaysBetween(range.startDay, range.endDay) + 1, 'day');
}

/** Names the selected days and says what the next tap does. */
export function SelectionSummary({ selection }: { selection: RangeSelection }): ReactElement {
  const { formatDayRange } = useDateFormatter();
  const { range, clearRange } = selection;
  useAnnouncement(range ? formatDayRange(range) : undefined);

  return (
    <Row gap="sm">
      <Column fill>
        <Text variant="rowTitle">{range ? formatDayRange(range) : 'No days chosen'}</Text>
        <Text variant="caption" color="textSecondary">
          {describeSelection(selection)}
        </Text>
      </Column>
      {range && <LinkButton label="Clear" onPress={clearRange} />}
    </Row>
  );
}

interface SelectionFooterProps {
  selection: RangeSelection;
  /** The buttons that act on the selected days. */
  children: ReactNode;
}

export function SelectionFooter({ selection, children }: SelectionFooterProps): ReactElement {
  return (
    <>
      <Divider />
      <SelectionSummary selection={selection} />
      {children}
    </>
  );
}
