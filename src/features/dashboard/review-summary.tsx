import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatList } from '@/core/format/phrases';
import { formatCount } from '@/core/format/quantities';
import {
  countPendingReviews,
  listPendingItems,
  type ReviewQueue,
} from '@/core/reports/review-queue';
import { Button } from '@/ui/components/button';
import { SummaryCard } from '@/ui/components/summary-card';
import { Text } from '@/ui/components/text';
import { Mascot } from '@/ui/illustrations/mascot';
import { Column, Row } from '@/ui/layout/stacks';
import { spacing } from '@/ui/theme/tokens';

const CONTENT_HEIGHT = 62;

/** Splits a mixed queue by kind. Otherwise it names the senders, since the count is in the title. */
function describeQueue(queue: ReviewQueue): string {
  const { reports, rewardRequests } = queue;
  if (reports.length > 0 && rewardRequests.length > 0) {
    return `${formatCount(reports.length, 'task')} and ${formatCount(rewardRequests.length, 'reward')}`;
  }
  const names = new Set(listPendingItems(queue).map(({ profile }) => profile.name));
  return `From ${formatList([...names])}`;
}

export function ReviewSummary({ queue }: { queue: ReviewQueue }): ReactElement {
  const pendingCount = countPendingReviews(queue);

  return (
    <SummaryCard style={{ paddingVertical: spacing.sm }}>
      <Row gap="sm" style={{ minHeight: CONTENT_HEIGHT }}>
        <Column fill>
          <Text variant="heading" color="onSummary">
            {pendingCount > 0 ? `${pendingCount} to review` : 'Nothing to review'}
          </Text>
          <Text color="onSummarySecondary" numberOfLines={2}>
            {pendingCount > 0 ? describeQueue(queue) : 'You’re all caught up'}
          </Text>
        </Column>
        {pendingCount > 0 ? (
          <Button
            label="Review"
            variant="accent"
            size="small"
            onPress={() => router.navigate('/parent/review')}
            style={{ paddingHorizontal: spacing.lg }}
          />
        ) : (
          <Mascot stage={3} mood="asleep" size={CONTENT_HEIGHT} />
        )}
      </Row>
    </SummaryCard>
  );
}
