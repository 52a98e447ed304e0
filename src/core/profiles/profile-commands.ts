import { eq } from 'drizzle-orm';

import type { CommandContext } from '@/core/context';
import { balances, profiles, streaks } from '@/core/database/schema';
import { requireBelowLimit } from '@/core/plans/plan';
import { RefusalError, requireFound } from '@/core/refusal';
import { grantMissingAllowances } from '@/core/rollover/missing-allowances';
import { parseInput } from '@/core/validation';

import type { Profile } from './profile';
import { listProfiles } from './profile-queries';
import { type ProfileInput, profileSchema } from './profile-schema';

function countActiveProfiles(allProfiles: Profile[]): number {
  return allProfiles.filter((profile) => !profile.archived).length;
}

/** Updates the profile with `input.id`, or creates it with today's allowance. */
export async function saveProfile(context: CommandContext, input: ProfileInput): Promise<void> {
  const { db, plan, now, today } = context;
  const { id: profileId, ...fields } = parseInput(profileSchema, input);
  const allProfiles = await listProfiles(context);
  const storedProfile = allProfiles.find(({ id }) => id === profileId);

  if (storedProfile?.isReadOnly) {
    throw new RefusalError({ code: 'premiumRequired', feature: 'profiles' });
  }
  if (storedProfile) {
    await db.update(profiles).set(fields).where(eq(profiles.id, profileId));
    return;
  }

  requireBelowLimit(plan, 'profiles', countActiveProfiles(allProfiles));
  await db.insert(profiles).values({ ...fields, id: profileId, createdAt: now });
  await db.insert(balances).values({ profileId, day: today });
  await db.insert(streaks).values({ profileId });
  await grantMissingAllowances(context, [profileId]);
}

export async function archiveProfile(context: CommandContext, profileId: string): Promise<void> {
  const otherProfiles = (await listProfiles(context)).filter(({ id }) => id !== profileId);
  if (countActiveProfiles(otherProfiles) === 0) {
    throw new RefusalError({ code: 'lastActiveProfile' });
  }
  await context.db.update(profiles).set({ archived: true }).where(eq(profiles.id, profileId));
}

export async function unarchiveProfile(context: CommandContext, profileId: string): Promise<void> {
  const allProfiles = await listProfiles(context);
  if (!requireFound(allProfiles.find(({ id }) => id === profileId)).archived) {
    throw new RefusalError({ code: 'alreadyHandled' });
  }
  requireBelowLimit(context.plan, 'profiles', countActiveProfiles(allProfiles));
  await context.db.update(profiles).set({ archived: false }).where(eq(profiles.id, profileId));
}
