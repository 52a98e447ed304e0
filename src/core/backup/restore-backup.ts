import type { CommandContext, Context } from '@/core/context';
import type { Core } from '@/core/core';
import { familySpaces } from '@/core/database/schema';
import { findFamily } from '@/core/family/family-queries';
import { hashCredentials } from '@/core/pin/hash-credentials';
import { type Credentials, credentialsSchema } from '@/core/pin/pin-schema';
import { clearMemberVisit } from '@/core/profiles/member-visit';
import { listProfiles } from '@/core/profiles/profile-queries';
import { RefusalError } from '@/core/refusal';
import { clearReportDraft } from '@/core/reports/report-draft';
import { deleteOrphanedPhotos } from '@/core/storage/clean-up';
import { reportCrash } from '@/core/telemetry/crash-report';
import { syncTimerNotifications } from '@/core/timer/timer-notifications';
import { listCurrentSessions } from '@/core/timer/timer-queries';
import { parseInput } from '@/core/validation';

import type { BackupArchive } from './backup-archive';
import { createStepCounter, type ProgressListener } from './progress';
import { restorePhotos } from './restore-photos';
import { restoreRows } from './restore-rows';

export interface RestoreRequest {
  archive: BackupArchive;
  /** Required before onboarding. Afterwards it is refused, and the current credentials stay. */
  credentials?: Credentials;
  onProgress: ProgressListener;
}

async function restoreFamilySpace(
  context: Context,
  { archive: { manifest }, credentials }: RestoreRequest,
): Promise<void> {
  const { db, services } = context;
  const columns = { ...manifest.family, lastBackupAt: manifest.createdAt };

  if (!(await findFamily(context))) {
    const validCredentials = parseInput(credentialsSchema, credentials);
    const credentialColumns = await hashCredentials(services.crypto, validCredentials);
    await db.insert(familySpaces).values({ ...columns, ...credentialColumns });
  } else if (credentials) {
    throw new RefusalError({ code: 'alreadyHandled' });
  } else {
    await db.update(familySpaces).set(columns);
  }
}

/** After the commit, removes the notifications, flags and exports of the data being replaced. */
async function clearDeviceState(context: CommandContext): Promise<void> {
  const { services } = context;
  // A rejection would tell the parent that nothing changed, although the restore has committed.
  const afterCommit: CommandContext['afterCommit'] = (effect) =>
    context.afterCommit(() => effect().catch((error: unknown) => reportCrash(services, error)));

  for (const session of await listCurrentSessions(context)) {
    await syncTimerNotifications({ ...context, afterCommit }, { ...session, state: 'stopped' });
  }
  for (const profile of await listProfiles(context)) {
    afterCommit(() => clearMemberVisit(services, profile.id));
  }
  afterCommit(() => clearReportDraft(services));
  afterCommit(() => services.files.deleteExports());
}

async function replaceFamily(context: CommandContext, request: RestoreRequest): Promise<void> {
  const { archive, onProgress } = request;
  const photoCount = archive.photoEntriesByFileName.size;
  const completeStep = createStepCounter(archive.manifest, photoCount, onProgress);

  await clearDeviceState(context);
  await restoreFamilySpace(context, request);
  await restoreRows(context, archive, completeStep);
  await restorePhotos(context, archive, completeStep);
}

/**
 * Replaces all family data in one transaction. Both sets of photos exist until it ends. The set
 * that no report refers to is then deleted, here or, if the app is killed, at the next launch.
 */
export async function restoreBackup(core: Core, request: RestoreRequest): Promise<void> {
  try {
    await core.runCommand(replaceFamily, request);
  } finally {
    await deleteOrphanedPhotos(core).catch((error: unknown) => reportCrash(core.services, error));
  }
}
