import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatList } from '@/core/format/phrases';
import { formatCount } from '@/core/format/quantities';
import type { DaySummary } from '@/core/profiles/day-summary';
import type { Streak } from '@/core/streaks/calculate-streak';
import { QueryView } from '@/features/common/query-view';
import { describeStreak, getMascotStage } from '@/features/common/streak-display';
import { useRecentActivity } from '@/state/history';
import { useMember, useYesterdaySummary } from '@/state/profiles';
import { Card } from '@/ui/components/card';
import { EmptyState } from '@/ui/components/empty-state';
import { SummaryCard } from '@/ui/components/summary-card';
import { Text } from '@/ui/components/text';
import { Mascot } from '@/ui/illustrations/mascot';
import { useScreenSize } from '@/ui/layout/dimensions';
import { PageScreen } from '@/ui/layout/page-screen';
import { Column, Row } from '@/ui/layout/stacks';
import { goBack } from '@/ui/navigation/go-back';
import { spacing } from '@/ui/theme/tokens';

import { getDayPosition, HistoryItem } from './history-item';

const RECENT_ROW_COUNT = 30;

function describeBestStreak({ current, best }: Streak): string {
  if (best === 0) {
    return 'Finish a task and your plant starts to grow.';
  }
  return current === best
    ? 'That’s your best so far. Look at your plant grow!'
    : `Your best so far is ${formatCount(best, 'day')}.`;
}

function describeYesterday({ taskCount, earnedMin, usedMin }: DaySummary): string {
  const clauses = [
    ...(taskCount > 0
      ? [`finished ${formatCount(taskCount, 'task')}`, `earned ${formatCount(earnedMin, 'minute')}`]
      : []),
    ...(usedMin > 0 ? [`used ${formatCount(usedMin, 'minute')}`] : []),
  ];
  return clauses.length > 0
    ? `You ${formatList(clauses)}.`
    : 'It was a quiet day. Today is a new one.';
}

function MemberStreakCard({ streak }: { streak: Streak }): ReactElement {
  const { isNarrow } = useScreenSize();

  return (
    <SummaryCard>
      <Row gap="xs">
        <Column fill gap="xxs">
          <Text variant="headline" color="onSummary" role="heading">
            {describeStreak(streak.current)}
          </Text>
          <Text color="onSummarySecondary">{describeBestStreak(streak)}</Text>
        </Column>
        <Mascot stage={getMascotStage(streak.current)} size={isNarrow ? 80 : 120} />
      </Row>
    </SummaryCard>
  );
}

function RecentRows({ profileId }: { profileId: string }): ReactElement {
  return (
    <QueryView query={useRecentActivity({ profileId }, RECENT_ROW_COUNT)}>
      {(rows) =>
        rows.length === 0 ? (
          <EmptyState
            isCompact
            illustration="noHistory"
            title="Nothing here yet"
            message="The minutes you earn and use will show up here."
            action={{ label: 'See my tasks', onPress: goBack }}
          />
        ) : (
          <View style={{ marginTop: -spacing.md }}>
            {rows.map((row, index) => (
              <HistoryItem
                key={row.sequence}
                row={row}
                audience="member"
                {...getDayPosition(rows, index)}
              />
            ))}
          </View>
        )
      }
    </QueryView>
  );
}

export function MemberActivityScreen(): ReactElement {
  const { profile, streak } = useMember();
  const { data: yesterday } = useYesterdaySummary(profile.id);

  return (
    <PageScreen title="My activity">
      <MemberStreakCard streak={streak} />
      {yesterday && (
        <Card tint="yellow" accessible style={{ gap: spacing.xxs }}>
          <Text variant="overline" tint="yellow">
            How yesterday went
          </Text>
          <Text variant="rowTitle">{describeYesterday(yesterday)}</Text>
        </Card>
      )}
      <RecentRows profileId={profile.id} />
    </PageScreen>
  );
}
