import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { updateSettings } from '@/core/family/family-commands';
import { requestReward } from '@/core/rewards/reward-requests';
import { startTimer } from '@/core/timer/timer-commands';
import { canGestureCloseSheet, enterText, press, pressAndroidBack } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

async function openPendingReport(photoUri: string | null = null) {
  const family = await createTestFamily();
  await family.addReport(await family.addTask({ valueMin: 20 }), { photoUri });
  await renderParentMode(family, '/parent/review');
  return family;
}

async function sendReportBack() {
  await press('Ask again');
  await press('Nearly there!', 'radio');
  await press('Send back');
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

  it('needs a comment for Ask again', async () => {
    await openPendingReport();

    await press('Ask again');
    await press('Send back');

    expect(screen.getByText('Say what needs another try.')).toBeOnTheScreen();
  });

  it('is pending again after Ask again is undone', async () => {
    await openPendingReport();
    await sendReportBack();

    await press('Undo');

    expect(screen.getByRole('button', { name: 'Approve all 20 min' })).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await openPendingReport();

    await press('Delete report');
    await press('Delete');

    expect(screen.getByText('All caught up')).toBeOnTheScreen();
  });

  it.each([
    ['Ask again', 'What needs another try?'],
    ['Approve part', 'Comment'],
  ])('disables the closing gestures of %s once a comment is typed', async (buttonName, label) => {
    await openPendingReport();
    await press(buttonName);
    expect(canGestureCloseSheet()).toBe(true);

    await enterText(label, 'Socks');

    expect(canGestureCloseSheet()).toBe(false);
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

describe('a report without an award', () => {
  it('can be deleted after Ask again', async () => {
    await openPendingReport();
    await sendReportBack();

    await press(/^Tidy my room/);
    await press('Delete report');
    await press('Delete');

    expect(screen.queryByText('No minutes given')).toBeNull();
  });

  it('can be reviewed again after an award of 0', async () => {
    await openPendingReport();
    await press('Approve part');
    await enterText('Minutes', '0');
    await press('Close with no minutes');

    await press(/^Tidy my room/);
    await press('Undo review');

    expect(screen.getByRole('button', { name: 'Approve all 20 min' })).toBeOnTheScreen();
  });
});

describe('Review without pending items', () => {
  it('shows the Straight to today switch', async () => {
    await renderParentMode(await createTestFamily(), '/parent/review');

    expect(screen.getByRole('switch', { name: 'Straight to today' })).toBeOnTheScreen();
  });

  it('counts the items of read-only profiles', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await family.addReport(await family.addTask(), { profileId: await family.addProfile() });
    await family.setPlan('free');

    await renderParentMode(family, '/parent/review');

    expect(screen.getByText('1 item from read-only profiles')).toBeOnTheScreen();
  });
});
