import { router } from 'expo-router';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import type { ReactElement } from 'react';

import { joinCaption } from '@/core/format/phrases';
import { formatCount } from '@/core/format/quantities';
import type { Task } from '@/core/tasks/task';
import { PlanTabScreen } from '@/features/common/plan-tab-screen';
import { describeAssignees } from '@/features/common/profile-chips';
import { QueryView } from '@/features/common/query-view';
import { ReadOnlyTag } from '@/features/common/read-only-tag';
import { groupByTimeOfDay } from '@/features/common/time-of-day';
import { useDateFormatter } from '@/state/app-status';
import { useUsableProfiles } from '@/state/profiles';
import { useTasks } from '@/state/tasks';
import { ListCard } from '@/ui/components/card';
import { EmptyState } from '@/ui/components/empty-state';
import { ButtonRow } from '@/ui/components/list-row';
import { Minutes } from '@/ui/components/minutes';
import { PictureTile } from '@/ui/components/picture-tile';
import { PromoRow } from '@/ui/components/promo-row';
import { Tag } from '@/ui/components/tag';
import { Mascot } from '@/ui/illustrations/mascot';
import { Section } from '@/ui/layout/section';

import { describeSchedule } from './task-captions';

function openPacks(): void {
  router.navigate('/parent/packs');
}

function TaskValue({ task }: { task: Task }): ReactElement {
  if (task.isReadOnly) {
    return <ReadOnlyTag />;
  }
  return task.active ? (
    <Minutes value={task.valueMin} />
  ) : (
    <Tag label="Paused" icon={PauseIcon} tint="neutral" />
  );
}

function TaskRow({ task }: { task: Task }): ReactElement {
  const dateFormatter = useDateFormatter();
  const profiles = useUsableProfiles();

  return (
    <ButtonRow
      leading={<PictureTile name={task.icon} />}
      title={task.title}
      caption={joinCaption(
        describeSchedule(task, dateFormatter),
        task.isShared && profiles.length > 1 && 'shared',
        describeAssignees(task.assignedProfileIds, profiles),
      )}
      trailing={<TaskValue task={task} />}
      onPress={() => router.navigate(`/parent/task?taskId=${task.id}`)}
    />
  );
}

function TaskList({ tasks }: { tasks: Task[] }): ReactElement {
  if (tasks.length === 0) {
    return (
      <EmptyState
        illustration="noTasks"
        title="No tasks yet"
        message="Start with a ready-made pack, or tap Add to write your own."
        action={{ label: 'Browse task packs', onPress: openPacks }}
      />
    );
  }

  return (
    <>
      <PromoRow
        leading={<Mascot stage={3} size={58} />}
        title="Ready-made task packs"
        caption="Mornings, homework and more"
        onPress={openPacks}
      />
      {groupByTimeOfDay(tasks, (task) => task.timeOfDay).map(({ label, items }) => (
        <Section key={label} title={label}>
          <ListCard>
            {items.map((task) => (
              <TaskRow key={task.id} task={task} />
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}

export function TaskListScreen(): ReactElement {
  const tasksQuery = useTasks();
  const taskCount = tasksQuery.data?.length;

  return (
    <PlanTabScreen
      section="tasks"
      overline={taskCount ? formatCount(taskCount, 'task') : 'Ways to earn'}
      addLabel="Add task"
      onAdd={() => router.navigate('/parent/task')}
    >
      <QueryView query={tasksQuery}>{(tasks) => <TaskList tasks={tasks} />}</QueryView>
    </PlanTabScreen>
  );
}
