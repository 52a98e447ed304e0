import { buildRuleSet } from '@test/builders';

import { calculateCarryOver, calculateRollover } from './calculate-rollover';

it.each([
  { carryMode: 'none', remainingMin: 25, carriedMin: 0, expiredMin: 25 },
  { carryMode: 'all', remainingMin: 25, carriedMin: 25, expiredMin: 0 },
  { carryMode: 'capped', remainingMin: 25, carriedMin: 10, expiredMin: 15 },
  { carryMode: 'capped', remainingMin: 7, carriedMin: 7, expiredMin: 0 },
] as const)(
  'carries $carriedMin of $remainingMin minutes in mode $carryMode with a cap of 10',
  ({ carryMode, remainingMin, ...expectedCarryOver }) => {
    const ruleSet = buildRuleSet({ carryMode, carryCapMin: 10 });

    expect(calculateCarryOver(remainingMin, ruleSet)).toEqual(expectedCarryOver);
  },
);

it("uses the closing day's carry rule and the opening day's allowance and maximum", () => {
  const closingRules = buildRuleSet({ carryMode: 'capped', carryCapMin: 40, allowanceMin: 90 });
  const openingRules = buildRuleSet({ carryMode: 'none', allowanceMin: 30, maxAvailableMin: 45 });

  expect(calculateRollover(100, closingRules, openingRules)).toEqual({
    expiredMin: 60,
    carriedMin: 40,
    allowanceMin: 30,
    toBankMin: 25,
    todayMin: 45,
  });
});
