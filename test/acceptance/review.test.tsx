import { screen } from '@testing-library/react-native';

import { getReviewQueue } from '@/core/reports/review-queue';
import { enterText, press } from '@test/interactions';
import { renderMemberHome, renderParentMode, unlockParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

async function openPendingReport() {
  const family = await createTestFamily();
  const taskId = await family.addTask({ title: 'Tidy my room', valueMin: 20 });
  const reportId = await family.addReport(taskId, { photoUri: family.services.photos.addPhoto() });
  await renderParentMode(family);
  await press('Review');
  return { family, reportId };
}

it('3. a 20-minute report with a photo is pending in Review, and the bank is unchanged', async () => {
  const family = await createTestFamily();
  await family.addTask({ title: 'Tidy my room', valueMin: 20 });
  await renderMemberHome(family);

  await press(/Tidy my room/);
  await press('Take a photo');
  await press('Send for 20 min');
  await press(/Sent!/);
  await press('Switch profile');
  await unlockParentMode();
  expect(screen.getByLabelText('Bank, 0 min')).toBeOnTheScreen();

  await press('Review');
  expect(screen.getByRole('button', { name: 'Approve all 20 min' })).toBeOnTheScreen();
  expect(screen.getByLabelText('View the photo full screen')).toBeOnTheScreen();
  expect(await family.runQuery(getReviewQueue)).toMatchObject({
    reports: [{ title: 'Tidy my room', status: 'pending' }],
  });
});

it('4. a partial approval at 12 raises the bank by 12 with one earn entry', async () => {
  const { family } = await openPendingReport();

  await press('Approve part');
  await enterText('Minutes', '12');
  await press('Approve 12 min');
  await press('Today', 'tab');

  expect(screen.getByLabelText('Bank, 12 min')).toBeOnTheScreen();
  expect(await family.listEntries()).toMatchObject([{ type: 'earn', bucket: 'bank', minutes: 12 }]);
});

it('5. after Ask again, the member sees the comment and can resubmit', async () => {
  const { family, reportId } = await openPendingReport();

  await press('Ask again');
  await enterText('What needs another try?', 'Look under the bed');
  await press('Send back');
  expect(await family.getReport(reportId)).toMatchObject({ status: 'retry' });

  await press('Lock');
  await press(/^Maya/);
  expect(screen.getByText('“Look under the bed”')).toBeOnTheScreen();

  await press(/Try again/);
  await press('Send for 20 min');
  expect(screen.getByText('Waiting')).toBeOnTheScreen();
  expect(await family.getReport(reportId)).toMatchObject({ status: 'pending' });
});
