import { screen } from '@testing-library/react-native';

import { listTasks } from '@/core/tasks/task-queries';
import { readDatabaseSnapshot } from '@test/database-snapshot';
import { enterText, press } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

it('2. on Free, adding a 6th custom task opens the Paywall and does not save the task', async () => {
  const family = await createTestFamily();
  for (let taskNumber = 1; taskNumber <= 5; taskNumber += 1) {
    await family.addTask({ title: `Task ${taskNumber}` });
  }
  const app = await renderParentMode(family, '/parent/plan/tasks');

  await press('Add task');
  await enterText('Task name', 'Task 6');
  await press('Save task');

  expect(app.getPathname()).toBe('/parent/paywall');
  expect(screen.getByText('Free includes 5 tasks of your own')).toBeOnTheScreen();
  expect(await family.runQuery(listTasks)).toHaveLength(5);
});

it.each([
  { plan: 'free', href: '/parent/paywall', buttonName: 'Restore' },
  { plan: 'premium', href: '/parent/more', buttonName: /^Restore purchases/ },
] as const)(
  '12. in airplane mode, Restore on $href shows an error toast and keeps the $plan entitlement',
  async ({ plan, href, buttonName }) => {
    const family = await createTestFamily({ plan });
    await renderParentMode(family, href);
    const { entitlements: expectedEntitlements } = await readDatabaseSnapshot(family);
    family.services.network.isOnline = false;
    // A write would now show as a later `lastVerifiedAt`.
    family.services.clock.advance({ minutes: 1 });

    await press(buttonName);

    expect(screen.getByRole('alert', { name: 'Store unavailable, try again' })).toBeOnTheScreen();
    expect((await readDatabaseSnapshot(family)).entitlements).toEqual(expectedEntitlements);
  },
);
