import { createDateFormatter } from '@/core/format/date-formatter';
import { approveReports } from '@/core/reports/review-commands';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { getHistoryPage, listRecentRows } from './history-queries';
import { formatRowTime } from './history-wording';

let family: TestFamily;

// A report of 4 January is approved on 5 January, after an adjustment.
beforeEach(async () => {
  family = await createTestFamily();
  const reportId = await family.addReport(await family.addTask());
  await family.advanceTime({ days: 1 });
  await family.addMinutes({ bankMin: 5 });
  await family.runCommand(approveReports, [reportId]);
});

it('lists a backdated award first among the recent rows, on its actual day', async () => {
  expect(await family.runQuery(listRecentRows, {}, 2)).toMatchObject([
    { type: 'earn', day: '2027-01-05' },
    { type: 'adjust' },
  ]);
});

it('adds the actual date to the time of a backdated award in History', async () => {
  const formatter = createDateFormatter(
    family.services.deviceInfo.getLocale(),
    'UTC',
    '2027-01-05',
  );

  const { rows } = await family.runQuery(getHistoryPage, {}, 2);

  expect(rows.map((row) => formatRowTime(row, formatter, 'UTC'))).toEqual([
    '15:00',
    '5 Jan, 15:00',
  ]);
});
