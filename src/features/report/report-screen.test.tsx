import { screen } from '@testing-library/react-native';

import { getReviewQueue } from '@/core/reports/review-queue';
import type { TaskInput } from '@/core/tasks/task-schema';
import { failStatements } from '@test/fault-injection';
import { enterText, press } from '@test/interactions';
import { renderMemberHome } from '@test/render-app';
import { createTestFamily, type TestFamily } from '@test/test-family';

const NOTE = 'Even the desk';

async function openReportWithNote(task: Partial<TaskInput> = {}) {
  const family = await createTestFamily();
  await family.addTask({ title: 'Tidy my room', valueMin: 20, ...task });
  await renderMemberHome(family);
  await press(/Tidy my room/);
  await enterText('Note', NOTE);
  return family;
}

async function listPendingReports(family: TestFamily) {
  return (await family.runQuery(getReviewQueue)).reports;
}

describe('Report Task', () => {
  it('sends the typed quantity of a countable task', async () => {
    const family = await openReportWithNote({ countable: true, valueMin: 5 });

    await enterText('How many?', ' 03');
    await press('Send for 15 min');

    expect(await listPendingReports(family)).toMatchObject([{ quantity: 3 }]);
  });

  it('explains a denied camera and sends the note without a photo', async () => {
    const family = await openReportWithNote();
    family.services.photos.pickStatus = 'denied';

    await press('Take a photo');
    expect(screen.getByText(/^The camera is off for this app/)).toBeOnTheScreen();

    await press('Send for 20 min');
    expect(await listPendingReports(family)).toMatchObject([{ note: NOTE, photoUri: null }]);
  });

  it('explains a photo that could not be saved and keeps the note', async () => {
    const { services } = await openReportWithNote();
    jest.spyOn(services.photos, 'pickPhoto').mockRejectedValue(new Error('ENOSPC'));

    await press('Choose one');

    expect(screen.getByText(/^The photo couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('keeps the note and the photo for another attempt when sending fails', async () => {
    const family = await openReportWithNote();
    await press('Take a photo');
    const removeFault = failStatements(family.services, /insert into "Report"/);

    await press('Send for 20 min');
    expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();

    removeFault();
    await press('Send for 20 min');
    expect(await listPendingReports(family)).toMatchObject([
      { note: NOTE, photoUri: expect.any(String) },
    ]);
  });
});
