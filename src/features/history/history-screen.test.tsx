import { screen } from '@testing-library/react-native';

import { PDF_MAX_ROW_COUNT } from '@/core/exports/history-pdf';
import { transferMinutes } from '@/core/ledger/transfers';
import type { Plan } from '@/core/plans/plan';
import { approveReportPartially } from '@/core/reports/review-commands';
import { addHistoryRows } from '@test/history-rows';
import { flushUpdates, press } from '@test/interactions';
import { renderMemberHome, renderParentMode, setAppState } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

const REVIEW_ROW_NAME = /^Tidy my room · \+12 min/;

/** Maya's report has a note and a photo, and is approved at 12 of 20 minutes with a comment. */
async function createReviewedFamily(plan: Plan = 'free') {
  const family = await createTestFamily({ plan });
  const details = { note: 'Even under the bed', photoUri: family.services.photos.addPhoto() };
  const reportId = await family.addReport(await family.addTask(), details);
  await family.runCommand(approveReportPartially, {
    reportId,
    awardedMin: 12,
    comment: 'Desk next',
  });
  return family;
}

async function openHistory(plan?: Plan) {
  const family = await createReviewedFamily(plan);
  return { family, app: await renderParentMode(family, '/parent/history') };
}

describe('History', () => {
  it('gives a screen reader the values of the chart', async () => {
    await openHistory();

    expect(
      screen.getByRole('img', { name: /4 January: earned 12 min, used 0 min/ }),
    ).toBeOnTheScreen();
  });

  it('offers to clear a filter that matches nothing', async () => {
    const family = await createReviewedFamily('premium');
    await family.addProfile({ name: 'Theo' });
    await renderParentMode(family, '/parent/history');
    await press('Profile: Everyone');
    await press('Theo', 'radio');

    await press('Show all activity');

    expect(screen.getByRole('button', { name: REVIEW_ROW_NAME })).toBeOnTheScreen();
  });

  it('lists only the days of a custom range', async () => {
    const family = await createReviewedFamily();
    await family.advanceTime({ days: 2 });
    await family.addMinutes({ bankMin: 7 });
    await renderParentMode(family, '/parent/history');
    await press('Days: 7 days');
    await press('Choose dates', 'radio');

    await press(/\b4 January/);
    await press('Show these days');

    expect(screen.getByRole('button', { name: /\d min · / })).toHaveAccessibleName(REVIEW_ROW_NAME);
  });

  it('loads the rows again after a failure', async () => {
    const { family } = await openHistory();
    family.services.sqlStorage.onExecute = () => {
      throw new Error('disk I/O error');
    };
    await press('Type: All activity');
    await press(/^Tasks/, 'radio');
    family.services.sqlStorage.onExecute = null;

    await press('Try again');

    expect(screen.getByRole('button', { name: REVIEW_ROW_NAME })).toBeOnTheScreen();
  });

  it('opens the Paywall for a longer range on Free', async () => {
    const { app } = await openHistory();

    await press('Days: 7 days');
    await press(/^Last 30 days/, 'radio');

    expect(app.getPathnameWithParams()).toBe('/parent/paywall?feature=history');
  });

  it.each([
    [14, false],
    [15, true],
  ])('mentions older history %i days after the first entry: %s', async (days, isExpected) => {
    const family = await createReviewedFamily();
    await family.advanceTime({ days });

    await renderParentMode(family, '/parent/history');

    expect(screen.queryByText('Older history is kept') !== null).toBe(isExpected);
  });

  it('lists the undo of a review', async () => {
    await openHistory();
    await press(REVIEW_ROW_NAME);

    await press('Undo review');

    expect(
      screen.getByRole('button', { name: /^Undone: Tidy my room · −12 min/ }),
    ).toBeOnTheScreen();
  });

  it('says why a review cannot be undone', async () => {
    const { family } = await openHistory();
    const { profileId } = family;
    await family.runCommand(transferMinutes, {
      refId: 'move',
      profileId,
      type: 'toToday',
      minutes: 10,
    });
    await press(REVIEW_ROW_NAME);

    await press('Undo review');

    expect(screen.getByText(/^Can’t undo.*Only 2 min are in the bank/)).toBeOnTheScreen();
  });

  it('removes a photo after a confirmation', async () => {
    const { family } = await openHistory();
    await press(REVIEW_ROW_NAME);

    await press('Remove photo');
    await press('Remove');

    expect(family.services.photos.files.size).toBe(0);
  });
});

describe('Export sheet', () => {
  it('suggests a CSV when there are too many rows for a PDF', async () => {
    const { family } = await openHistory('premium');
    await addHistoryRows(family, PDF_MAX_ROW_COUNT + 1);

    await press('Export');

    expect(screen.getByRole('radio', { name: /^PDF/ })).toBeDisabled();
    expect(screen.getByText(/up to 2000 rows.*export a CSV/)).toBeOnTheScreen();
  });

  it('stays open with the reason when sharing fails', async () => {
    const { family } = await openHistory('premium');
    family.services.sharing.shareFile = () => Promise.reject(new Error('No activity found'));
    await press('Export');

    await press('Share CSV');

    expect(screen.getByText(/^The share sheet didn’t open/)).toBeOnTheScreen();
  });

  it('does not share a file that is finished after Parent Mode has locked', async () => {
    const { sharing } = (await openHistory('premium')).family.services;
    const printDurationMs = 10_000;
    sharing.printToPdf = ({ fileName }) =>
      new Promise((resolve) => setTimeout(() => resolve(fileName), printDurationMs));
    await press('Export');
    await press(/^PDF/, 'radio');
    await press('Share PDF');

    await setAppState('background');
    await flushUpdates(printDurationMs);

    expect(sharing.shareRequests).toEqual([]);
  });
});

describe('Activity feed', () => {
  it('opens the report of a row', async () => {
    await renderParentMode(await createReviewedFamily());

    await press(REVIEW_ROW_NAME);

    expect(screen.getByText('Even under the bed')).toBeOnTheScreen();
    expect(screen.getByText('Approved 12 of 20 min')).toBeOnTheScreen();
    expect(screen.getByText('Desk next')).toBeOnTheScreen();
  });
});

describe('My activity', () => {
  it('shows only the member’s own activity, in their words', async () => {
    const family = await createReviewedFamily('premium');
    await family.addMinutes({ bankMin: 7 }, await family.addProfile());
    await family.advanceTime({ days: 1 });
    await renderMemberHome(family);

    await press(/^My activity/);

    expect(screen.getByText('You finished 1 task and earned 12 minutes.')).toBeOnTheScreen();
    expect(screen.getByLabelText(/\d min · /)).toHaveAccessibleName(
      'Tidy my room · +12 min · 15:00 · to your bank',
    );
  });
});
