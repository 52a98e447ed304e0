import type { CommandContext } from '@/core/context';
import { familySpaces } from '@/core/database/schema';
import { hashCredentials } from '@/core/pin/hash-credentials';
import { isThemeAvailable } from '@/core/plans/plan';
import { saveProfile } from '@/core/profiles/profile-commands';
import { RefusalError } from '@/core/refusal';
import { INITIAL_RULES } from '@/core/rules/rule-set';
import { saveRuleSet } from '@/core/rules/rule-set-commands';
import { rescheduleTimerNotifications } from '@/core/timer/timer-notifications';
import { parseInput } from '@/core/validation';

import { findFamily } from './family-queries';
import { type NewFamily, newFamilySchema, type Settings, settingsSchema } from './family-schema';

const settingsChangeSchema = settingsSchema.partial();

/** Creates the family space with its default rule set and its first profile. */
export async function createFamily(context: CommandContext, input: NewFamily): Promise<void> {
  const { db, services, now } = context;
  const { name, credentials, profile } = parseInput(newFamilySchema, input);
  if (await findFamily(context)) {
    throw new RefusalError({ code: 'alreadyHandled' });
  }

  await db.insert(familySpaces).values({
    id: services.crypto.createUuid(),
    name,
    createdAt: now,
    ...(await hashCredentials(services.crypto, credentials)),
  });
  await saveRuleSet(context, {
    ...INITIAL_RULES,
    id: services.crypto.createUuid(),
    name: 'Everyday rules',
    dayType: 'default',
    profileId: null,
    specialRanges: [],
  });
  await saveProfile(context, profile);
}

export async function updateSettings(
  context: CommandContext,
  input: Partial<Settings>,
): Promise<void> {
  const changes = parseInput(settingsChangeSchema, input);
  // Drizzle throws on an update without values.
  if (Object.keys(changes).length === 0) {
    return;
  }
  if (changes.theme && !isThemeAvailable(context.plan, changes.theme)) {
    throw new RefusalError({ code: 'premiumRequired', feature: 'themes' });
  }
  await context.db.update(familySpaces).set(changes);
  if ('timerEndAlert' in changes || 'timerWarningAlert' in changes) {
    await rescheduleTimerNotifications(context);
  }
}
