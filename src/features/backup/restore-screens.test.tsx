import { screen } from '@testing-library/react-native';

import { createBackupBytes, updateRows } from '@test/backup-helpers';
import { createFullFamily } from '@test/fixtures/full-family';
import { enterNewPin, enterText, press } from '@test/interactions';
import { navigate, renderApp, renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';
import { createTestServices } from '@test/test-services';

let backupBytes: Uint8Array;

beforeAll(async () => {
  backupBytes = await createBackupBytes(await createFullFamily());
});

async function pickFileInSettings(bytes: Uint8Array) {
  const family = await createTestFamily();
  family.services.files.pickedBytes = bytes;
  await renderParentMode(family, '/parent/restore');
  await press('Choose a backup file');
}

describe('RestoreScreen', () => {
  it('shows the family name, date, counts and read-only profiles of the backup', async () => {
    await pickFileInSettings(backupBytes);

    expect(screen.getByRole('heading', { name: 'The Lindqvist family' })).toBeOnTheScreen();
    expect(screen.getByText(/6 Jan at 15:04$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Reports, 4')).toBeOnTheScreen();
    expect(screen.getByText(/^1 profile \(Theo\) will be kept, but read-only/)).toBeOnTheScreen();
  });

  it('explains a file that is not a backup', async () => {
    await pickFileInSettings(Uint8Array.of(1, 2, 3));

    expect(screen.getByText(/^This file isn’t a Pocket Thyme backup/)).toBeOnTheScreen();
  });

  it('says that nothing changed when the restore is refused', async () => {
    await pickFileInSettings(updateRows(backupBytes, 'LedgerEntry', { minutes: -1 }));

    await press('Restore this backup');
    await press('Replace and restore');

    expect(screen.getByText('Nothing on this device was changed')).toBeOnTheScreen();
    expect(screen.getByText(/^The minutes in this backup don’t add up/)).toBeOnTheScreen();
  });

  it('resets a History filter whose profile the restore replaces', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await family.addProfile({ name: 'Ada' });
    family.services.files.pickedBytes = backupBytes;
    await renderParentMode(family, '/parent/history');
    await press(/Everyone/);
    await press('Ada', 'radio');
    await navigate('/parent/restore');

    await press('Choose a backup file');
    await press('Restore this backup');
    await press('Replace and restore');
    await press(/^History/, 'tab');

    expect(screen.getByRole('button', { name: /Everyone/ })).toBeOnTheScreen();
    expect(family.services.telemetry.crashes).toEqual([]);
  });
});

describe('OnboardingRestoreScreen', () => {
  it('asks for a PIN and a recovery answer, then opens the dashboard', async () => {
    const services = createTestServices();
    services.files.pickedBytes = backupBytes;
    const app = await renderApp(services);
    await press('Restore a backup');
    await press('Choose a backup file');
    await press('Restore this backup');

    await enterNewPin('1357');
    await enterText('Your answer', 'Ms Ito');
    await press('Restore');

    expect(app.getPathname()).toBe('/parent');
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });
});
