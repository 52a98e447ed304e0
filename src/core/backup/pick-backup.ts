import type { Core } from '@/core/core';
import { type LimitedFeature, markReadOnly, type Plan } from '@/core/plans/plan';
import type { ProfileInput } from '@/core/profiles/profile-schema';
import { refuseOnFailure } from '@/core/refusal';

import { type BackupArchive, getRowCount, openBackupArchive, readPages } from './backup-archive';
import {
  type BackupTable,
  PROFILE_TABLE,
  REPORT_TABLE,
  REWARD_TABLE,
  TASK_TABLE,
} from './backup-tables';

/** What a parent sees before restoring. It leaves out archived and deleted items. */
export interface BackupSummary {
  familyName: string;
  createdAt: number;
  profiles: ProfileInput[];
  tasks: { isCustom: boolean }[];
  rewards: { isCustom: boolean }[];
  reportCount: number;
  photoCount: number;
}

export interface PickedBackup {
  archive: BackupArchive;
  summary: BackupSummary;
}

export interface ReadOnlyItems {
  profileNames: string[];
  taskCount: number;
  rewardCount: number;
}

async function readRows<Row>(archive: BackupArchive, table: BackupTable<Row>): Promise<Row[]> {
  const rows: Row[] = [];
  await readPages(archive, table, (page) => void rows.push(...page));
  return rows;
}

async function summarizeBackup(archive: BackupArchive): Promise<BackupSummary> {
  return {
    familyName: archive.manifest.family.name,
    createdAt: archive.manifest.createdAt,
    profiles: (await readRows(archive, PROFILE_TABLE)).filter(({ archived }) => !archived),
    tasks: (await readRows(archive, TASK_TABLE)).filter(({ deletedAt }) => deletedAt === null),
    rewards: (await readRows(archive, REWARD_TABLE)).filter(({ deletedAt }) => deletedAt === null),
    reportCount: getRowCount(archive, REPORT_TABLE.name),
    photoCount: archive.photoEntriesByFileName.size,
  };
}

/** Opens the file picker and reads the chosen backup's summary. Returns `null` on cancellation. */
export async function pickBackup({ services }: Core): Promise<PickedBackup | null> {
  const file = await refuseOnFailure(services.files.pickFile(), { code: 'fileWriteFailed' });
  if (!file) {
    return null;
  }
  const archive = await openBackupArchive(file);
  return { archive, summary: await summarizeBackup(archive) };
}

/** Returns the items of the backup that are beyond the limits of `plan`. */
export function getReadOnlyItems(summary: BackupSummary, plan: Plan): ReadOnlyItems {
  function selectReadOnly<Item>(feature: LimitedFeature, countedItems: Item[]): Item[] {
    return markReadOnly(plan, feature, countedItems, () => true).filter((item) => item.isReadOnly);
  }
  const customTasks = summary.tasks.filter(({ isCustom }) => isCustom);
  const customRewards = summary.rewards.filter(({ isCustom }) => isCustom);

  return {
    profileNames: selectReadOnly('profiles', summary.profiles).map(({ name }) => name),
    taskCount: selectReadOnly('customTasks', customTasks).length,
    rewardCount: selectReadOnly('customRewards', customRewards).length,
  };
}
