import { isNull } from 'drizzle-orm';

import type { Context } from '@/core/context';
import { INSERTION_ORDER } from '@/core/database/rows';
import { tasks } from '@/core/database/schema';
import { markReadOnly } from '@/core/plans/plan';

import type { Task } from './task';

/** Lists the tasks that are not deleted, oldest first. */
export async function listTasks({ db, plan }: Context): Promise<Task[]> {
  const rows = await db
    .select()
    .from(tasks)
    .where(isNull(tasks.deletedAt))
    .orderBy(INSERTION_ORDER);
  return markReadOnly(plan, 'customTasks', rows, (task) => task.isCustom);
}
