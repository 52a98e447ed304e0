import { router } from 'expo-router';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { memo, type ReactElement, useState } from 'react';

import { BUCKET_LABELS } from '@/core/format/bucket-labels';
import { joinCaption } from '@/core/format/phrases';
import { formatCount } from '@/core/format/quantities';
import { BUCKETS } from '@/core/ledger/ledger-entry';
import type { DaySummary } from '@/core/profiles/day-summary';
import type { ProfileSummary } from '@/core/profiles/profile-summaries';
import { listPendingItems } from '@/core/reports/review-queue';
import { isActiveSession } from '@/core/timer/timer-session';
import { CountdownText } from '@/features/common/countdown-text';
import { describeStreak } from '@/features/common/streak-display';
import { usePrefetchedTransferLimits } from '@/state/ledger';
import { useYesterdaySummary } from '@/state/profiles';
import { useReviewQueue } from '@/state/reports';
import { Avatar } from '@/ui/components/avatar';
import { Card, Divider } from '@/ui/components/card';
import { HeaderButton } from '@/ui/components/header-button';
import { Stat } from '@/ui/components/stat';
import { Text } from '@/ui/components/text';
import { Column, Row } from '@/ui/layout/stacks';

import { TransferSheet } from './transfer/transfer-sheet';

function describeDay({ taskCount, earnedMin, usedMin, isRestDay }: DaySummary): string {
  const emptyDayText = isRestDay ? 'A rest day' : 'A quiet day';
  return taskCount === 0 && usedMin === 0
    ? emptyDayText
    : joinCaption(formatCount(taskCount, 'task'), `earned ${earnedMin} min`, `used ${usedMin} min`);
}

function StatusLines({ summary }: { summary: ProfileSummary }): ReactElement {
  const { profile, streak, timerSession } = summary;
  const { data: queue } = useReviewQueue();
  const pendingItems = queue ? listPendingItems(queue) : [];
  const pendingCount = pendingItems.filter((item) => item.profileId === profile.id).length;

  return (
    <>
      <Text variant="caption" color="textSecondary">
        {profile.isReadOnly
          ? 'Minutes are kept'
          : joinCaption(
              describeStreak(streak.current),
              pendingCount > 0 && `${pendingCount}\u00a0waiting`,
            )}
      </Text>
      {timerSession && isActiveSession(timerSession) && (
        <Text variant="caption" color="primary" tabular>
          {timerSession.state === 'paused' ? 'Timer paused' : 'Timer on'} ·{' '}
          <CountdownText session={timerSession} /> left
        </Text>
      )}
    </>
  );
}

export const ProfileCard = memo(function ProfileCard({
  summary,
}: {
  summary: ProfileSummary;
}): ReactElement {
  const { profile, balance } = summary;
  const { data: yesterday } = useYesterdaySummary(profile.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  usePrefetchedTransferLimits(profile.id);

  return (
    <Card>
      <Row gap="sm">
        <Avatar profile={profile} size={48} />
        <Column fill>
          <Text variant="heading" role="heading">
            {profile.name}
          </Text>
          <StatusLines summary={summary} />
        </Column>
        {profile.isReadOnly ? (
          <HeaderButton
            label="Read-only"
            collapsesWhenNarrow
            icon={LockSimpleIcon}
            onPress={() => router.navigate('/parent/profiles')}
          />
        ) : (
          <HeaderButton
            label="Move"
            collapsesWhenNarrow
            accessibilityLabel={`Move ${profile.name}’s minutes`}
            icon={ArrowsLeftRightIcon}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </Row>
      <Row gap="xs" align="flex-start">
        {BUCKETS.map((bucket) => (
          <Stat key={bucket} label={BUCKET_LABELS[bucket]} minutes={balance[`${bucket}Min`]} />
        ))}
      </Row>
      <Divider />
      <Text variant="caption" color="textSecondary">
        <Text variant="tag">{'Yesterday  '}</Text>
        {yesterday && describeDay(yesterday)}
      </Text>
      {isSheetOpen && <TransferSheet profile={profile} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
});
