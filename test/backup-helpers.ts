import { createBackup } from '@/core/backup/create-backup';
import { pickBackup } from '@/core/backup/pick-backup';
import { restoreBackup, type RestoreRequest } from '@/core/backup/restore-backup';
import { requireFound } from '@/core/refusal';

import type { TestFamily } from './test-family';

/** A family, or an installation that has none yet. */
type TestDevice = Pick<TestFamily, 'core' | 'services'>;

export const ignoreProgress = async () => undefined;

/** Returns a backup's content without sharing it, so `lastBackupAt` does not change. */
export async function createBackupBytes({ core, services }: TestDevice): Promise<Uint8Array> {
  const { uri } = await createBackup(core, ignoreProgress);
  return new Uint8Array(services.files.readExport(uri));
}

export async function pickBackupBytes({ core, services }: TestDevice, bytes: Uint8Array) {
  services.files.pickedBytes = bytes;
  return requireFound((await pickBackup(core)) ?? undefined);
}

/** Restores as Settings does, or as onboarding does when `options` has `credentials`. */
export async function restoreBackupBytes(
  device: TestDevice,
  bytes: Uint8Array,
  options: Partial<RestoreRequest> = {},
) {
  const { archive } = await pickBackupBytes(device, bytes);
  await restoreBackup(device.core, { archive, onProgress: ignoreProgress, ...options });
}
