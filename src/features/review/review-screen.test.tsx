import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { updateSettings } from '@/core/family/family-commands';
import { requestReward } from '@/core/rewards/reward-requests';
import { startTimer } from '@/core/timer/timer-commands';
import { press, pressAndroidBack } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

async function openPendingReport(photoUri: string | null = null) {
  const family = await createTestFamily();
  await family.addReport(await family.addTask({ valueMin: 20 }), { photoUri });
  await renderParentMode(family, '/parent/review');
  return family;
}

describe('a report in Review', () => {
  it.each([
    ['a full approval', ['Approve all 20 min']],
    ['a partial approval', ['Approve part', 'Approve 10 min']],
  ])('is pending again after %s is undone', async (_name, buttonNames) => {
    const family = await openPendingReport();
    for (const buttonName of buttonNames) {
      await press(buttonName);
    }

    await press('Undo');

    expect(screen.getByRole('button', { name: 'Approve all 20 min' })).toBeOnTheScreen();
    expect(await family.getBalance()).toMatchObject({ bankMin: 0 });
  });

  it('needs a comment for Ask again, which can be undone', async () => {
    await openPendingReport();
    await press('Ask again');

    await press('Send back');
    expect(screen.getByText('Say what needs another try.')).toBeOnTheScreen();

    await press('Nearly there!', 'radio');
    await press('Send back');
    await press('Undo');
    expect(screen.getByRole('button', { name: 'Approve all 20 min' })).toBeOnTheScreen();
  });

  it('says why an approval cannot be undone once its minutes are spent', async () => {
    const family = await openPendingReport();
    await press('Straight to today', 'switch');
    await press('Approve all 20 min');
    await family.runCommand(startTimer, family.profileId, 20);

    await press('Undo');

    expect(screen.getByText(/^Can’t undo: those minutes have been used/)).toBeOnTheScreen();
    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it('can be approved when its photo file is missing', async () => {
    const family = await openPendingReport('missing.jpg');
    expect(screen.getByText('The photo is no longer on this device.')).toBeOnTheScreen();

    await press('Approve all 20 min');

    expect(await family.getBalance()).toMatchObject({ bankMin: 20 });
  });

  it('is approved straight to today with four others in 3 taps from the dashboard', async () => {
    const family = await createTestFamily();
    await family.runCommand(updateSettings, { straightToToday: true });
    for (const title of ['Dress', 'Read', 'Sweep', 'Water', 'Pack']) {
      await family.addReport(await family.addTask({ title, valueMin: 10 }));
    }
    await renderParentMode(family);

    await press('Review');
    await press('Approve several');
    await press(/^Approve 5 tasks/);

    expect(await family.getBalance()).toMatchObject({ todayMin: 50, bankMin: 0 });
  });

  if (Platform.OS === 'android') {
    it('stays open when the back button closes its sheet', async () => {
      await openPendingReport();
      await press('Approve part');

      await pressAndroidBack();

      expect(screen.queryByText('Approve 10 min')).toBeNull();
      expect(screen.getByRole('button', { name: 'Approve all 20 min' })).toBeOnTheScreen();
    });
  }
});

describe('a reward request in Review', () => {
  it.each([
    { buttonName: 'Mark as given', expectedBankMin: 5 },
    { buttonName: 'Decline', expectedBankMin: 50 },
  ])('is settled by $buttonName and reopened by Undo', async ({ buttonName, expectedBankMin }) => {
    const family = await createTestFamily();
    await family.addMinutes({ bankMin: 50 });
    const rewardId = await family.addReward({ costMin: 45 });
    await family.runCommand(requestReward, family.profileId, rewardId);
    await renderParentMode(family, '/parent/review');

    await press(buttonName);
    expect(await family.getBalance()).toMatchObject({ bankMin: expectedBankMin, reservedMin: 0 });

    await press('Undo');
    expect(await family.getBalance()).toMatchObject({ bankMin: 5, reservedMin: 45 });
  });
});
