import { approveReports, undoReviews } from '@/core/reports/review-commands';
import { startTimer, stopTimer } from '@/core/timer/timer-commands';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { GROUPS_BY_TYPE, type HistoryFilter, type TypeGroup } from './history-filter';
import { getHistoryPage, type HistoryRow } from './history-queries';
import { getInsights } from './insights';

async function approveTask(family: TestFamily, taskId: string, profileId = family.profileId) {
  const reportId = await family.addReport(taskId, { profileId });
  await family.runCommand(approveReports, [reportId]);
  return reportId;
}

/** On 4 January Maya earns 20 and uses 4. On 6 January Maya and Theo earn 10 each. */
async function createActiveFamily() {
  const family = await createTestFamily({ plan: 'premium' });
  const readingTaskId = await family.addTask({ title: 'Read', icon: 'book', valueMin: 10 });
  await approveTask(family, await family.addTask({ title: 'Dust', valueMin: 20 }));
  await family.addMinutes({ todayMin: 30 });
  await family.runCommand(startTimer, family.profileId, 10);
  await family.advanceTime({ minutes: 4 });
  await family.runCommand(stopTimer, family.profileId);
  await family.advanceTime({ days: 2 });
  await approveTask(family, readingTaskId);
  await approveTask(family, readingTaskId, await family.addProfile());
  return family;
}

function sumGroupMinutes(rows: HistoryRow[], typeGroup: TypeGroup) {
  return rows
    .filter((row) => GROUPS_BY_TYPE[row.type] === typeGroup)
    .reduce((sum, row) => sum + row.minutes, 0);
}

describe('getInsights', () => {
  it('gives every day its earned minutes and its timer minutes less returns', async () => {
    const family = await createActiveFamily();

    const { intervals } = await family.runQuery(getInsights, {});

    expect(intervals).toMatchObject([
      { startDay: '2027-01-04', earnedMin: 20, usedMin: 4 },
      { startDay: '2027-01-05', earnedMin: 0, usedMin: 0 },
      { startDay: '2027-01-06', earnedMin: 20, usedMin: 0 },
    ]);
  });

  it('sums the days of a month in a long range', async () => {
    const family = await createActiveFamily();
    const range = { startDay: '2026-02-01', endDay: '2027-01-06' };

    const { intervals } = await family.runQuery(getInsights, { range });

    expect(intervals.at(-1)).toMatchObject({ startDay: '2027-01-01', earnedMin: 40, usedMin: 4 });
  });

  it.each<[string, (family: TestFamily) => HistoryFilter]>([
    ['no filter', () => ({})],
    ['a profile', ({ profileId }) => ({ profileId })],
    ['a type group', () => ({ typeGroup: 'timer' })],
    ['a range', () => ({ range: { startDay: '2027-01-05', endDay: '2027-01-06' } })],
  ])('has the totals of the list for %s', async (_name, buildFilter) => {
    const family = await createActiveFamily();
    const { rows } = await family.runQuery(getHistoryPage, buildFilter(family), 100);

    expect(await family.runQuery(getInsights, buildFilter(family))).toMatchObject({
      earnedMin: sumGroupMinutes(rows, 'tasks'),
      usedMin: 0 - sumGroupMinutes(rows, 'timer'),
    });
  });

  it('ranks tasks by how often they were approved', async () => {
    const family = await createActiveFamily();

    expect((await family.runQuery(getInsights, {})).topTasks).toMatchObject([
      { title: 'Read', icon: 'book', doneCount: 2 },
      { title: 'Dust', doneCount: 1 },
    ]);
  });

  it('is unchanged by an approval that is undone on a later day', async () => {
    const family = await createActiveFamily();
    const range = { startDay: '2027-01-01', endDay: '2027-01-06' };
    const expectedInsights = await family.runQuery(getInsights, { range });
    const reportId = await approveTask(family, await family.addTask({ title: 'Mop' }));
    await family.advanceTime({ days: 1 });

    await family.runCommand(undoReviews, [reportId]);

    expect(await family.runQuery(getInsights, { range })).toEqual(expectedInsights);
  });

  it('leaves out the days that Free hides', async () => {
    const family = await createActiveFamily();
    await family.setPlan('free');

    await family.advanceTime({ days: 14 });

    expect(await family.runQuery(getInsights, {})).toMatchObject({ earnedMin: 20, usedMin: 0 });
  });

  it('counts a timer that is stopped after midnight on the day of its start', async () => {
    const family = await createTestFamily();
    family.services.clock.setTime('2027-01-04T23:50:00Z');
    await family.addMinutes({ todayMin: 60 });
    await family.runCommand(startTimer, family.profileId, 60);
    await family.advanceTime({ minutes: 20 });

    await family.runCommand(stopTimer, family.profileId);

    const { intervals } = await family.runQuery(getInsights, {});
    expect(intervals).toMatchObject([{ usedMin: 20 }, { usedMin: 0 }]);
  });

  it('counts a later approval on the day of its report', async () => {
    const family = await createTestFamily();
    const reportId = await family.addReport(await family.addTask({ valueMin: 20 }));
    await family.advanceTime({ days: 1 });

    await family.runCommand(approveReports, [reportId]);

    const { intervals } = await family.runQuery(getInsights, {});
    expect(intervals).toMatchObject([{ earnedMin: 20 }, { earnedMin: 0 }]);
  });
});
