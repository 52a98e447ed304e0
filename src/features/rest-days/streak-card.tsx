import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { joinCaption } from '@/core/format/phrases';
import { formatCount } from '@/core/format/quantities';
import { describeStreak, getMascotStage } from '@/features/common/streak-display';
import { useProfileSummaries } from '@/state/profiles';
import { SummaryCard } from '@/ui/components/summary-card';
import { Text } from '@/ui/components/text';
import { Mascot } from '@/ui/illustrations/mascot';
import { Column, Row } from '@/ui/layout/stacks';
import { spacing } from '@/ui/theme/tokens';

export function StreakCard({ profileIds }: { profileIds: string[] }): ReactElement {
  const { data: allSummaries = [] } = useProfileSummaries();
  const summaries = allSummaries.filter(({ profile }) => profileIds.includes(profile.id));
  const isCompact = summaries.length > 1;

  return (
    <SummaryCard style={styles.card}>
      {summaries.map(({ profile, streak }) => (
        <Row key={profile.id} gap={isCompact ? 'xxs' : 'sm'} accessible style={styles.member}>
          <Mascot stage={getMascotStage(streak.current)} size={isCompact ? 32 : 56} />
          <Column fill>
            <Text variant="caption" color="onSummarySecondary" numberOfLines={1}>
              {joinCaption(
                profile.name,
                streak.best > streak.current && `best ${formatCount(streak.best, 'day')}`,
              )}
            </Text>
            <Text variant={isCompact ? 'label' : 'headline'} color="onSummary">
              {describeStreak(streak.current)}
            </Text>
          </Column>
        </Row>
      ))}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  member: { flexBasis: '45%', flexGrow: 1 },
});
