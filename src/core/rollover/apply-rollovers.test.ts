import { saveEntitlement } from '@/core/billing/entitlement';
import { archiveProfile, unarchiveProfile } from '@/core/profiles/profile-commands';
import { saveCalendarExceptions } from '@/core/rules/calendar-exceptions';
import { NO_ENTITLEMENT } from '@/core/services/billing';
import { startTimer } from '@/core/timer/timer-commands';
import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';
import { createTestServices } from '@test/test-services';

async function listAllowances(family: TestFamily, profileId = family.profileId) {
  return (await family.listEntries('allowance'))
    .filter((entry) => entry.profileId === profileId)
    .map(({ day, minutes }) => [day, minutes]);
}

describe('one midnight', () => {
  let family: TestFamily;

  beforeEach(async () => {
    family = await createTestFamily();
    await family.addMinutes({ todayMin: 25 });
  });

  it('grants and expires nothing under the initial rules', async () => {
    await family.advanceTime({ days: 1 });

    expect(await family.getBalance()).toMatchObject({
      todayMin: 25,
      bankMin: 0,
      day: '2027-01-05',
    });
  });

  it('writes no entry of 0 minutes', async () => {
    await family.advanceTime({ days: 1 });

    const types = (await family.listEntries()).map(({ type }) => type);
    expect(types).toEqual(['adjust', 'carryOver', 'carryOver']);
  });

  it('expires, carries over, grants the allowance and banks the excess, in that order', async () => {
    await family.setDefaultRules({
      carryMode: 'capped',
      carryCapMin: 10,
      allowanceMin: 40,
      maxAvailableMin: 45,
    });

    await family.advanceTime({ days: 1 });

    expect((await family.listEntries()).slice(1)).toMatchObject([
      { day: '2027-01-04', type: 'expire', bucket: 'today', minutes: -15 },
      { day: '2027-01-04', type: 'carryOver', bucket: 'today', minutes: -10 },
      { day: '2027-01-05', type: 'carryOver', bucket: 'today', minutes: 10 },
      { day: '2027-01-05', type: 'allowance', bucket: 'today', minutes: 40 },
      { day: '2027-01-05', type: 'toBank', bucket: 'today', minutes: -5 },
      { day: '2027-01-05', type: 'toBank', bucket: 'bank', minutes: 5 },
    ]);
  });

  it('never expires bank or reserved minutes', async () => {
    await family.setDefaultRules({ carryMode: 'none' });
    await family.addMinutes({ bankMin: 60, reservedMin: 40 });

    await family.advanceTime({ days: 1 });

    expect(await family.getBalance()).toMatchObject({ todayMin: 0, bankMin: 60, reservedMin: 40 });
  });

  it("runs before a command, so that a stale screen cannot spend yesterday's minutes", async () => {
    await family.setDefaultRules({ carryMode: 'none', allowanceMin: 10 });
    family.services.clock.advance({ days: 1 });

    const refusal = await catchRefusal(family.runCommand(startTimer, family.profileId, 25));

    expect(refusal).toEqual({ code: 'insufficientMinutes', bucket: 'today', availableMin: 10 });
  });

  it("gives today's numbers once when the foreground and midnight checkpoints overlap", async () => {
    await family.setDefaultRules({ allowanceMin: 30 });

    await Promise.all([family.advanceTime({ hours: 16 }), family.advanceTime({ seconds: 1 })]);

    expect(await family.getBalance()).toMatchObject({ todayMin: 55, day: '2027-01-05' });
  });

  it('does not repeat after a restart without the key-value storage', async () => {
    await family.setDefaultRules({ allowanceMin: 30 });
    await family.advanceTime({ days: 1 });

    await family.services.keyValueStorage.clear();
    await family.restart();
    await family.advanceTime({ minutes: 1 });

    expect(await listAllowances(family)).toEqual([['2027-01-05', 30]]);
  });
});

