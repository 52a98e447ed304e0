import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { createCredentials } from './create-credentials';
import type { AppDriver } from '../support/app-driver';
import { test } from '../support/fixtures';

const NEW_PIN = '2580';

async function exportHistoryCsv(app: AppDriver) {
  await app.openTab('History');
  await app.tap('Export');
  return readFile(await app.downloadFile('Share CSV'), 'utf8');
}

test('a downloaded backup restores the history and photos after an erase', async ({
  app,
  page,
}) => {
  // The sample's running timer has ended by then, so the restore refunds no minutes.
  await app.launch({ sample: 'premium', advanceMin: '30' });
  await app.unlockParentMode();
  const expectedCsv = await exportHistoryCsv(app);
  expect(expectedCsv).toContain('Make my bed');

  const backupPath = await test.step('save a backup', async () => {
    await app.openTab('More');
    await app.tap('Save a backup');
    return app.downloadFile(/^Save a backup$/);
  });

  await test.step('erase all data', async () => {
    await app.goBack();
    await app.tap('Erase all data');
    await app.enterPin();
    await app.fillField('Type ERASE', 'ERASE');
    await app.tap('Erase everything');
    await expect(app.getControl('Set up our family')).toBeVisible();
    await app.reload();
  });

  await test.step('restore the backup with a new PIN', async () => {
    await app.tap('Restore a backup');
    await app.chooseFile('Choose a backup file', backupPath);
    await expect(app.getText('The Okafor family')).toBeVisible();
    await app.tap('Restore this backup');
    await createCredentials(app, NEW_PIN);
    await app.tap(/^Restore$/);
    // A backup holds no entitlement. The app gets it from the store again.
    await app.openTab('More');
    await expect(app.getControl(/^Premium.*renews/i)).toBeVisible();
    await app.lockParentMode();
  });

  await test.step('compare the history and the photo after a reload', async () => {
    await app.reload();
    await app.unlockParentMode(NEW_PIN);
    expect(await exportHistoryCsv(app)).toBe(expectedCsv);
    await app.openTab('Review');
    await app.tap('View the photo');
    await expect(page.getByRole('dialog').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  });
});
