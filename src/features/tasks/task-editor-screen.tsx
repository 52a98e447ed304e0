import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { exceedsCustomLimit } from '@/core/plans/custom-items';
import type { Task } from '@/core/tasks/task';
import { deleteTask, saveTask } from '@/core/tasks/task-commands';
import {
  DAILY_LIMIT_RANGE,
  DEFAULT_TASK_OPTIONS,
  TASK_TITLE_MAX_LENGTH,
  TASK_VALUE_MIN_RANGE,
  type TaskInput,
  taskSchema,
} from '@/core/tasks/task-schema';
import { CustomLimitBanner } from '@/features/common/custom-limit-banner';
import { EditorScreen } from '@/features/common/editor-screen';
import { createResolver } from '@/features/common/form-resolver';
import { IconField } from '@/features/common/icon-field';
import { PageFallback } from '@/features/common/query-view';
import { useAppStatus } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useUuid } from '@/state/services';
import { useTasks } from '@/state/tasks';
import { ListCard } from '@/ui/components/card';
import { FormStepperRow, FormSwitchRow, FormTextField } from '@/ui/forms/form-fields';

import { TaskOptions } from './task-options';

const NEW_TASK: Omit<TaskInput, 'id'> = {
  title: '',
  icon: 'star',
  valueMin: 10,
  ...DEFAULT_TASK_OPTIONS,
};

function TaskEditor({
  title,
  tasks,
  taskId,
}: {
  title: string;
  tasks: Task[];
  taskId: string;
}): ReactElement {
  const { runCommand } = useCore();
  const { plan } = useAppStatus();
  const [task] = useState(tasks.find(({ id }) => id === taskId));
  const form = useForm<TaskInput>({
    defaultValues: task ?? { ...NEW_TASK, id: taskId },
    resolver: createResolver(taskSchema),
  });
  const { control } = form;
  const { field: icon } = useController({ control, name: 'icon' });
  const [taskTitle, countable] = useWatch({ control, name: ['title', 'countable'] });
  const needsPremium = exceedsCustomLimit(plan, 'customTasks', tasks, {
    id: taskId,
    isRenamed: task?.title !== taskTitle.trim(),
  });

  return (
    <EditorScreen
      title={title}
      form={form}
      saveLabel="Save task"
      onSave={(values) => runCommand(saveTask, values).then(() => 'Task saved')}
      deletion={
        task && {
          label: 'Delete task',
          consequence: `“${task.title}” leaves every list. Minutes already earned and reports that are waiting stay as they are.`,
          onDelete: () => runCommand(deleteTask, taskId).then(() => 'Task deleted'),
        }
      }
    >
      {needsPremium && <CustomLimitBanner feature="customTasks" item={task} />}
      <IconField value={icon.value} onChange={icon.onChange} />
      <FormTextField
        control={control}
        name="title"
        label="Task name"
        placeholder="e.g. Water the plants"
        characterLimit={TASK_TITLE_MAX_LENGTH}
      />
      <ListCard>
        <FormStepperRow
          control={control}
          name="valueMin"
          label="Minutes"
          caption={countable ? 'Earned for each one' : 'Earned each time'}
          range={TASK_VALUE_MIN_RANGE}
          step={5}
        />
        <FormStepperRow
          control={control}
          name="dailyLimit"
          label="Daily limit"
          caption="Times a day"
          range={DAILY_LIMIT_RANGE}
        />
        <FormSwitchRow
          control={control}
          name="countable"
          title="Ask “How many?”"
          caption="For pages, chapters or laps"
        />
        <FormSwitchRow
          control={control}
          name="active"
          title="Active"
          caption="Turn off to pause this task"
        />
      </ListCard>
      <TaskOptions control={control} />
    </EditorScreen>
  );
}

export function TaskEditorScreen(): ReactElement {
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  const newTaskId = useUuid();
  const tasksQuery = useTasks();
  const title = taskId ? 'Edit task' : 'New task';

  return tasksQuery.data ? (
    <TaskEditor title={title} tasks={tasksQuery.data} taskId={taskId ?? newTaskId} />
  ) : (
    <PageFallback title={title} query={tasksQuery} />
  );
}
