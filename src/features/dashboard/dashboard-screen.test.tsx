import { screen } from '@testing-library/react-native';

import { enterText, press } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

describe('the setup checklist', () => {
  it('leads to a pack, imports the chosen tasks and marks the step as done', async () => {
    await renderParentMode(await createTestFamily());

    await press('Choose a task pack');
    await press(/Morning routine/);
    await press(/Get dressed/, 'checkbox');
    await press(/^Add \d tasks/);
    expect(screen.getByRole('button', { name: /Make my bed/ })).toBeOnTheScreen();
    expect(screen.queryByText('Get dressed')).toBeNull();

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
  async function openTransferSheet() {
    const family = await createTestFamily();
    await family.addMinutes({ bankMin: 60 });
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

  it('adjusts the bank only with a reason, and reverts it on Undo', async () => {
    await openTransferSheet();
    await press('Adjust', 'radio');

    await press('Add 10 min to bank');
    expect(screen.getByRole('alert')).toBeOnTheScreen();

    await enterText('Reason', 'Helped Grandma');
    await press('Add 10 min to bank');
    expect(screen.getByLabelText('Bank, 70 min')).toBeOnTheScreen();

    await press('Undo');
    expect(screen.getByLabelText('Bank, 60 min')).toBeOnTheScreen();
  });
});

describe('Log a task', () => {
  it('credits a task for yesterday only, and removes it on Undo', async () => {
    const family = await createTestFamily();
    await family.addTask({ title: 'Tidy my room', valueMin: 20 });
    await family.advanceTime({ days: 1 });
    await renderParentMode(family);
    await press('Log a task');

    await press('Yesterday', 'radio');
    await press(/Tidy my room/);
    await press('Log for 20 min');
    expect(await family.getSummary()).toMatchObject({
      balance: { bankMin: 20 },
      streak: { lastDay: '2027-01-04' },
    });

    await press('Undo');
    expect(screen.getByRole('button', { name: /Tidy my room/ })).toBeOnTheScreen();
    expect(await family.getBalance()).toMatchObject({ bankMin: 0 });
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
