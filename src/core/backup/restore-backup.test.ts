import { openCore } from '@/core/core';
import { updateSettings } from '@/core/family/family-commands';
import { getAppStatus, requireFamily } from '@/core/family/family-queries';
import { adjustMinutes } from '@/core/ledger/transfers';
import { verifyPin, verifyRecoveryAnswer } from '@/core/pin/verify-secret';
import { recordMemberVisit } from '@/core/profiles/member-visit';
import { pickReportPhoto } from '@/core/reports/report-draft';
import { approveReportPartially } from '@/core/reports/review-commands';
import { createBackupBytes, restoreBackupBytes } from '@test/backup-helpers';
import { TEST_PIN } from '@test/builders';
import { readDatabaseSnapshot } from '@test/database-snapshot';
import { createFullFamily } from '@test/fixtures/full-family';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';
import { createTestServices } from '@test/test-services';

const NEW_CREDENTIALS = { pin: '975310', recovery: { question: 'First boss?', answer: 'Ms Ito' } };

/** Restores a backup of `source` over a new Free family whose clock is `delayDays` later. */
async function restoreOnAnotherDevice(source: TestFamily, delayDays = 0) {
  const target = await createTestFamily();
  target.services.clock.time = source.services.clock.time;
  target.services.clock.advance({ days: delayDays });
  await restoreBackupBytes(target, await createBackupBytes(source));
  return target;
}

/** Leaves out what belongs to the device, and the checkpoint from which a streak is recalculated. */
async function readFamilyData(family: TestFamily) {
  const snapshot = await readDatabaseSnapshot(family);
  return {
    ...snapshot,
    streaks: snapshot.streaks.map((streak) => ({ ...streak, checkpoint: null })),
    familySpaces: [{ ...(await family.runQuery(requireFamily)), lastBackupAt: null }],
    entitlements: [],
  };
}

async function createEmptyDevice() {
  const services = createTestServices();
  return { services, core: await openCore(services) };
}

describe('restoreBackup', () => {
  it('reproduces every row in order, with the same balances and streaks', async () => {
    const source = await createFullFamily();

    const target = await restoreOnAnotherDevice(source);

    expect(await readFamilyData(target)).toEqual(await readFamilyData(source));
  });

  it('reproduces a table that spans several pages', async () => {
    const source = await createTestFamily();
    await source.setDefaultRules({ allowanceMin: 30, carryMode: 'none' });
    await source.advanceTime({ days: 501 });

    const entries = await (await restoreOnAnotherDevice(source)).listEntries();

    expect(entries).toHaveLength(501 + 500);
    expect(entries).toEqual(await source.listEntries());
  });

  it.each([
    '家族',
    'عائلة',
    'परिवार',
    '🧹',
    '👨‍👩‍👧',
    `"O'Neil"\\`,
    '<b>&amp;</b>',
    "');--",
    '[1]',
    '0',
  ])('keeps texts made of %s unchanged at their length limits', async (sample) => {
    const buildText = (length: number) => [...sample.repeat(length)].slice(0, length).join('');
    const source = await createTestFamily({ plan: 'premium' });
    await source.runCommand(updateSettings, { name: buildText(40) });
    const profileId = await source.addProfile({ name: buildText(30) });
    await source.addReward({ name: buildText(60) });
    const taskId = await source.addTask({ title: buildText(60) });
    const note = `${buildText(250)}\n${buildText(249)}`;
    const reportId = await source.addReport(taskId, { note });
    const comment = buildText(200);
    await source.runCommand(approveReportPartially, { reportId, awardedMin: 5, comment });
    const adjustment = { refId: 'gift', profileId, minutes: 5, reason: buildText(120) };
    await source.runCommand(adjustMinutes, { ...adjustment, bucket: 'bank', direction: 'add' });

    const target = await restoreOnAnotherDevice(source);

    expect(await target.getReport(reportId)).toMatchObject({ note, parentComment: comment });
    expect(await readFamilyData(target)).toEqual(await readFamilyData(source));
  });

  it('keeps the PIN and the plan of the device', async () => {
    const target = await restoreOnAnotherDevice(await createFullFamily());

    expect(await catchRefusal(target.runQuery(verifyPin, TEST_PIN))).toBeNull();
    expect((await target.runQuery(getAppStatus)).plan).toBe('free');
  });

  it('sets lastBackupAt to the time of the backup', async () => {
    const source = await createTestFamily();

    const target = await restoreOnAnotherDevice(source, 10);

    expect((await target.runQuery(requireFamily)).lastBackupAt).toBe(source.services.clock.time);
  });

  it('sets Balance.day to today without rolling over the days since the backup', async () => {
    const source = await createTestFamily();
    await source.setDefaultRules({ allowanceMin: 30, carryMode: 'none' });
    await source.addMinutes({ todayMin: 25 });

    const target = await restoreOnAnotherDevice(source, 10);

    const balance = await target.getBalance(source.profileId);
    expect(balance).toMatchObject({ day: '2027-01-14', todayMin: 25 });
  });

  it('keeps the day of the backup on a device whose date is earlier', async () => {
    const source = await createTestFamily();

    const target = await restoreOnAnotherDevice(source, -1);

    expect((await target.getBalance(source.profileId)).day).toBe('2027-01-04');
  });

  it('removes the visit flags and the report draft', async () => {
    const family = await createTestFamily();
    const { profileId, services } = family;
    const draft = { id: 'a', profileId, taskId: 'b', quantity: 1, note: '', photoUri: null };
    await pickReportPhoto(services, 'camera', draft);
    await recordMemberVisit(family.core, profileId);

    await restoreBackupBytes(family, await createBackupBytes(family));

    expect([...services.keyValueStorage.items.keys()]).toEqual([]);
  });
});

