import { createTestFamily } from '@test/test-family';

import { calculateExpiringMin, getTransferLimits } from './transfer-limits';

describe('calculateExpiringMin with 10 minutes today and a change of 15', () => {
  it.each([
    { carryMode: 'none', carryCapMin: 30, target: 'today', expectedMin: 15 },
    { carryMode: 'capped', carryCapMin: 30, target: 'today', expectedMin: 0 },
    { carryMode: 'capped', carryCapMin: 20, target: 'today', expectedMin: 5 },
    { carryMode: 'all', carryCapMin: 20, target: 'today', expectedMin: 0 },
    { carryMode: 'none', carryCapMin: 30, target: 'reserved', expectedMin: 0 },
  ] as const)(
    'returns $expectedMin for $target with carryMode $carryMode and carryCapMin $carryCapMin',
    async ({ target, expectedMin, ...rules }) => {
      const family = await createTestFamily();
      await family.setDefaultRules(rules);
      await family.addMinutes({ todayMin: 10 });

      const limits = await family.runQuery(getTransferLimits, family.profileId);

      expect(calculateExpiringMin(limits, { target, minutes: 15 })).toBe(expectedMin);
    },
  );
});
