// Every release must open the version 1 fixtures. Never regenerate them: add new ones beside them.

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openCore } from '@/core/core';
import migrations from '@/core/database/migrations.json';
import { verifyPin, verifyRecoveryAnswer } from '@/core/pin/verify-secret';
import { listProfileSummaries } from '@/core/profiles/profile-summaries';

import { restoreBackupBytes } from './backup-helpers';
import { readDatabaseSnapshot } from './database-snapshot';
import rowsV1 from './fixtures/rows-v1.json';
import { catchRefusal } from './refusals';
import { createTestFamily } from './test-family';
import { createTestServices } from './test-services';

const FIXTURE_TIME = '2027-01-06T15:04:00Z';

const EXPECTED_FIRST_SUMMARY = {
  profile: { name: 'Maya' },
  balance: { todayMin: 25, bankMin: 37, reservedMin: 45, day: '2027-01-06' },
  streak: { current: 2, best: 2 },
  timerSession: { state: 'paused', remainingSec: 660 },
};

function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, 'fixtures', fileName)));
}

async function createServicesWithDatabase(fileName: string) {
  const services = createTestServices();
  services.clock.setTime(FIXTURE_TIME);
  await services.sqlStorage.importFile(readFixture(fileName));
  return services;
}

async function restoreFixture(fileName: string) {
  const family = await createTestFamily({ plan: 'premium' });
  family.services.clock.setTime(FIXTURE_TIME);
  await restoreBackupBytes(family, readFixture(fileName));
  return family;
}

describe('a version 1 database', () => {
  it('opens with the stored rows of every table', async () => {
    const core = await openCore(await createServicesWithDatabase('database-v1.sqlite'));

    expect(await readDatabaseSnapshot(core)).toMatchObject(rowsV1);
    expect(Object.values(rowsV1)).not.toContainEqual([]);
  });

  it('gives the stored balance, streak and timer', async () => {
    const core = await openCore(await createServicesWithDatabase('database-v1.sqlite'));

    const [firstSummary] = await core.runQuery(listProfileSummaries);

    expect(firstSummary).toMatchObject(EXPECTED_FIRST_SUMMARY);
  });

  it('accepts its PIN and recovery answer', async () => {
    const core = await openCore(await createServicesWithDatabase('database-v1.sqlite'));

    expect(await catchRefusal(core.runQuery(verifyPin, '2468'))).toBeNull();
    expect(await catchRefusal(core.runQuery(verifyRecoveryAnswer, 'Paper round'))).toBeNull();
  });
});

describe('a version 1 backup', () => {
  it('restores the stored rows of every table', async () => {
    const family = await restoreFixture('backup-v1.zip');

    expect(await readDatabaseSnapshot(family)).toMatchObject({
      ...rowsV1,
      familySpaces: [{ name: 'The Lindqvist family', theme: 'ocean', weekendDays: [5, 6] }],
      entitlements: expect.any(Array),
    });
  });

  it('gives the stored balance, streak and timer', async () => {
    const family = await restoreFixture('backup-v1.zip');

    const [firstSummary] = await family.runQuery(listProfileSummaries);

    expect(firstSummary).toMatchObject(EXPECTED_FIRST_SUMMARY);
  });

  it('restores the photo of each report', async () => {
    const family = await restoreFixture('backup-v1.zip');

    const { reports } = await readDatabaseSnapshot(family);
    const photoNames = reports.flatMap(({ photoUri }) => photoUri ?? []);

    expect(photoNames.map((fileName) => family.services.photos.files.get(fileName))).toEqual([
      Uint8Array.of(0xff, 0xd8, 1, 0xff, 0xd9),
      Uint8Array.of(0xff, 0xd8, 2, 0xff, 0xd9),
    ]);
  });
});

describe('a database from a newer release', () => {
  it('is refused after reading nothing but its version', async () => {
    const services = await createServicesWithDatabase('database-v1.sqlite');
    const connection = await services.sqlStorage.openConnection();
    await connection.execute(`PRAGMA user_version = ${migrations.length + 1}`);
    const statements: string[] = [];
    services.sqlStorage.onExecute = (sql) => statements.push(sql);

    expect(await catchRefusal(openCore(services))).toEqual({ code: 'databaseTooNew' });
    expect(statements).toEqual(['PRAGMA user_version']);
  });
});
