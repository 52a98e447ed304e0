import { eq } from 'drizzle-orm';

import type { CommandContext } from '@/core/context';
import { tasks } from '@/core/database/schema';
import { exceedsCustomLimit, isCustomAfterSave } from '@/core/plans/custom-items';
import { requireProfiles } from '@/core/profiles/profile-queries';
import { RefusalError } from '@/core/refusal';
import { parseInput } from '@/core/validation';

import { listTasks } from './task-queries';
import { type TaskInput, taskSchema } from './task-schema';

/** Updates the task with `input.id`, or creates it. */
export async function saveTask(context: CommandContext, input: TaskInput): Promise<void> {
  const { db, plan, now } = context;
  const { id, ...fields } = parseInput(taskSchema, input);
  await requireProfiles(context, fields.assignedProfileIds);
  const allTasks = await listTasks(context);
  const storedTask = allTasks.find((task) => task.id === id);

  const isRenamed = storedTask?.title !== fields.title;
  const isCustom = isCustomAfterSave(storedTask, isRenamed);
  if (exceedsCustomLimit(plan, 'customTasks', allTasks, { id, isRenamed })) {
    throw new RefusalError({ code: 'premiumRequired', feature: 'customTasks' });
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
