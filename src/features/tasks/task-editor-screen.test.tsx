import { screen } from '@testing-library/react-native';

import { listTasks } from '@/core/tasks/task-queries';
import { enterText, press } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

async function openNewTask() {
  const family = await createTestFamily();
  await renderParentMode(family, '/parent/plan/tasks');
  await press('Add task');
  return family;
}

describe('Task Editor', () => {
  it('shows a saved task in the list', async () => {
    await openNewTask();

    await enterText('Task name', 'Feed the fish');
    await press('Save task');

    expect(screen.getByRole('button', { name: /Feed the fish/ })).toBeOnTheScreen();
  });

  it('names the allowed range for a value that is too high', async () => {
    await openNewTask();

    await enterText('Minutes', '241');
    await press('Save task');

    expect(screen.getByText('Enter a whole number from 1 to 240.')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await openNewTask();
    await enterText('Task name', 'Feed the fish');

    await press('Back');
    await press('Keep editing');

    expect(screen.getByDisplayValue('Feed the fish')).toBeOnTheScreen();
  });

  it('deletes a task after a confirmation', async () => {
    const family = await createTestFamily();
    await renderParentMode(family, `/parent/task?taskId=${await family.addTask()}`);

    await press('Delete task');
    await press('Delete');

    expect(await family.runQuery(listTasks)).toEqual([]);
  });
});

describe('six custom tasks after a downgrade', () => {
  async function openTaskList() {
    const family = await createTestFamily({ plan: 'premium' });
    for (const title of ['Dress', 'Read', 'Sweep', 'Water', 'Pack', 'Dust']) {
      await family.addTask({ title });
    }
    await family.setPlan('free');
    await renderParentMode(family, '/parent/plan/tasks');
  }

  it('marks the newest task as read-only', async () => {
    await openTaskList();

    expect(screen.getByRole('button', { name: /Read-only/ })).toHaveTextContent(/Dust/);
  });

  it('states the limit in the form of a new task', async () => {
    await openTaskList();

    await press('Add task');

    expect(screen.getByText('Free includes 5 tasks of your own')).toBeOnTheScreen();
  });
});
