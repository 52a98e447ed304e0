import { screen } from '@testing-library/react-native';

import type { BucketMinutes } from '@/core/ledger/ledger-entry';
import { startTimer } from '@/core/timer/timer-commands';
import { canGestureCloseSheet, enterText, press } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

describe('the setup checklist', () => {
  it('marks the first step as done after a pack is imported from it', async () => {
    await renderParentMode(await createTestFamily());

    await press('Choose a task pack');
    await press(/Morning routine/);
    await press(/^Add \d tasks/);
    await press('Today', 'tab');

    expect(screen.getByLabelText('Add some tasks, done')).toBeOnTheScreen();
  });

  it('is replaced by the review summary once hidden', async () => {
    await renderParentMode(await createTestFamily());

    await press('Hide');

    expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
  });
});

describe('the transfer sheet', () => {
  async function openTransferSheet(amounts: Partial<BucketMinutes> = { bankMin: 60 }) {
    const family = await createTestFamily();
    await family.addMinutes(amounts);
    await renderParentMode(family);
    await press('Move Maya’s minutes');
  }

  it('moves minutes to today, and back on Undo', async () => {
    await openTransferSheet();

    await press('Move 15 min');
    expect(screen.getByLabelText('Today, 15 min')).toBeOnTheScreen();

    await press('Undo');
    expect(screen.getByLabelText('Bank, 60 min')).toBeOnTheScreen();
  });

  it('moves minutes to reserved', async () => {
    await openTransferSheet();

    await press('To reserved', 'radio');
    await press('Move 15 min');

    expect(screen.getByLabelText('Reserved, 15 min')).toBeOnTheScreen();
  });

  it('moves minutes from today to the bank after Swap', async () => {
    await openTransferSheet({ todayMin: 20 });

    await press('Swap direction');
    await press('Move 15 min');

    expect(screen.getByLabelText('Bank, 15 min')).toBeOnTheScreen();
  });

  it('needs a reason for an adjustment', async () => {
    await openTransferSheet();

    await press('Adjust', 'radio');
    await press('Add 10 min to the bank');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  it('disables its closing gestures once a reason is typed', async () => {
    await openTransferSheet();

    await press('Adjust', 'radio');
    await enterText('Reason', 'Helped Grandma');

    expect(canGestureCloseSheet()).toBe(false);
  });

  it('reverts an adjustment on Undo', async () => {
    await openTransferSheet();
    await press('Adjust', 'radio');
    await enterText('Reason', 'Helped Grandma');
    await press('Add 10 min to the bank');
    expect(screen.getByLabelText('Bank, 70 min')).toBeOnTheScreen();

    await press('Undo');

    expect(screen.getByLabelText('Bank, 60 min')).toBeOnTheScreen();
  });
});

describe('the date notice', () => {
  it('takes back the allowances of days that have not come yet', async () => {
    const family = await createTestFamily();
    await family.setDefaultRules({ allowanceMin: 10 });
    await family.advanceTime({ days: 3 });
    await family.advanceTime({ days: -3 });
    await renderParentMode(family);
    expect(screen.getByLabelText('Today, 30 min')).toBeOnTheScreen();

    await press('Use today’s date');
    await press('Use today’s date');

    expect(screen.queryByText('The date changed')).toBeNull();
    expect(screen.getByLabelText('Today, 0 min')).toBeOnTheScreen();
  });
});

describe('a profile card', () => {
  it('shows the remaining time of a running timer', async () => {
    const family = await createTestFamily();
    await family.addMinutes({ todayMin: 10 });
    await family.runCommand(startTimer, family.profileId, 10);
    await family.advanceTime({ minutes: 3 });

    await renderParentMode(family);

    expect(screen.getByText('Timer on · 7:00 left')).toBeOnTheScreen();
  });

  it('summarizes yesterday', async () => {
    const family = await createTestFamily();
    await family.addApprovedReport(await family.addTask({ valueMin: 20 }));
    await family.advanceTime({ days: 1 });

    await renderParentMode(family);

    expect(screen.getByText(/1 task · earned 20 min · used 0 min/)).toBeOnTheScreen();
  });
});
