import type { ReactElement } from 'react';

import { joinCaption } from '@/core/format/phrases';
import type { HistoryRow } from '@/core/history/history-queries';
import {
  describeHistoryRow,
  describeRowBuckets,
  formatRowMinutes,
  formatRowTime,
} from '@/core/history/history-wording';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { useProfiles } from '@/state/profiles';
import { Card } from '@/ui/components/card';
import { Minutes } from '@/ui/components/minutes';
import { Tag } from '@/ui/components/tag';
import { Row } from '@/ui/layout/stacks';
import { Sheet } from '@/ui/overlays/sheet';

import { ActivityTile } from './activity-tile';
import { DetailText } from './detail-text';
import { ReviewDetails } from './review-details';

/** The details of one History row, for a parent. */
export function ActivitySheet({
  row,
  onClose,
}: {
  row: HistoryRow;
  onClose: () => void;
}): ReactElement {
  const { timeZone } = useAppStatus();
  const dateFormatter = useDateFormatter();
  const profile = useProfiles().data?.find(({ id }) => id === row.profileId);
  const caption = joinCaption(
    profile?.name,
    dateFormatter.formatRelativeDay(row.day, 'medium'),
    formatRowTime(row, dateFormatter, timeZone),
  );

  return (
    <Sheet
      title={describeHistoryRow(row).title}
      caption={caption}
      leading={<ActivityTile row={row} />}
      onClose={onClose}
    >
      <Card>
        <Row wrap gap="xs" justify="space-between">
          <Minutes value={formatRowMinutes(row)} variant="headline" />
          <Tag label={describeRowBuckets(row)} />
        </Row>
        <DetailText label="Reason" text={row.reason} />
        {row.type === 'allowance' && <DetailText label="Time rules" text={row.title} />}
      </Card>
      {row.type === 'earn' && <ReviewDetails sequence={row.sequence} onUndone={onClose} />}
    </Sheet>
  );
}
