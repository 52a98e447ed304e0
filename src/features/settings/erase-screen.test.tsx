import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/core/family/family-commands';
import { startTimer } from '@/core/timer/timer-commands';
import { TEST_PIN } from '@test/builders';
import { readDatabaseSnapshot } from '@test/database-snapshot';
import { enterNewPin, enterPin, enterText, press } from '@test/interactions';
import { renderParentMode, setAppState } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

async function submitErase(confirmation = 'ERASE') {
  await press('Erase all data');
  await enterPin(TEST_PIN);
  await enterText('Type ERASE to confirm', confirmation);
  await press('Erase everything');
}

async function renderWithDeviceData() {
  const family = await createTestFamily({ plan: 'premium' });
  const { photos, files, keyValueStorage } = family.services;
  await family.addReport(await family.addTask(), { photoUri: photos.addPhoto() });
  await family.addMinutes({ todayMin: 30 });
  await family.runCommand(startTimer, family.profileId, 30);
  await family.runCommand(updateSettings, { reviewReminderHour: 18 });
  await renderParentMode(family, '/parent/more');
  // The launch deletes old exports, so this one is created afterwards.
  await files.createExportFile('history.csv');
  await keyValueStorage.setItem('flag', 'true');
  return family;
}

describe('Erase all data', () => {
  it('erases nothing until ERASE is typed', async () => {
    const family = await createTestFamily();
    await renderParentMode(family, '/parent/more');

    await submitErase('ERAS');

    expect(screen.getByRole('button', { name: 'Erase everything' })).toBeDisabled();
    expect((await readDatabaseSnapshot(family)).familySpaces).toHaveLength(1);
  });

  it('leaves no row, photo, export, flag or scheduled notification', async () => {
    const family = await renderWithDeviceData();
    const { photos, files, keyValueStorage, notifications } = family.services;
    expect(notifications.listScheduled()).toHaveLength(2);

    await submitErase();

    expect(Object.values(await readDatabaseSnapshot(family)).flat()).toEqual([]);
    expect(await photos.listPhotos()).toEqual([]);
    expect(files.chunksByUri.size).toBe(0);
    expect(keyValueStorage.items.size).toBe(0);
    expect(notifications.listScheduled()).toEqual([]);
  });

  it('locks Parent Mode', async () => {
    const family = await createTestFamily();
    const app = await renderParentMode(family, '/parent/more');
    await submitErase();

    // Onboarding unlocks, so the lock only shows for a family that is created without it.
    await createTestFamily({ services: family.services });
    await setAppState('active');

    expect(app.getPathname()).toBe('/');
  });

  it('returns from every mounted tab to a working onboarding, without a crash', async () => {
    const family = await createTestFamily();
    const app = await renderParentMode(family, '/parent/plan/rules');
    for (const tabName of ['Review', 'History', 'More']) {
      await press(tabName, 'tab');
    }
    await submitErase();

    await press('Set up our family');
    await enterNewPin('1357');
    await enterText('Your answer', 'Mrs Patel');
    await press('Continue');
    await enterText('Family name', 'The Parkers');
    await press('Continue');
    await enterText('Name', 'Ada');
    await press('Finish');

    expect(app.getPathname()).toBe('/parent');
    expect(screen.getByRole('heading', { name: 'Ada' })).toBeOnTheScreen();
    expect(family.services.telemetry.crashes).toEqual([]);
  });
});
