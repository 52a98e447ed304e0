import { strFromU8, strToU8, type Unzipped, unzipSync, zipSync } from 'fflate';

import { getPageEntryName, type Manifest, MANIFEST_ENTRY_NAME } from '@/core/backup/backup-format';
import { createBackup } from '@/core/backup/create-backup';
import { pickBackup } from '@/core/backup/pick-backup';
import { restoreBackup, type RestoreRequest } from '@/core/backup/restore-backup';
import { requireFound } from '@/core/refusal';

import { readDatabaseSnapshot } from './database-snapshot';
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

/** Returns everything that a failed restore must leave unchanged. */
export async function readDeviceState({ core, services }: TestDevice) {
  return {
    database: await readDatabaseSnapshot(core),
    photos: new Map(services.photos.files),
    flags: new Map(services.keyValueStorage.items),
    notifications: services.notifications.listScheduled(),
  };
}

/** Returns a ZIP file with the entries of `bytes`, added to or replaced by `entries`. */
export function setEntries(bytes: Uint8Array, entries: Unzipped) {
  return zipSync({ ...unzipSync(bytes), ...entries });
}

function editJsonEntry<Json>(bytes: Uint8Array, entryName: string, edit: (json: Json) => unknown) {
  const json = JSON.parse(strFromU8(requireFound(unzipSync(bytes)[entryName]))) as Json;
  return setEntries(bytes, { [entryName]: strToU8(JSON.stringify(edit(json))) });
}

export function updateManifest(bytes: Uint8Array, changes: object) {
  return editJsonEntry<Manifest>(bytes, MANIFEST_ENTRY_NAME, (json) => ({ ...json, ...changes }));
}

/** Applies `changes` to the rows of the table's first page that have the values of `filter`. */
export function updateRows(bytes: Uint8Array, tableName: string, changes: object, filter = {}) {
  return editJsonEntry<Record<string, unknown>[]>(bytes, getPageEntryName(tableName, 0), (rows) =>
    rows.map((row) => {
      const isMatch = Object.entries(filter).every(([column, value]) => row[column] === value);
      return isMatch ? { ...row, ...changes } : row;
    }),
  );
}
