import type { Tour } from './tour';
import { TEXT_FILE } from '../support/input-files';

export const BACKUP_TOURS: Tour[] = [
  {
    name: 'backup',
    launchOptions: { sample: 'premium' },
    routes: ['/parent/backup', '/parent/restore', '/onboarding/restore'],
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.openTab('More');
      await app.tap('Save a backup');
      await visitStop('backup-intro', 'Keep a safe copy');
      const backupPath = await app.downloadFile('Save a backup');
      await visitStop('backup-saved', 'Last backup');
      await app.getText('Backup made').waitFor({ state: 'hidden' });
      await app.goBack();
      await app.tap('Restore a backup');
      await visitStop('restore-intro', 'Bring it all back');
      await app.chooseFile('Choose a backup file', TEXT_FILE);
      await visitStop('restore-failure', 'Nothing on this device was changed');
      await app.chooseFile('Choose a backup file', backupPath);
      await visitStop('restore-preview', 'Restore this backup');
      await app.tap('Restore this backup');
      await visitStop('restore-confirm', 'Replace everything here?');
      await app.launch({ reset: '' });
      await app.tap('Restore a backup');
      await visitStop('restore-onboarding', 'Bring it all back');
      await app.chooseFile('Choose a backup file', backupPath);
      await visitStop('restore-preview-free', 'This device is on the Free plan');
    },
  },
  {
    name: 'photo-storage',
    launchOptions: { sample: 'premium' },
    routes: ['/parent/storage'],
    async run(app, visitStop) {
      await app.unlockParentMode();
      await app.openTab('Review');
      await app.tap('Approve all');
      await app.getText('I even did under the bed').waitFor({ state: 'hidden' });
      await app.lockParentMode();
      await app.advanceClock(10 * 24 * 60);
      await app.unlockParentMode();
      await app.openTab('More');
      await app.tap('Photo storage');
      await visitStop('storage-usage', 'Space used');
      await app.selectOption('Older than a week');
      await app.tap('Remove 1 photo');
      await visitStop('storage-confirm', 'This frees');
    },
  },
];
