import { buildProfile, buildRuleSet } from '@test/builders';

import { buildDraft, listAvailableOwnerIds, suggestName } from './rule-set-drafts';

const maya = buildProfile({ name: 'Maya' });
const theo = buildProfile({ name: 'Theo' });

describe('suggestName', () => {
  it('includes the name of the owner', () => {
    expect(suggestName('weekend', theo)).toBe('Theo’s weekend rules');
  });

  it('omits an owner name that would exceed the length limit', () => {
    expect(suggestName('weekend', buildProfile({ name: 'A'.repeat(30) }))).toBe('Weekend rules');
  });
});

describe('listAvailableOwnerIds', () => {
  it('does not offer the only profile as an owner', () => {
    const ruleSets = [buildRuleSet({ dayType: 'weekend' })];

    expect(listAvailableOwnerIds('weekend', ruleSets, [maya])).toEqual([]);
  });

  it('allows a second special rule set for the family', () => {
    const ruleSets = [buildRuleSet({ dayType: 'special' })];

    expect(listAvailableOwnerIds('special', ruleSets, [maya])).toEqual([null]);
  });
});

describe('buildDraft', () => {
  it('copies the numbers of the default rule set', () => {
    const numbers = { allowanceMin: 35, maxAvailableMin: 75, carryCapMin: 5 };

    expect(buildDraft('weekend', [buildRuleSet(numbers)], [maya])).toMatchObject(numbers);
  });

  it('selects the first owner without a rule set of that dayType', () => {
    const ruleSets = [buildRuleSet(), buildRuleSet({ profileId: maya.id })];

    expect(buildDraft('default', ruleSets, [maya, theo]).profileId).toBe(theo.id);
  });
});
