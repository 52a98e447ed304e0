import type { ReactElement } from 'react';

import type { Profile } from '@/core/profiles/profile';
import type { RuleSet } from '@/core/rules/rule-set';
import { useUsableProfiles } from '@/state/profiles';
import { Avatar } from '@/ui/components/avatar';
import { IconTile } from '@/ui/components/icon-tile';

import { DAY_TYPE_TILES } from './day-type-tiles';

/** Names the profile that `ruleSet` belongs to, or returns `null` when it is the family's. */
export function describeOwner(ruleSet: RuleSet, usableProfiles: Profile[]): string | null {
  const owner = usableProfiles.find(({ id }) => id === ruleSet.profileId);
  return ruleSet.profileId === null ? null : `for ${owner?.name ?? 'an inactive profile'}`;
}

/** The avatar of the rule set's owner, or the icon of its day type. */
export function RuleSetTile({ ruleSet }: { ruleSet: RuleSet }): ReactElement {
  const owner = useUsableProfiles().find(({ id }) => id === ruleSet.profileId);
  return owner ? <Avatar profile={owner} /> : <IconTile {...DAY_TYPE_TILES[ruleSet.dayType]} />;
}
