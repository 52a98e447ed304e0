import type { RuleSet } from './rule-set';

/**
 * Finds another rule set with the `dayType` and `profileId` of `candidate`. Only special rule sets
 * can exist more than once for the same owner.
 */
export function findDuplicateRuleSet(
  ruleSets: RuleSet[],
  candidate: Pick<RuleSet, 'dayType' | 'profileId'> & { id?: string },
): RuleSet | undefined {
  return ruleSets.find(
    ({ id, dayType, profileId }) =>
      id !== candidate.id &&
      dayType !== 'special' &&
      dayType === candidate.dayType &&
      profileId === candidate.profileId,
  );
}
