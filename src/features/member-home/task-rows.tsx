import { router } from 'expo-router';
import { ArrowCounterClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowCounterClockwise';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { HourglassMediumIcon } from 'phosphor-react-native/src/icons/HourglassMedium';
import { PaperPlaneTiltIcon } from 'phosphor-react-native/src/icons/PaperPlaneTilt';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { type ReactElement, useState } from 'react';

import { formatList, joinCaption } from '@/core/format/phrases';
import { formatTaskValue } from '@/core/format/quantities';
import type { TaskProgress } from '@/core/reports/member-tasks';
import { getFullValueMin, type Report } from '@/core/reports/report';
import type { Day } from '@/core/time/day';
import { getReportHref } from '@/features/common/report-href';
import { WithdrawSheet } from '@/features/common/withdraw-sheet';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { useUsableProfiles } from '@/state/profiles';
import { ActionLabel } from '@/ui/components/action-label';
import { ButtonRow, ListRow } from '@/ui/components/list-row';
import { PictureTile } from '@/ui/components/picture-tile';
import { Tag } from '@/ui/components/tag';

/** Returns `null` for today. */
function useEarlierDayName(day: Day): string | null {
  const { today } = useAppStatus();
  const { formatRelativeDay } = useDateFormatter();
  return day === today ? null : formatRelativeDay(day, 'medium');
}

/** A report that waits for a parent, or that a parent asked for again. */
export function OpenReportRow({ report }: { report: Report }): ReactElement {
  const dayName = useEarlierDayName(report.day);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const rowProps = { leading: <PictureTile name={report.icon} size={48} />, title: report.title };

  if (report.status === 'retry') {
    return (
      <ButtonRow
        {...rowProps}
        caption={joinCaption(dayName, `“${report.parentComment}”`)}
        trailing={<ActionLabel label="Try again" icon={ArrowCounterClockwiseIcon} />}
        onPress={() =>
          router.navigate(
            getReportHref({
              profileId: report.profileId,
              taskId: report.taskId,
              reportId: report.id,
            }),
          )
        }
      />
    );
  }
  return (
    <>
      <ButtonRow
        {...rowProps}
        caption={joinCaption(dayName, `+${getFullValueMin(report)} min`)}
        trailing={<Tag label="Waiting" icon={HourglassMediumIcon} tint="yellow" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <WithdrawSheet report={report} onWithdrawn={closeSheet} onClose={closeSheet} />
      )}
    </>
  );
}

export function ReviewedReportRow({ report }: { report: Report }): ReactElement {
  const dayName = useEarlierDayName(report.day);
  const outcome =
    report.status === 'approved'
      ? 'Approved'
      : `${report.awardedMin} of ${getFullValueMin(report)} min`;

  return (
    <ListRow
      leading={<PictureTile name={report.icon} size={48} />}
      title={report.title}
      caption={joinCaption(dayName, outcome, report.parentComment && `“${report.parentComment}”`)}
      trailing={
        report.awardedMin ? (
          <Tag label={`+${report.awardedMin} min`} icon={CheckIcon} />
        ) : (
          <Tag label="Next time" tint="neutral" />
        )
      }
    />
  );
}

export function AvailableTaskRow({ progress }: { progress: TaskProgress }): ReactElement {
  const { profileId, task, countedReports } = progress;

  return (
    <ButtonRow
      leading={<PictureTile name={task.icon} size={48} />}
      title={task.title}
      caption={joinCaption(
        `+${formatTaskValue(task)}`,
        countedReports.length > 0 && `${task.dailyLimit - countedReports.length} more today`,
      )}
      trailing={<ActionLabel label="I did it" icon={PaperPlaneTiltIcon} />}
      onPress={() => router.navigate(getReportHref({ profileId, taskId: task.id }))}
    />
  );
}

export function ClaimedTaskRow({ progress }: { progress: TaskProgress }): ReactElement {
  const { task, countedReports } = progress;
  const names = useUsableProfiles()
    .filter(({ id }) => countedReports.some((report) => report.profileId === id))
    .map(({ name }) => name);

  return (
    <ListRow
      leading={<PictureTile name={task.icon} size={48} />}
      title={task.title}
      caption={`${formatList(names) || 'Someone else'} did this today`}
      trailing={<Tag label="Done" icon={UsersIcon} tint="neutral" />}
    />
  );
}
