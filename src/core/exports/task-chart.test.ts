import { requireFound } from '@/core/refusal';
import { listTasks } from '@/core/tasks/task-queries';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { CHART_MAX_TASK_COUNT, createTaskChartPdf, selectChartTasks } from './task-chart';

async function printChart(family: TestFamily, title = 'Maya’s week') {
  await createTaskChartPdf(family.core, {
    title,
    profileId: family.profileId,
    tint: { background: 'white', foreground: 'black' },
    groups: [{ label: 'Any time', items: await family.runQuery(listTasks) }],
    imagesById: new Map(),
  });
  return requireFound(family.services.sharing.pdfRequests[0]).html;
}

describe('selectChartTasks', () => {
  it('leaves out inactive tasks and the tasks of other profiles', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    const taskId = await family.addTask();
    await family.addTask({ active: false });
    await family.addTask({ assignedProfileIds: [await family.addProfile()] });

    expect(selectChartTasks(await family.runQuery(listTasks), family.profileId)).toMatchObject({
      chartTasks: [{ id: taskId }],
      omittedCount: 0,
    });
  });

  it('counts the tasks that do not fit', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await Promise.all(Array.from({ length: CHART_MAX_TASK_COUNT + 2 }, () => family.addTask()));

    expect(selectChartTasks(await family.runQuery(listTasks), family.profileId).omittedCount).toBe(
      2,
    );
  });
});

describe('createTaskChartPdf', () => {
  it.each([
    [1, 6],
    [0, 0],
  ] as const)(
    'with firstWeekday %d, gives a Sunday task its only circle in column %d',
    async (firstWeekday, expectedIndex) => {
      const family = await createTestFamily({ plan: 'premium' });
      const locale = { ...family.services.deviceInfo.getLocale(), firstWeekday };
      family.services.deviceInfo.getLocale = () => locale;
      await family.addTask({ weekdays: [0] });

      const html = await printChart(family);

      const taskCells = html.match(/"(circle|unscheduled)"/g)?.slice(0, 7) ?? [];
      expect(html.match(/<th>\w+/g)?.[expectedIndex]).toBe('<th>Sun');
      expect(taskCells.flatMap((cell, index) => (cell === '"circle"' ? [index] : []))).toEqual([
        expectedIndex,
      ]);
    },
  );

  it('escapes the name and the task titles', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await family.addTask({ title: '<img src=x>' });

    expect(await printChart(family, '</title><img src=y>')).not.toContain('<img');
  });

  it('refuses on Free', async () => {
    expect(await catchRefusal(printChart(await createTestFamily()))).toEqual({
      code: 'premiumRequired',
      feature: 'exports',
    });
  });
});
