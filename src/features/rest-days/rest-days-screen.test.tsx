import { screen } from '@testing-library/react-native';

import { approveReports } from '@/core/reports/review-commands';
import { listRestDays, setRestDays } from '@/core/streaks/rest-days';
import { press } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

const JANUARY = { startDay: '2027-01-01', endDay: '2027-01-31' };

describe('Rest days', () => {
  it('marking yesterday as a rest day restores the streak', async () => {
    const family = await createTestFamily();
    await family.runCommand(approveReports, [await family.addReport(await family.addTask())]);
    await family.advanceTime({ days: 2 });
    await renderParentMode(family, '/parent/rest-days');
    expect(screen.getByText('Start a streak today')).toBeOnTheScreen();

    await press('Yesterday', 'switch');

    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  });

  it('marks a range for every profile', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await family.addProfile({ name: 'Theo' });
    await renderParentMode(family, '/parent/rest-days');

    await press('Everyone', 'radio');
    await press(/11 January/);
    await press(/13 January/);
    await press('Mark 3 days');

    expect(screen.getAllByLabelText(/rest day for Maya and Theo/)).toHaveLength(3);
  });

  it('unmarks a day for the selected profile only', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    const theoId = await family.addProfile({ name: 'Theo' });
    await family.runCommand(setRestDays, {
      startDay: '2027-01-11',
      endDay: '2027-01-11',
      profileIds: [family.profileId, theoId],
      isRestDay: true,
    });
    await renderParentMode(family, '/parent/rest-days');

    await press('Theo', 'radio');
    await press(/11 January/);
    await press('Unmark');

    expect(await family.runQuery(listRestDays, theoId, JANUARY)).toEqual([]);
    expect(await family.runQuery(listRestDays, family.profileId, JANUARY)).toEqual(['2027-01-11']);
  });
});
