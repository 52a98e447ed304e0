import { CrownIcon } from 'phosphor-react-native/src/icons/Crown';
import type { ReactElement } from 'react';

import { type BackupSummary, getReadOnlyItems } from '@/core/backup/pick-backup';
import { formatList } from '@/core/format/phrases';
import { formatCount } from '@/core/format/quantities';
import { useAppStatus } from '@/state/app-status';
import { Avatar } from '@/ui/components/avatar';
import { Banner } from '@/ui/components/banner';
import { Card } from '@/ui/components/card';
import { SummaryCard } from '@/ui/components/summary-card';
import { Text } from '@/ui/components/text';
import { Grid } from '@/ui/layout/grid';
import { Column, Row } from '@/ui/layout/stacks';

import { useBackupDateFormat } from './use-backup-date-format';

function CountCard({ noun, count }: { noun: string; count: number }): ReactElement {
  const { locale } = useAppStatus();
  const label = count === 1 ? noun : `${noun}s`;

  return (
    <Card accessible role="group" aria-label={`${label}, ${count}`}>
      <Column>
        <Text variant="headline">{count.toLocaleString(locale.languageTag)}</Text>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      </Column>
    </Card>
  );
}

function ReadOnlyNotice({ summary }: { summary: BackupSummary }): ReactElement | null {
  const { profileNames, taskCount, rewardCount } = getReadOnlyItems(summary, useAppStatus().plan);
  const items = [
    ...(profileNames.length > 0
      ? [`${formatCount(profileNames.length, 'profile')} (${profileNames.join(', ')})`]
      : []),
    ...(taskCount > 0 ? [formatCount(taskCount, 'task')] : []),
    ...(rewardCount > 0 ? [formatCount(rewardCount, 'reward')] : []),
  ];

  if (items.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={CrownIcon}
      title="This device is on the Free plan"
      message={`${formatList(items)} will be kept, but read-only until you have Premium. If you already subscribe, use Restore purchases afterwards.`}
    />
  );
}

export function BackupSummaryView({ summary }: { summary: BackupSummary }): ReactElement {
  const formatBackupDate = useBackupDateFormat();

  return (
    <>
      <SummaryCard>
        <Column gap="xxs">
          <Text variant="overline" color="onSummaryAccent">
            Saved {formatBackupDate(summary.createdAt)}
          </Text>
          <Text variant="headline" role="heading" color="onSummary">
            {summary.familyName}
          </Text>
        </Column>
        <Row wrap gap="sm">
          {summary.profiles.map((profile) => (
            <Row key={profile.id} gap="xs" style={{ maxWidth: '100%' }}>
              <Avatar profile={profile} size={36} />
              <Text variant="label" color="onSummary">
                {profile.name}
              </Text>
            </Row>
          ))}
        </Row>
      </SummaryCard>
      <ReadOnlyNotice summary={summary} />
      <Grid minCellWidth={130}>
        <CountCard noun="Task" count={summary.tasks.length} />
        <CountCard noun="Reward" count={summary.rewards.length} />
        <CountCard noun="Report" count={summary.reportCount} />
        <CountCard noun="Photo" count={summary.photoCount} />
      </Grid>
    </>
  );
}
