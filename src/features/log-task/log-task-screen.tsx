import { router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { type ReactElement, useState } from 'react';

import { formatTaskValue } from '@/core/format/quantities';
import { listLoggableDays } from '@/core/reports/log-task';
import type { TaskProgress, TaskStatus } from '@/core/reports/member-tasks';
import type { Task } from '@/core/tasks/task';
import type { Day } from '@/core/time/day';
import { ProfileChips } from '@/features/common/profile-chips';
import { QueryView } from '@/features/common/query-view';
import { useAppStatus, useDateFormatter } from '@/state/app-status';
import { useSelectedProfile } from '@/state/profiles';
import { useTaskProgress } from '@/state/tasks';
import { ActionLabel } from '@/ui/components/action-label';
import { ListCard } from '@/ui/components/card';
import { EmptyState } from '@/ui/components/empty-state';
import { ButtonRow, ListRow } from '@/ui/components/list-row';
import { PictureTile } from '@/ui/components/picture-tile';
import { Tag } from '@/ui/components/tag';
import { Chip } from '@/ui/forms/chip';
import { ChipScroller } from '@/ui/forms/chip-scroller';
import { Field } from '@/ui/forms/field';
import { PageScreen } from '@/ui/layout/page-screen';

import { LogTaskSheet } from './log-task-sheet';

const STATUS_TAGS: Record<Exclude<TaskStatus, 'available'>, ReactElement> = {
  pending: <Tag label="Waiting" tint="yellow" />,
  retry: <Tag label="Sent back" tint="yellow" />,
  reviewed: <Tag label="Done" icon={CheckIcon} />,
  claimed: <Tag label="Taken" tint="neutral" />,
};

function DayChips({ value, onChange }: { value: Day; onChange: (day: Day) => void }): ReactElement {
  const { today } = useAppStatus();
  const { formatRelativeDay } = useDateFormatter();

  return (
    <Field label="Which day?">
      <ChipScroller>
        {listLoggableDays(today).map((day) => (
          <Chip
            key={day}
            role="radio"
            label={formatRelativeDay(day, 'medium')}
            isSelected={day === value}
            onPress={() => onChange(day)}
          />
        ))}
      </ChipScroller>
    </Field>
  );
}

function TaskChoices({
  tasks,
  onSelect,
}: {
  tasks: TaskProgress[];
  onSelect: (task: Task) => void;
}): ReactElement {
  if (tasks.length === 0) {
    return (
      <EmptyState
        illustration="noTasks"
        title="No tasks to log"
        message="Add some tasks first."
        action={{ label: 'Browse task packs', onPress: () => router.navigate('/parent/packs') }}
      />
    );
  }

  return (
    <Field label="Which task?">
      <ListCard>
        {tasks.map(({ task, status }) => {
          const rowProps = {
            leading: <PictureTile name={task.icon} />,
            title: task.title,
            caption: formatTaskValue(task),
          };
          return status === 'available' ? (
            <ButtonRow
              key={task.id}
              {...rowProps}
              trailing={<ActionLabel label="Log" />}
              onPress={() => onSelect(task)}
            />
          ) : (
            <ListRow key={task.id} {...rowProps} trailing={STATUS_TAGS[status]} />
          );
        })}
      </ListCard>
    </Field>
  );
}

/** Lets a parent record a task that a member did but did not report. */
export function LogTaskScreen(): ReactElement {
  const { today } = useAppStatus();
  const { profile, selectProfile } = useSelectedProfile();
  const [day, setDay] = useState(today);
  const [openTask, setOpenTask] = useState<Task | null>(null);
  const tasksQuery = useTaskProgress(profile.id, day);

  return (
    <PageScreen title="Log a task">
      <ProfileChips
        label="Who did it?"
        role="radio"
        selectedIds={[profile.id]}
        onPress={selectProfile}
      />
      <DayChips value={day} onChange={setDay} />
      <QueryView query={tasksQuery}>
        {(tasks) => <TaskChoices tasks={tasks} onSelect={setOpenTask} />}
      </QueryView>
      {openTask && (
        <LogTaskSheet
          profile={profile}
          task={openTask}
          day={day}
          onClose={() => setOpenTask(null)}
        />
      )}
    </PageScreen>
  );
}
