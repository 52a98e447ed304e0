import type { Plan } from '@/core/plans/plan';
import type { Day } from '@/core/time/day';
import { buildRuleSet } from '@test/builders';

import type { CalendarException, RuleSet, SpecialRange } from './rule-set';
import { selectRuleSet } from './select-rule-set';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';

const familyDefault = buildRuleSet({ name: 'Default' });
const weekday = buildRuleSet({ dayType: 'weekday' });
const weekend = buildRuleSet({ dayType: 'weekend', allowanceMin: 60, carryMode: 'none' });

function buildSpecial(startDay: Day, endDay: Day, overrides: Partial<SpecialRange> = {}) {
  const range = { startDay, endDay, isYearly: false, createdAt: 0, ...overrides };
  return buildRuleSet({ dayType: 'special', specialRanges: [range] });
}

/** Selects for the profile `maya` among `ruleSets` and the family's default. */
function selectForDay(
  day: Day,
  ruleSets: RuleSet[],
  {
    exception,
    plan = 'premium',
  }: { exception?: Omit<CalendarException, 'date'>; plan?: Plan } = {},
) {
  const exceptionsByDay = new Map(exception && [[day, { ...exception, date: day }]]);
  return selectRuleSet(
    { ruleSets: [familyDefault, ...ruleSets], exceptionsByDay, weekendDays: [0, 6] },
    { profileId: 'maya', day, plan },
  );
}

describe('precedence', () => {
  const special = buildSpecial(SATURDAY, SATURDAY);
  const exception = { ruleSetId: weekday.id, noAllowance: false };

  it('uses the default when no other rule set covers the day', () => {
    expect(selectForDay(FRIDAY, [weekend, special])).toBe(familyDefault);
  });

  it('prefers the weekday or weekend rule set to the default', () => {
    expect(selectForDay(FRIDAY, [weekday, weekend])).toBe(weekday);
    expect(selectForDay(SATURDAY, [weekday, weekend])).toBe(weekend);
  });

  it('prefers a special day to the weekend', () => {
    expect(selectForDay(SATURDAY, [weekend, special])).toBe(special);
  });

  it('prefers an exception to a special day', () => {
    expect(selectForDay(SATURDAY, [special, weekday], { exception })).toBe(weekday);
  });

  it('changes only the allowance for a no-allowance exception', () => {
    const ruleSet = selectForDay(SATURDAY, [weekend], {
      exception: { ruleSetId: null, noAllowance: true },
    });

    expect(ruleSet).toEqual({ ...weekend, allowanceMin: 0 });
  });

  it("uses only the family's default on Free", () => {
    const ruleSets = [weekday, weekend, special, buildRuleSet({ profileId: 'maya' })];

    expect(selectForDay(SATURDAY, ruleSets, { exception, plan: 'free' })).toBe(familyDefault);
  });
});

describe('special ranges', () => {
  it.each([
    ['2027-02-14', false],
    ['2027-02-15', true],
    ['2027-02-19', true],
    ['2027-02-20', false],
    ['2028-02-15', false],
  ])('15 to 19 February 2027 covers %s: %s', (day, isCovered) => {
    const special = buildSpecial('2027-02-15', '2027-02-19');

    expect(selectForDay(day, [special]) === special).toBe(isCovered);
  });

  it.each([
    ['2027-06-10', '2027-06-10', '2030-06-10', true],
    ['2027-06-10', '2027-06-10', '2030-06-11', false],
    ['2027-12-20', '2028-01-03', '2028-01-04', false],
    ['2027-12-20', '2028-01-03', '2028-12-19', false],
    ['2027-12-20', '2028-01-03', '2028-12-20', true],
    ['2027-12-20', '2028-01-03', '2029-01-03', true],
    ['2028-02-29', '2028-02-29', '2029-02-28', true],
    ['2028-02-29', '2028-02-29', '2029-03-01', false],
    ['2028-02-29', '2028-02-29', '2032-02-28', false],
    ['2028-02-29', '2028-02-29', '2032-02-29', true],
    ['2027-02-27', '2027-03-02', '2028-02-29', true],
  ])('yearly %s to %s covers %s: %s', (startDay, endDay, day, isCovered) => {
    const special = buildSpecial(startDay, endDay, { isYearly: true });

    expect(selectForDay(day, [special]) === special).toBe(isCovered);
  });

  it('prefers the shortest range, even to a newer one', () => {
    const holidays = buildSpecial('2027-07-20', '2027-08-31', { createdAt: 2 });
    const birthday = buildSpecial('2027-08-05', '2027-08-05', { createdAt: 1 });

    expect(selectForDay('2027-08-05', [holidays, birthday])).toBe(birthday);
  });

  it('prefers the newest of ranges of equal length', () => {
    const older = buildSpecial('2027-08-04', '2027-08-05', { createdAt: 1 });
    const newer = buildSpecial('2027-08-05', '2027-08-06', { createdAt: 2 });

    expect(selectForDay('2027-08-05', [older, newer])).toBe(newer);
  });
});

describe("a profile's rule set", () => {
  it("wins over the family's of the same day type", () => {
    const ownWeekend = buildRuleSet({ dayType: 'weekend', profileId: 'maya' });

    expect(selectForDay(SATURDAY, [weekend, ownWeekend])).toBe(ownWeekend);
  });

  it("loses to the family's of a more specific day type", () => {
    expect(selectForDay(SATURDAY, [buildRuleSet({ profileId: 'maya' }), weekend])).toBe(weekend);
  });

  it('never applies to a sibling, even through an exception', () => {
    const siblingWeekend = buildRuleSet({ dayType: 'weekend', profileId: 'theo' });
    const exception = { ruleSetId: siblingWeekend.id, noAllowance: false };

    expect(selectForDay(SATURDAY, [siblingWeekend], { exception })).toBe(familyDefault);
  });
});
