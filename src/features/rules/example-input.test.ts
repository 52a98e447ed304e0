import { buildRuleSet } from '@test/builders';

import { findExampleError, getExampleRemainingMin } from './example-input';

describe('getExampleRemainingMin', () => {
  it.each([10, 25, 60])('exceeds a carryCapMin of %i', (carryCapMin) => {
    const rules = buildRuleSet({ carryMode: 'capped', carryCapMin, maxAvailableMin: 120 });

    expect(getExampleRemainingMin(rules)).toBeGreaterThan(carryCapMin);
  });

  it('is limited to maxAvailableMin', () => {
    expect(getExampleRemainingMin(buildRuleSet({ maxAvailableMin: 15 }))).toBe(15);
  });
});

describe('findExampleError', () => {
  it.each([NaN, 14, 721])('names the field when maxAvailableMin is %d', (maxAvailableMin) => {
    expect(findExampleError(buildRuleSet({ maxAvailableMin }))).toBe(
      '“Most in one day” needs a whole number from 15 to 720.',
    );
  });

  it('ignores carryCapMin unless carryMode is capped', () => {
    expect(findExampleError(buildRuleSet({ carryMode: 'all', carryCapMin: NaN }))).toBeUndefined();
  });
});
