import { createDateFormatter } from '@/core/format/date-formatter';
import { buildRuleSet } from '@test/builders';

import { describeDays, describeDeletion, describePrecedence } from './rule-captions';

const formatter = createDateFormatter(
  { languageTag: 'en-GB', regionCode: 'GB', firstWeekday: 1, uses24HourClock: true },
  'UTC',
  '2027-01-04',
);

describe('describeDays', () => {
  it('counts the special ranges after the first two', () => {
    const specialRanges = ['02', '03', '04', '05'].map((month) => ({
      startDay: `2027-${month}-01`,
      endDay: `2027-${month}-05`,
      isYearly: false,
      createdAt: 0,
    }));

    expect(describeDays(buildRuleSet({ dayType: 'special', specialRanges }), formatter)).toBe(
      '1 Feb to 5 Feb, 1 Mar to 5 Mar and 2 more',
    );
  });
});

describe('describePrecedence', () => {
  const profileDefault = buildRuleSet({ dayType: 'default', profileId: 'theo' });

  it('names the family rule sets that take precedence', () => {
    const ruleSets = [buildRuleSet({ name: 'Lazy days', dayType: 'weekend' })];

    expect(describePrecedence(profileDefault, ruleSets)).toContain('don’t replace “Lazy days”');
  });

  it('returns undefined when the family has only its default rule set', () => {
    expect(describePrecedence(profileDefault, [buildRuleSet()])).toBeUndefined();
  });
});

describe('describeDeletion', () => {
  const exceptionsByDay = new Map(
    ['2027-01-12', '2027-01-13'].map((date) => [
      date,
      { date, ruleSetId: 'weekend', noAllowance: false },
    ]),
  );

  it('names the exceptions that use the rule set', () => {
    const text = describeDeletion(buildRuleSet({ id: 'weekend' }), { exceptionsByDay }, formatter);

    expect(text).toContain('what the calendar sets for 12 Jan to 13 Jan');
  });

  it('omits the exceptions of other rule sets', () => {
    const text = describeDeletion(buildRuleSet({ id: 'weekday' }), { exceptionsByDay }, formatter);

    expect(text).not.toContain('calendar');
  });
});
