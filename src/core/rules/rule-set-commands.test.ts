import { updateSettings } from '@/core/family/family-commands';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { getTodayRules } from './rule-config';
import type { RuleSet } from './rule-set';
import { deleteRuleSet } from './rule-set-commands';

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily({ plan: 'premium' });
});

function getRules() {
  return family.runQuery(getTodayRules, family.profileId);
}

describe('saveRuleSet', () => {
  it.each([
    { change: { maxAvailableMin: 60 }, todayMin: 60, bankMin: 40 },
    { change: { carryMode: 'none' }, todayMin: 0, bankMin: 0 },
    { change: { allowanceMin: 15 }, todayMin: 115, bankMin: 0 },
  ] as const)(
    'applies $change to the balance at midnight and not before',
    async ({ change, ...expectedBalance }) => {
      await family.addMinutes({ todayMin: 100 });

      await family.setDefaultRules(change);
      expect(await family.getBalance()).toMatchObject({ todayMin: 100, bankMin: 0 });

      await family.advanceTime({ days: 1 });
      expect(await family.getBalance()).toMatchObject(expectedBalance);
    },
  );

  it.each<Partial<RuleSet>>([
    { allowanceMin: -1 },
    { allowanceMin: 601 },
    { maxAvailableMin: 14 },
    { maxAvailableMin: 721 },
    { dayType: 'special', specialRanges: [] },
  ])('refuses %j', async (overrides) => {
    const refusal = await catchRefusal(family.addRuleSet({ dayType: 'weekend', ...overrides }));

    expect(refusal).toMatchObject({ code: 'invalidInput' });
  });

  it("requires Premium for a day type and for a profile's own rule set", async () => {
    await family.setPlan('free');
    const expectedRefusal = { code: 'premiumRequired', feature: 'ruleSets' };
    const { profileId } = family;

    expect(await catchRefusal(family.addRuleSet({ dayType: 'weekend' }))).toEqual(expectedRefusal);
    expect(await catchRefusal(family.addRuleSet({ profileId }))).toEqual(expectedRefusal);
  });

  it('refuses a second rule set of the same day type and owner', async () => {
    await family.addRuleSet({ dayType: 'weekend' });

    const refusal = await catchRefusal(family.addRuleSet({ dayType: 'weekend' }));

    expect(refusal).toEqual({ code: 'duplicateRuleSet' });
  });

  it("refuses to change the day type of the family's default", async () => {
    const { id } = await getRules();

    const refusal = await catchRefusal(family.addRuleSet({ id, dayType: 'weekend' }));

    expect(refusal).toEqual({ code: 'defaultRuleSetRequired' });
  });

  it('does not make a range the newest when its rule set is edited', async () => {
    const specialRanges = [
      { startDay: '2027-01-04', endDay: '2027-01-05', isYearly: false, createdAt: 0 },
    ];

    for (const id of ['older', 'newer', 'older']) {
      family.services.clock.advance({ minutes: 1 });
      await family.addRuleSet({ id, dayType: 'special', specialRanges });
    }

    expect(await getRules()).toMatchObject({ id: 'newer' });
  });
});

it("refuses to delete the family's default", async () => {
  const refusal = await catchRefusal(family.runCommand(deleteRuleSet, (await getRules()).id));

  expect(refusal).toEqual({ code: 'defaultRuleSetRequired' });
});

it('applies the weekend rule set on a Monday that the family made a weekend day', async () => {
  await family.addRuleSet({ dayType: 'weekend' });

  await family.runCommand(updateSettings, { weekendDays: [0, 1] });

  expect(await getRules()).toMatchObject({ dayType: 'weekend' });
});
