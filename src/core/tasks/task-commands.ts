import { eq } from 'drizzle-orm';

import type { CommandContext } from '@/core/context';
import { tasks } from '@/core/database/schema';
import { exceedsCustomLimit } from '@/core/plans/custom-items';
import { requirePremium } from '@/core/plans/plan';
import { requireProfiles } from '@/core/profiles/profile-queries';
import { parseInput } from '@/core/validation';

import { isCustomAfterSave } from './task';
import { listTasks } from './task-queries';
import { type TaskInput, taskSchema } from './task-schema';

/** Updates the task with `input.id`, or creates it. */
export async function saveTask(context: CommandContext, input: TaskInput): Promise<void> {
  const { db, plan, now } = context;
  const { id, ...fields } = parseInput(taskSchema, input);
  await requireProfiles(context, fields.assignedProfileIds);
  const allTasks = await listTasks(context);
  const storedTask = allTasks.find((task) => task.id === id);

  const isCustom = isCustomAfterSave(storedTask, fields.title);
  if (isCustom && exceedsCustomLimit(plan, 'customTasks', allTasks, id)) {
    requirePremium(plan, 'customTasks');
  }
  await db
    .insert(tasks)
    .values({ ...fields, id, isCustom, createdAt: now })
    .onConflictDoUpdate({ target: tasks.id, set: { ...fields, isCustom } });
}

/** The row stays, because reports refer to it. */
export async function deleteTask({ db, now }: CommandContext, taskId: string): Promise<void> {
  await db.update(tasks).set({ deletedAt: now }).where(eq(tasks.id, taskId));
}
