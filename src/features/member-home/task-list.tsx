import { memo, type ReactElement } from 'react';

import { isIncomplete, type MemberTasks, type TaskProgress } from '@/core/reports/member-tasks';
import type { Report } from '@/core/reports/report';
import { groupByTimeOfDay } from '@/features/common/time-of-day';
import { Card, ListCard } from '@/ui/components/card';
import { EmptyState } from '@/ui/components/empty-state';
import { Text } from '@/ui/components/text';
import { Illustration } from '@/ui/illustrations/illustration';
import { AfterFirstFrame } from '@/ui/layout/after-first-frame';
import { Section } from '@/ui/layout/section';
import { Column, Row } from '@/ui/layout/stacks';
import { useTheme } from '@/ui/theme/theme';
import { spacing } from '@/ui/theme/tokens';

import { AvailableTaskRow, ClaimedTaskRow, OpenReportRow, ReviewedReportRow } from './task-rows';

function renderReport(report: Report): ReactElement {
  const ReportRow =
    report.status === 'pending' || report.status === 'retry' ? OpenReportRow : ReviewedReportRow;
  return <ReportRow key={report.id} report={report} />;
}

/** Gives a row for each of the task's reports, then one for the task while it can be sent. */
function renderTask(progress: TaskProgress): (ReactElement | false)[] {
  return [
    ...progress.ownReports.map(renderReport),
    progress.status === 'available' && (
      <AvailableTaskRow key={progress.task.id} progress={progress} />
    ),
    progress.status === 'claimed' && <ClaimedTaskRow key={progress.task.id} progress={progress} />,
  ];
}

function AllDoneCard(): ReactElement {
  return (
    <Card tint="primary" style={{ paddingVertical: spacing.xxs }}>
      <Row gap="sm">
        <Illustration name="allDone" size={104} />
        <Column fill>
          <Text variant="heading">All done for today!</Text>
          <Text color="textSecondary">Nothing left on your list.</Text>
        </Column>
      </Row>
    </Card>
  );
}

function TodayTasks({ tasks }: { tasks: TaskProgress[] }): ReactElement {
  const { colors } = useTheme();
  if (tasks.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="nothingToday"
        title="No tasks today"
        message="Enjoy your day! New tasks show up here."
      />
    );
  }

  const doneCount = tasks.length - tasks.filter(isIncomplete).length;
  const groups = groupByTimeOfDay(tasks, ({ task }) => task.timeOfDay);
  const [firstGroup, ...laterGroups] = groups.map(({ label, icon: GroupIcon, items }) => (
    <Column key={label} gap="xs">
      {groups.length > 1 && (
        <Row gap="xs">
          <GroupIcon size={18} weight="duotone" color={colors.textSecondary} />
          <Text variant="overline" color="textSecondary" role="heading">
            {label}
          </Text>
        </Row>
      )}
      <ListCard>{items.flatMap(renderTask)}</ListCard>
    </Column>
  ));

  return (
    <Section
      title="My tasks"
      trailing={
        <Text
          variant="caption"
          color="textSecondary"
        >{`${doneCount} of ${tasks.length} done`}</Text>
      }
    >
      {doneCount === tasks.length && <AllDoneCard />}
      {firstGroup}
      <AfterFirstFrame>{laterGroups}</AfterFirstFrame>
    </Section>
  );
}

/** Memoized, because its screen also renders for each change of the balance or the timer. */
export const TaskList = memo(function TaskList({
  todayTasks,
  otherReports,
}: MemberTasks): ReactElement {
  return (
    <>
      <TodayTasks tasks={todayTasks} />
      {otherReports.length > 0 && (
        <Section title="From earlier">
          <ListCard>{otherReports.map(renderReport)}</ListCard>
        </Section>
      )}
    </>
  );
});
