import type { Context } from '@/core/context';
import { ledgerEntries, profiles, reports, rewards, ruleSets, tasks } from '@/core/database/schema';
import { saveRuleSet } from '@/core/rules/rule-set-commands';
import { NO_ENTITLEMENT } from '@/core/services/billing';
import { checkpointTimers } from '@/core/timer/checkpoint-timers';
import { buildRuleSet } from '@test/builders';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { saveEntitlement } from './entitlement';
import { PRODUCT_IDS } from './products';
import { getSubscription, purchasePremium, refreshEntitlement } from './store-operations';

let family: TestFamily;
let billing: TestFamily['services']['billing'];

// Each test starts with a subscription from 4 January to 4 February.
beforeEach(async () => {
  family = await createTestFamily();
  billing = family.services.billing;
  await purchasePremium(family.core, PRODUCT_IDS.monthly);
});

function getPlan() {
  return family.runQuery(async ({ plan }) => plan);
}

function listFamilyRows({ db }: Context) {
  const tables = [profiles, tasks, reports, rewards, ruleSets, ledgerEntries];
  return Promise.all(tables.map(async (table) => db.select().from(table)));
}

it('loses no row after buying, expiring and buying again', async () => {
  const profileId = await family.addProfile();
  await family.addMinutes({ bankMin: 30 }, profileId);
  await family.runCommand(saveRuleSet, buildRuleSet({ dayType: 'weekend' }));
  for (let index = 0; index < 6; index += 1) {
    await family.addReport(await family.addTask(), { profileId });
    await family.addReward();
  }
  const expectedRows = await family.runQuery(listFamilyRows);

  await family.advanceTime({ days: 40 });
  expect(await getPlan()).toBe('free');
  await purchasePremium(family.core, PRODUCT_IDS.yearly);

  expect(await getPlan()).toBe('premium');
  expect(await family.runQuery(listFamilyRows)).toEqual(expectedRows);
});

describe('a renewal while the app was closed from 4 January to 13 February', () => {
  let secondProfileId: string;

  /** The second profile receives an allowance only on Premium days. */
  async function countPremiumDays() {
    const allowances = await family.listEntries('allowance');
    return allowances.filter(({ profileId }) => profileId === secondProfileId).length;
  }

  beforeEach(async () => {
    secondProfileId = await family.addProfile();
    await family.setDefaultRules({ allowanceMin: 10 });
    family.services.clock.setTime('2027-02-04T15:00:00Z');
    await billing.purchase(PRODUCT_IDS.monthly);
    family.services.clock.setTime('2027-02-13T15:00:00Z');
  });

  it('costs no Premium day', async () => {
    await family.runCommand(checkpointTimers);

    expect(await countPremiumDays()).toBe(40);
  });

  it('costs no Premium day when only the refresh reaches the store', async () => {
    const renewal = await billing.getEntitlement();
    billing.mode = 'unreachable';
    jest.spyOn(billing, 'getEntitlement').mockResolvedValueOnce(renewal);

    await refreshEntitlement(family.core);
    await family.runCommand(checkpointTimers);

    expect(await countPremiumDays()).toBe(40);
  });

  it('leaves the days after expiresAt Free when the store does not answer', async () => {
    billing.mode = 'unreachable';

    await family.runCommand(checkpointTimers);

    expect(await countPremiumDays()).toBe(31);
  });

  it('keeps the days before expiresAt Premium when the renewal was refunded', async () => {
    await billing.clearPurchases();

    await refreshEntitlement(family.core);
    await family.runCommand(checkpointTimers);

    expect(await countPremiumDays()).toBe(31);
  });

  it.each(['succeed', 'unreachable'] as const)(
    'asks the store once per expiresAt in %s mode',
    async (mode) => {
      billing.mode = mode;
      const querySpy = jest.spyOn(billing, 'getEntitlement');

      await family.advanceTime({ days: 1 });
      await family.restart();
      await family.advanceTime({ days: 1 });

      expect(querySpy).toHaveBeenCalledTimes(1);
    },
  );
});

describe('refreshEntitlement', () => {
  it('downgrades when the store lists no subscription', async () => {
    await billing.clearPurchases();

    await refreshEntitlement(family.core);

    expect(await getPlan()).toBe('free');
  });

  it('changes nothing after a store error', async () => {
    const getStoredRow = () => family.runQuery(async ({ entitlement }) => entitlement);
    const expectedRow = await getStoredRow();
    billing.mode = 'unreachable';
    family.services.clock.advance({ days: 40 });

    await refreshEntitlement(family.core);

    expect(await getStoredRow()).toEqual(expectedRow);
  });

  it('grants a pending purchase after its approval', async () => {
    await family.setPlan('free');
    billing.mode = 'pending';
    await purchasePremium(family.core, PRODUCT_IDS.monthly);
    await billing.approvePendingPurchase();

    await refreshEntitlement(family.core);

    expect(await getPlan()).toBe('premium');
  });

  it('finishes outstanding purchases', async () => {
    const finishSpy = jest.spyOn(billing, 'finishPurchases');

    await refreshEntitlement(family.core);

    expect(finishSpy).toHaveBeenCalledTimes(1);
  });

  it('discards an answer that is older than a purchase', async () => {
    await family.setPlan('free');
    jest.spyOn(billing, 'getEntitlement').mockImplementationOnce(async () => {
      await purchasePremium(family.core, PRODUCT_IDS.monthly);
      return NO_ENTITLEMENT;
    });

    await refreshEntitlement(family.core);

    expect(await getPlan()).toBe('premium');
  });
});

describe('getSubscription', () => {
  it('returns null after expiresAt', async () => {
    family.services.clock.setTime('2027-02-04T15:00:00Z');

    expect(await family.runQuery(getSubscription)).toBeNull();
  });

  it.each([
    ['unknown', null],
    ['in the past', Date.parse('2027-01-03T15:00:00Z')],
  ])('gives no renewalDay when renewsAt is %s', async (_, renewsAt) => {
    await family.runCommand(saveEntitlement, { ...(await billing.getEntitlement()), renewsAt });

    expect(await family.runQuery(getSubscription)).toEqual({ period: 'monthly', renewalDay: null });
  });
});
