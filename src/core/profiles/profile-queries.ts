import type { Context } from '@/core/context';
import { memoizeQuery } from '@/core/database/memoize-query';
import { INSERTION_ORDER } from '@/core/database/rows';
import { profiles } from '@/core/database/schema';
import { markReadOnly } from '@/core/plans/plan';
import { RefusalError, requireFound } from '@/core/refusal';

import { isUsableProfile, type Profile } from './profile';

const prepareProfilesQuery = memoizeQuery((db) =>
  db.select().from(profiles).orderBy(INSERTION_ORDER).prepare(),
);

/** Lists every profile, oldest first, including the archived and read-only ones. */
export async function listProfiles({ db, plan }: Context): Promise<Profile[]> {
  const rows = await prepareProfilesQuery(db).all();
  return markReadOnly(plan, 'profiles', rows, (profile) => !profile.archived);
}

export async function listUsableProfiles(context: Context): Promise<Profile[]> {
  return (await listProfiles(context)).filter(isUsableProfile);
}

export async function requireUsableProfile(context: Context, profileId: string): Promise<Profile> {
  const profile = (await listUsableProfiles(context)).find(({ id }) => id === profileId);
  if (!profile) {
    throw new RefusalError({ code: 'profileUnavailable' });
  }
  return profile;
}

/** Refuses with `notFound` for an unknown id; the JSON column `assignedProfileIds` has no foreign key. */
export async function requireProfiles(context: Context, profileIds: string[]): Promise<void> {
  const allProfiles = await listProfiles(context);
  for (const profileId of profileIds) {
    requireFound(allProfiles.find(({ id }) => id === profileId));
  }
}
