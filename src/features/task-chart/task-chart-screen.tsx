import { router } from 'expo-router';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import type { ReactElement } from 'react';

import {
  CHART_MAX_TASK_COUNT,
  createTaskChartPdf,
  selectChartTasks,
} from '@/core/exports/task-chart';
import { formatCount } from '@/core/format/quantities';
import { hasFeature } from '@/core/plans/plan';
import type { Task } from '@/core/tasks/task';
import { openPaywall } from '@/features/common/open-paywall';
import { ProfileChips } from '@/features/common/profile-chips';
import { PageFallback } from '@/features/common/query-view';
import { groupByTimeOfDay } from '@/features/common/time-of-day';
import { useAction } from '@/features/common/use-action';
import { useAppStatus } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useExportSharing } from '@/state/exports';
import { useSelectedProfile } from '@/state/profiles';
import { useTasks } from '@/state/tasks';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { EmptyState } from '@/ui/components/empty-state';
import { PageScreen } from '@/ui/layout/page-screen';
import { TINTS } from '@/ui/theme/palettes';

import { ChartPreview } from './chart-preview';
import { useSvgCapture } from './use-svg-capture';

const SCREEN_TITLE = 'Weekly chart';

function ChartPage({ tasks }: { tasks: Task[] }): ReactElement {
  const core = useCore();
  const createAndShare = useExportSharing();
  const { profile, selectProfile } = useSelectedProfile();
  const { registerSvg, captureImages } = useSvgCapture();
  const { chartTasks, omittedCount } = selectChartTasks(tasks, profile.id);
  const hasTasks = chartTasks.length > 0;
  const chart = {
    title: `${profile.name}’s week`,
    profileId: profile.id,
    tint: TINTS.light[profile.colour],
    groups: groupByTimeOfDay(chartTasks, (task) => task.timeOfDay),
  };
  const printAction = useAction(() =>
    createAndShare(async () =>
      createTaskChartPdf(core, { ...chart, imagesById: await captureImages() }),
    ),
  );

  return (
    <PageScreen
      title={SCREEN_TITLE}
      footer={
        hasTasks && (
          <Button
            label="Print or share"
            icon={PrinterIcon}
            isBusy={printAction.isPending}
            onPress={printAction.run}
          />
        )
      }
    >
      <ProfileChips
        label="Whose chart?"
        role="radio"
        selectedIds={[profile.id]}
        onPress={selectProfile}
      />
      {omittedCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(omittedCount, 'task doesn’t', 'tasks don’t')} fit`}
          message={`One page holds ${CHART_MAX_TASK_COUNT} tasks, so the newest are left off.`}
        />
      )}
      {hasTasks ? (
        <ChartPreview
          title={chart.title}
          groups={chart.groups}
          profile={profile}
          registerSvg={registerSvg}
        />
      ) : (
        <EmptyState
          illustration="noTasks"
          title="No tasks to print"
          message={`Give ${profile.name} a task and it will appear on the chart.`}
          action={{ label: 'Browse task packs', onPress: () => router.navigate('/parent/packs') }}
        />
      )}
    </PageScreen>
  );
}

export function TaskChartScreen(): ReactElement {
  const { plan } = useAppStatus();
  const tasksQuery = useTasks();

  if (!hasFeature(plan, 'exports')) {
    return (
      <PageScreen title={SCREEN_TITLE}>
        <EmptyState
          illustration="premium"
          title="A chart for the fridge"
          message="Premium prints each child’s week on one page, with pictures and circles to colour."
          action={{ label: 'See Premium', onPress: () => openPaywall('exports') }}
        />
      </PageScreen>
    );
  }
  return tasksQuery.isSuccess ? (
    <ChartPage tasks={tasksQuery.data} />
  ) : (
    <PageFallback title={SCREEN_TITLE} query={tasksQuery} />
  );
}
