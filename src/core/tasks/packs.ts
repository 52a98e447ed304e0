import { z } from 'zod/v3';

import type { CommandContext } from '@/core/context';
import { insertRows } from '@/core/database/rows';
import { tasks } from '@/core/database/schema';
import { COLOUR_NAMES } from '@/core/pictures';
import { requireProfiles } from '@/core/profiles/profile-queries';
import { requireFound } from '@/core/refusal';

import packsById from './packs.json';
import type { Task } from './task';
import { listTasks } from './task-queries';
import { taskSchema } from './task-schema';

const packTaskSchema = taskSchema
  .omit({ id: true, assignedProfileIds: true, isShared: true, active: true })
  .extend({ key: z.string() });

const packSchema = z.object({
  title: z.string(),
  description: z.string(),
  ageHint: z.string(),
  colour: z.enum(COLOUR_NAMES),
  tasks: z.array(packTaskSchema),
});

export type PackId = keyof typeof packsById;
export type PackTask = z.infer<typeof packTaskSchema>;
export type Pack = z.infer<typeof packSchema> & { id: PackId };

export interface PackImport {
  packId: PackId;
  taskKeys: string[];
  assignedProfileIds: string[];
}

export const PACKS: Pack[] = Object.entries(packsById).map(([id, pack]) => ({
  ...packSchema.parse(pack),
  id: id as PackId,
}));

export function isImported(packTask: PackTask, familyTasks: Task[]): boolean {
  return familyTasks.some((task) => !task.isCustom && task.packTaskKey === packTask.key);
}

/** Copies the pack's tasks with `taskKeys` that the family does not have, and returns their count. */
export async function importPack(
  context: CommandContext,
  { packId, taskKeys, assignedProfileIds }: PackImport,
): Promise<number> {
  const pack = requireFound(PACKS.find(({ id }) => id === packId));
  await requireProfiles(context, assignedProfileIds);
  const familyTasks = await listTasks(context);
  const rows = pack.tasks
    .filter((packTask) => taskKeys.includes(packTask.key) && !isImported(packTask, familyTasks))
    .map(({ key, ...fields }) => ({
      ...fields,
      id: context.services.crypto.createUuid(),
      assignedProfileIds,
      isShared: false,
      isCustom: false,
      packId,
      packTaskKey: key,
      active: true,
      createdAt: context.now,
    }));
  await insertRows(context.db, tasks, rows);
  return rows.length;
}