describe('restoreBackup with photos', () => {
  it('replaces the photos of the device with those of the backup', async () => {
    const [source, target] = [await createFullFamily(), await createFullFamily()];

    await restoreBackupBytes(target, await createBackupBytes(source));

    expect(target.services.photos.files).toEqual(source.services.photos.files);
  });

  it('reproduces a photo whose bytes contain ZIP signatures', async () => {
    const source = await createTestFamily();
    const photoBytes = await createBackupBytes(source);
    const photoUri = source.services.photos.addPhoto(photoBytes);
    await source.addReport(await source.addTask(), { photoUri });

    const target = await restoreOnAnotherDevice(source);

    expect(target.services.photos.files.get(photoUri)).toEqual(photoBytes);
  });

  it('renames a photo when the device has a different file of that name', async () => {
    const family = await createTestFamily();
    const { photos } = family.services;
    const photoUri = photos.addPhoto(Uint8Array.of(1, 2, 3));
    const reportId = await family.addReport(await family.addTask(), { photoUri });
    const bytes = await createBackupBytes(family);
    photos.files.set(photoUri, Uint8Array.of(9));

    await restoreBackupBytes(family, bytes);

    const newFileName = (await family.getReport(reportId))?.photoUri;
    expect(newFileName).not.toBe(photoUri);
    expect([...photos.files]).toEqual([[newFileName, Uint8Array.of(1, 2, 3)]]);
  });

  it('restores a report whose photo file was missing', async () => {
    const source = await createTestFamily();
    const reportId = await source.addReport(await source.addTask(), { photoUri: 'missing.jpg' });

    const target = await restoreOnAnotherDevice(source);

    expect(await target.getReport(reportId)).toEqual(await source.getReport(reportId));
  });
});

describe('restoreBackup with credentials', () => {
  it('stores them on a device that has no family', async () => {
    const bytes = await createBackupBytes(await createTestFamily());
    const device = await createEmptyDevice();

    await restoreBackupBytes(device, bytes, { credentials: NEW_CREDENTIALS });

    expect(await catchRefusal(device.core.runQuery(verifyPin, '975310'))).toBeNull();
    expect(await catchRefusal(device.core.runQuery(verifyRecoveryAnswer, 'Ms Ito'))).toBeNull();
  });

  it('requires them on a device that has no family', async () => {
    const bytes = await createBackupBytes(await createTestFamily());

    const refusal = await catchRefusal(restoreBackupBytes(await createEmptyDevice(), bytes));

    expect(refusal).toMatchObject({ code: 'invalidInput' });
  });

  it('refuses them on a device that has a family', async () => {
    const family = await createTestFamily();
    const bytes = await createBackupBytes(family);

    const restore = restoreBackupBytes(family, bytes, { credentials: NEW_CREDENTIALS });

    expect(await catchRefusal(restore)).toEqual({ code: 'alreadyHandled' });
  });
});