describe('time zones', () => {
  async function createLondonFamily(isoInstant: string) {
    const services = createTestServices();
    services.clock.timeZone = 'Europe/London';
    services.clock.setTime(isoInstant);
    const family = await createTestFamily({ services });
    await family.setDefaultRules({ allowanceMin: 30 });
    return family;
  }

  it.each([
    { hourCount: 23, dayStart: '2027-03-28T00:00:00Z', nextDay: '2027-03-29' },
    { hourCount: 25, dayStart: '2027-10-31T00:00:00+01:00', nextDay: '2027-11-01' },
  ])(
    'rolls over once, at the end of a $hourCount-hour day',
    async ({ hourCount, dayStart, nextDay }) => {
      const family = await createLondonFamily(dayStart);

      await family.advanceTime({ hours: hourCount, seconds: -1 });
      expect(await listAllowances(family)).toEqual([]);

      await family.advanceTime({ seconds: 1 });
      expect(await listAllowances(family)).toEqual([[nextDay, 30]]);
    },
  );

  it('grants no second allowance when the zone moves west into yesterday and back', async () => {
    const family = await createLondonFamily('2027-01-04T23:00:00Z');

    for (const timeZone of ['Europe/London', 'America/Los_Angeles', 'Europe/London']) {
      family.services.clock.timeZone = timeZone;
      await family.advanceTime({ hours: 2 });
    }

    expect(await listAllowances(family)).toEqual([['2027-01-05', 30]]);
  });

  it('dates an entry with the current day while the device shows yesterday', async () => {
    const family = await createLondonFamily('2027-01-05T01:00:00Z');
    family.services.clock.timeZone = 'America/Los_Angeles';

    await family.addMinutes({ bankMin: 5 });

    expect(await family.listEntries()).toMatchObject([{ day: '2027-01-05' }]);
  });
});

describe('missed days', () => {
  async function runTenDays(launchIntervalDayCount: number) {
    const family = await createTestFamily({ plan: 'premium' });
    await family.setDefaultRules({ allowanceMin: 30, maxAvailableMin: 45, carryMode: 'none' });
    await family.addRuleSet({ dayType: 'weekend', allowanceMin: 60, maxAvailableMin: 100 });
    await family.runCommand(saveCalendarExceptions, {
      startDay: '2027-01-12',
      endDay: '2027-01-12',
      ruleSetId: null,
    });
    for (let dayCount = 0; dayCount < 10; dayCount += launchIntervalDayCount) {
      await family.advanceTime({ days: launchIntervalDayCount });
    }
    const entries = (await family.listEntries()).map((entry) => ({
      ...entry,
      id: '',
      profileId: '',
    }));
    const { todayMin, bankMin } = await family.getBalance();
    return { entries, todayMin, bankMin };
  }

  it('gives the same entries and balances after 10 days closed as when opened daily', async () => {
    const closedResult = await runTenDays(10);

    expect(closedResult).toEqual(await runTenDays(1));
    // Sunday banks 60 + 60 - 100 and Monday banks 100 + 30 - 45.
    expect(closedResult).toMatchObject({ todayMin: 30, bankMin: 20 + 85 });
  });
});

describe('several profiles', () => {
  let family: TestFamily;
  let siblingId: string;

  beforeEach(async () => {
    family = await createTestFamily({ plan: 'premium' });
    siblingId = await family.addProfile();
    await family.setDefaultRules({ allowanceMin: 10 });
  });

  it('gives siblings their own allowances', async () => {
    await family.addRuleSet({ profileId: siblingId, allowanceMin: 45 });

    await family.advanceTime({ days: 1 });

    expect(await listAllowances(family)).toEqual([['2027-01-05', 10]]);
    expect(await listAllowances(family, siblingId)).toEqual([['2027-01-05', 45]]);
  });

  it('advances the day of a read-only profile and writes no entry', async () => {
    await family.setDefaultRules({ carryMode: 'none' });
    await family.addMinutes({ todayMin: 25 }, siblingId);
    await family.setPlan('free');

    await family.advanceTime({ days: 2 });

    expect(await family.getBalance(siblingId)).toMatchObject({ todayMin: 25, day: '2027-01-06' });
    expect(await listAllowances(family, siblingId)).toEqual([]);
  });

  it('grants nothing for the days on which a profile was archived', async () => {
    await family.runCommand(archiveProfile, siblingId);
    family.services.clock.advance({ days: 3 });

    await family.runCommand(unarchiveProfile, siblingId);
    await family.advanceTime({ days: 1 });

    expect(await listAllowances(family, siblingId)).toEqual([['2027-01-08', 10]]);
  });

  describe('when Premium ends on the second of three missed days', () => {
    beforeEach(async () => {
      await family.addRuleSet({ dayType: 'weekday', allowanceMin: 25 });
      const expiresAt = Date.parse('2027-01-06T12:00:00Z');
      await family.runCommand(saveEntitlement, { ...NO_ENTITLEMENT, isPremium: true, expiresAt });
      family.services.network.isOnline = false;
      await family.advanceTime({ days: 3 });
    });

    it('uses the default rule set from the third day', async () => {
      expect(await listAllowances(family)).toEqual([
        ['2027-01-05', 25],
        ['2027-01-06', 25],
        ['2027-01-07', 10],
      ]);
    });

    it('gives the second profile the two Premium days only', async () => {
      expect(await listAllowances(family, siblingId)).toEqual([
        ['2027-01-05', 25],
        ['2027-01-06', 25],
      ]);
    });
  });
});
