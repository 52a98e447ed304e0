import type { Profile } from '@/core/profiles/profile';
import { requireFound } from '@/core/refusal';
import { findDuplicateRuleSet } from '@/core/rules/duplicate-rule-set';
import { type DayType, isFamilyDefault, type RuleSet } from '@/core/rules/rule-set';
import { RULE_SET_NAME_MAX_LENGTH, type RuleSetInput } from '@/core/rules/rule-set-schema';

type Owner = Pick<Profile, 'id' | 'name'>;

const FAMILY_NAMES = {
  default: 'Everyday rules',
  weekday: 'Weekday rules',
  weekend: 'Weekend rules',
};

/** Special rules are named after their occasion, so they get no suggestion. */
export function suggestName(dayType: DayType, owner: Owner | undefined): string {
  if (dayType === 'special') {
    return '';
  }
  const familyName = FAMILY_NAMES[dayType];
  const name = owner ? `${owner.name}’s ${familyName.toLowerCase()}` : familyName;
  return name.length <= RULE_SET_NAME_MAX_LENGTH ? name : familyName;
}

/** Lists the owners that can get another rule set of `dayType`. The family, `null`, is first. */
export function listAvailableOwnerIds(
  dayType: DayType,
  ruleSets: RuleSet[],
  profiles: Owner[],
): (string | null)[] {
  const ownerIds = profiles.length > 1 ? [null, ...profiles.map(({ id }) => id)] : [null];
  return ownerIds.filter((profileId) => !findDuplicateRuleSet(ruleSets, { dayType, profileId }));
}

/** A new rule set starts with the numbers of the family's default one. */
export function buildDraft(
  dayType: DayType,
  ruleSets: RuleSet[],
  profiles: Owner[],
): Omit<RuleSetInput, 'id'> {
  const [profileId = null] = listAvailableOwnerIds(dayType, ruleSets, profiles);
  const owner = profiles.find(({ id }) => id === profileId);
  const { allowanceMin, maxAvailableMin, carryMode, carryCapMin } = requireFound(
    ruleSets.find(isFamilyDefault),
  );
  return {
    name: suggestName(dayType, owner),
    dayType,
    profileId,
    allowanceMin,
    maxAvailableMin,
    carryMode,
    carryCapMin,
    specialRanges: [],
  };
}
