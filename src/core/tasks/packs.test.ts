import { requireFound } from '@/core/refusal';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { importPack, type PackId, PACKS } from './packs';
import { deleteTask } from './task-commands';
import { listTasks } from './task-queries';
import { taskSchema } from './task-schema';

describe('the bundled packs', () => {
  it('are at least 8', () => {
    expect(PACKS.length).toBeGreaterThanOrEqual(8);
  });

  it('give two tasks the same key exactly when they have the same title', () => {
    const packTasks = PACKS.flatMap(({ tasks }) => tasks);
    const pairCount = new Set(packTasks.map(({ key, title }) => `${key}: ${title}`)).size;

    expect(new Set(packTasks.map(({ key }) => key)).size).toBe(pairCount);
    expect(new Set(packTasks.map(({ title }) => title)).size).toBe(pairCount);
  });

  it.each(PACKS)('import $id on Free as 5 to 8 valid, non-custom tasks', async (pack) => {
    const family = await createTestFamily();
    const taskKeys = pack.tasks.map(({ key }) => key);

    await family.runCommand(importPack, { packId: pack.id, taskKeys, assignedProfileIds: [] });

    const tasks = await family.runQuery(listTasks);
    expect([5, 6, 7, 8]).toContain(tasks.length);
    expect(tasks.filter((task) => task.isCustom || !taskSchema.safeParse(task).success)).toEqual(
      [],
    );
  });
});

describe('importPack', () => {
  let family: TestFamily;

  function importTasks(packId: PackId, taskKeys: string[]) {
    return family.runCommand(importPack, { packId, taskKeys, assignedProfileIds: [] });
  }

  beforeEach(async () => {
    family = await createTestFamily();
    await importTasks('morningRoutine', ['makeBed']);
  });

  it('adds only the chosen tasks that the family does not have', async () => {
    const addedCount = await importTasks('morningRoutine', ['makeBed', 'getDressed']);

    const titles = (await family.runQuery(listTasks)).map(({ title }) => title);
    expect(titles).toEqual(['Make my bed', 'Get dressed']);
    expect(addedCount).toBe(1);
  });

  it('does not add a task that the family has from another pack', async () => {
    expect(await importTasks('tidyHome', ['makeBed'])).toBe(0);
  });

  it('adds a task again after it was deleted', async () => {
    const [task] = await family.runQuery(listTasks);
    await family.runCommand(deleteTask, requireFound(task).id);

    expect(await importTasks('tidyHome', ['makeBed'])).toBe(1);
  });
});

it('imports a pack task again after its copy was renamed', async () => {
  const family = await createTestFamily();
  const pack = requireFound(PACKS[0]);
  const packImport = {
    packId: pack.id,
    taskKeys: pack.tasks.map(({ key }) => key),
    assignedProfileIds: [],
  };
  await family.runCommand(importPack, packImport);
  const [task] = await family.runQuery(listTasks);
  await family.addTask({ ...task, title: 'Walk the dog' });

  expect(await family.runCommand(importPack, packImport)).toBe(1);
});
