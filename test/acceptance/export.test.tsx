import { screen } from '@testing-library/react-native';

import { joinCaption } from '@/core/format/phrases';
import { transferMinutes } from '@/core/ledger/transfers';
import { approveReports } from '@/core/reports/review-commands';
import { startTimer } from '@/core/timer/timer-commands';
import { readCsvRecords } from '@test/history-rows';
import { press } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

/** Lists the labels of the History rows, with their minutes as plain numbers. */
function listRowLabels() {
  return screen
    .getAllByRole('button', { name: /\d min · / })
    .map((row) => String(row.props.accessibilityLabel).replace('+', '').replace('−', '-'));
}

it('11. exports the last 30 days as a CSV whose rows match the History list', async () => {
  const family = await createTestFamily({ plan: 'premium' });
  const { profileId } = family;
  // This entry is 30 days old at the export, one day outside the range.
  await family.addMinutes({ bankMin: 99 });
  await family.advanceTime({ days: 1 });
  const taskId = await family.addTask({ title: 'Wash, dry and "fold"', valueMin: 20 });
  await family.runCommand(approveReports, [await family.addReport(taskId)]);
  await family.advanceTime({ days: 29 });
  await family.runCommand(transferMinutes, {
    refId: 'transfer',
    profileId,
    type: 'toToday',
    minutes: 15,
  });
  await family.runCommand(startTimer, profileId, 10);
  await renderParentMode(family);

  await press('History', 'tab');
  await press('Days: 7 days');
  await press('Last 30 days', 'radio');
  const rowLabels = listRowLabels();
  await press('Export');
  await press('Share CSV');

  const records = readCsvRecords(family, family.services.sharing.shareRequests[0]?.uri);
  expect(
    records.map((record) =>
      joinCaption(record.Activity, `${record.Minutes} min`, record.Time, record.Details),
    ),
  ).toEqual(rowLabels);
  expect(records).toMatchObject([
    { Date: '2027-02-03', Activity: 'Started a timer', Minutes: '-10' },
    { Date: '2027-02-03', Activity: 'Moved to today', Minutes: '15' },
    { Date: '2027-01-05', Activity: 'Wash, dry and "fold"', Minutes: '20' },
  ]);
});
