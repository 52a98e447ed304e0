import { createBackupBytes, restoreBackupBytes } from '@test/backup-helpers';
import { TEST_PIN, TEST_RECOVERY } from '@test/builders';
import { type DatabaseSnapshot, readDatabaseSnapshot } from '@test/database-snapshot';

import { type Device, runOnNewDevice } from './device';

const NEW_CREDENTIAL_COLUMNS = {
  pinHash: expect.any(String),
  pinSalt: expect.any(String),
  pinLength: TEST_PIN.length,
  recoveryQ: TEST_RECOVERY.question,
  recoveryHash: expect.any(String),
  recoverySalt: expect.any(String),
};

/** A backup holds no credentials and no entitlement, and a running timer is restored as paused. */
function buildExpectedSnapshot(source: DatabaseSnapshot, now: number): DatabaseSnapshot {
  return {
    ...source,
    entitlements: [],
    familySpaces: source.familySpaces.map((family) => ({
      ...family,
      ...NEW_CREDENTIAL_COLUMNS,
      lastBackupAt: now,
    })),
    streaks: source.streaks.map((streak) => ({ ...streak, checkpoint: expect.anything() })),
    timerSessions: source.timerSessions.map((session) =>
      session.state === 'running' ? { ...session, state: 'paused', pausedAt: now } : session,
    ),
  };
}

/** Restores a backup of `source` on a new device, and compares every table and photo. */
export async function expectBackupRoundTrip(source: Device) {
  const { time, timeZone } = source.services.clock;
  const bytes = await createBackupBytes(source);
  const snapshot = await readDatabaseSnapshot(source.core);
  const reportPhotos = [...source.services.photos.files].filter(([fileName]) =>
    snapshot.reports.some(({ photoUri }) => photoUri === fileName),
  );

  await runOnNewDevice(async (target) => {
    Object.assign(target.services.clock, { time, timeZone });
    await restoreBackupBytes(target, bytes, {
      credentials: { pin: TEST_PIN, recovery: TEST_RECOVERY },
    });

    expect(await readDatabaseSnapshot(target.core)).toEqual(buildExpectedSnapshot(snapshot, time));
    expect(target.services.photos.files).toEqual(new Map(reportPhotos));
  });
}
