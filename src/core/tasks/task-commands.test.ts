import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { importPack } from './packs';
import { deleteTask } from './task-commands';
import { listTasks } from './task-queries';
import type { TaskInput } from './task-schema';

const LIMIT_REFUSAL = { code: 'premiumRequired', feature: 'customTasks' };

let family: TestFamily;

// Each test starts on Free with one pack task and four custom tasks.
beforeEach(async () => {
  family = await createTestFamily();
  await family.runCommand(importPack, {
    packId: 'morningRoutine',
    taskKeys: ['makeBed'],
    assignedProfileIds: [],
  });
  await addCustomTasks('task-1', 'task-2', 'task-3', 'task-4');
});

async function addCustomTasks(...ids: string[]) {
  for (const id of ids) {
    await family.addTask({ id });
  }
}

/** Returns the pack task as it is stored after the edit. */
async function editPackTask(changes: Partial<TaskInput>) {
  const [packTask] = await family.runQuery(listTasks);
  await family.addTask({ ...packTask, ...changes });
  return (await family.runQuery(listTasks))[0];
}

it.each<Partial<TaskInput>>([
  { title: ' ' },
  { valueMin: 0 },
  { valueMin: 241 },
  { dailyLimit: 0 },
  { dailyLimit: 11 },
  { weekdays: [] },
])('refuses a task with %j', async (overrides) => {
  expect(await catchRefusal(family.addTask(overrides))).toMatchObject({ code: 'invalidInput' });
});

it('makes a renamed pack task custom', async () => {
  expect(await editPackTask({ title: 'Make both beds' })).toMatchObject({ isCustom: true });
});

it('refuses an assignment to an unknown profile', async () => {
  const refusal = await catchRefusal(family.addTask({ assignedProfileIds: ['unknown-id'] }));

  expect(refusal).toEqual({ code: 'notFound' });
});

describe('with five custom tasks on Free', () => {
  beforeEach(() => addCustomTasks('task-5'));

  it('refuses a sixth, also when one is inactive', async () => {
    await family.addTask({ id: 'task-5', active: false });

    expect(await catchRefusal(family.addTask())).toEqual(LIMIT_REFUSAL);
  });

  it('allows another after a deletion', async () => {
    await family.runCommand(deleteTask, 'task-1');

    expect(await catchRefusal(family.addTask())).toBeNull();
  });

  it('allows renaming a custom task', async () => {
    expect(await catchRefusal(family.addTask({ id: 'task-5', title: 'Renamed' }))).toBeNull();
  });

  it("allows editing a pack task's value, limit, schedule and active flag", async () => {
    const changes: Partial<TaskInput> = {
      valueMin: 240,
      dailyLimit: 10,
      weekdays: [6],
      active: false,
    };

    expect(await editPackTask(changes)).toMatchObject({ ...changes, isCustom: false });
  });

  it('refuses to rename a pack task', async () => {
    expect(await catchRefusal(editPackTask({ title: 'Make both beds' }))).toEqual(LIMIT_REFUSAL);
  });
});

describe('with seven custom tasks after a downgrade', () => {
  beforeEach(async () => {
    await family.setPlan('premium');
    await addCustomTasks('task-5', 'task-6', 'task-7');
    await family.setPlan('free');
  });

  async function listReadOnlyIds() {
    const tasks = await family.runQuery(listTasks);
    return tasks.filter((task) => task.isReadOnly).map(({ id }) => id);
  }

  it('keeps the five oldest usable', async () => {
    expect(await listReadOnlyIds()).toEqual(['task-6', 'task-7']);
  });

  it('refuses to edit or report a read-only task', async () => {
    expect(await catchRefusal(family.addTask({ id: 'task-6' }))).toEqual(LIMIT_REFUSAL);
    expect(await catchRefusal(family.addReport('task-6'))).toEqual({ code: 'taskUnavailable' });
  });

  it('makes the next task usable after a deletion', async () => {
    await family.runCommand(deleteTask, 'task-1');

    expect(await listReadOnlyIds()).toEqual(['task-7']);
  });

  it('makes every task usable when Premium returns', async () => {
    await family.setPlan('premium');

    expect(await listReadOnlyIds()).toEqual([]);
  });
});
