import { expect, type Page } from '@playwright/test';

import { createCredentials } from './create-credentials';
import { test } from '../support/fixtures';

const PIN = '2580';
const TASK_TITLE = 'Make my bed';

async function createPhoto(page: Page, size: { width: number; height: number }) {
  const dataUrl = await page.evaluate(
    (canvasSize) =>
      Object.assign(document.createElement('canvas'), canvasSize).toDataURL('image/jpeg'),
    size,
  );
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

test('a new family gets from a fresh install to an ended timer', async ({ app, page }) => {
  await test.step('complete onboarding', async () => {
    await app.launch();
    await app.tap('Set up our family');
    await createCredentials(app, PIN);
    await app.tap('Continue');
    await app.fillField('Family name', 'The Parkers');
    await app.tap('Continue');
    await app.fillField('Name', 'Robin');
    await app.tap('Finish');
  });

  await test.step('import a pack', async () => {
    await app.tap('Choose a task pack');
    await app.tap('Morning routine');
    await app.tap(/^Add \d+ tasks/);
    await expect(app.getText(/\d+ tasks added/)).toBeVisible();
    await app.lockParentMode();
  });

  await test.step('report a task with a large photo', async () => {
    await app.tap('Robin');
    await app.tap(TASK_TITLE);
    await app.chooseFile('Choose one', await createPhoto(page, { width: 4000, height: 3000 }));
    await expect(app.getControl('Remove the photo')).toBeVisible();
    await app.tap('Send for 5 min');
    await expect(app.getText('Waiting')).toBeVisible();
  });

  await test.step('find the resized photo in Review after a reload', async () => {
    await app.reload();
    await app.tap('Switch profile');
    await app.unlockParentMode(PIN);
    await app.openTab('Review');
    await app.tap('View the photo');
    const photo = page.getByRole('dialog').locator('img');
    await expect(photo).toHaveJSProperty('naturalWidth', 1600);
    await expect(photo).toHaveJSProperty('naturalHeight', 1200);
    await app.tap('Close the photo');
  });

  await test.step('approve the report and transfer its minutes', async () => {
    await app.tap('Approve all 5 min');
    await expect(app.getText('All caught up')).toBeVisible();
    await app.openTab('Today');
    await app.tap('Move Robin’s minutes');
    await app.tap('Move 5 min');
    await expect(app.getText('Moved 5 min to today')).toBeVisible();
    await app.lockParentMode();
  });

  await test.step('start a timer', async () => {
    await app.tap('Robin');
    await app.tap('Start timer');
    await app.tap(/^Start$/);
    await expect(app.getText('Ends at')).toBeVisible();
  });

  await test.step('find the timer running after a reload', async () => {
    await app.reload();
    await expect(app.getText('Ends at')).toBeVisible();
  });

  await test.step('open the ended timer from its notification', async () => {
    await app.openTab('My day');
    await app.tap('Switch profile');
    await app.advanceClock(5);
    await page.getByRole('alert').filter({ hasText: 'Time’s up, Robin' }).click();
    await expect(app.getText('That was your 5 minutes')).toBeVisible();
  });
});
