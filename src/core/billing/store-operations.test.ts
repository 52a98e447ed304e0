import { catchRefusal } from '@test/refusals';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { PRODUCT_IDS } from './products';
import {
  getSubscription,
  listProducts,
  openSubscriptionPage,
  purchasePremium,
  restorePurchases,
} from './store-operations';

let family: TestFamily;
let billing: TestFamily['services']['billing'];

beforeEach(async () => {
  family = await createTestFamily();
  billing = family.services.billing;
});
afterEach(() => jest.useRealTimers());

function purchaseMonthly() {
  return purchasePremium(family.core, PRODUCT_IDS.monthly);
}

describe.each([
  ['listProducts', () => listProducts(family.core)],
  ['purchasePremium', purchaseMonthly],
  ['restorePurchases', () => restorePurchases(family.core)],
])('%s without a store', (_, runOperation) => {
  it('refuses while the device is offline', async () => {
    family.services.network.isOnline = false;

    expect(await catchRefusal(runOperation())).toEqual({ code: 'storeUnavailable' });
  });

  it('refuses after 10 s without an answer', async () => {
    jest.useFakeTimers();
    const unsettledPromise = new Promise<never>(() => undefined);
    jest.spyOn(billing, 'getProducts').mockReturnValue(unsettledPromise);
    jest.spyOn(billing, 'getEntitlement').mockReturnValue(unsettledPromise);

    const refusal = catchRefusal(runOperation());
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await refusal).toEqual({ code: 'storeUnavailable' });
  });
});

describe('listProducts', () => {
  it('lists monthly before yearly', async () => {
    const reversedProducts = [...(await billing.getProducts())].reverse();
    jest.spyOn(billing, 'getProducts').mockResolvedValue(reversedProducts);

    expect(await listProducts(family.core)).toMatchObject([
      { period: 'monthly' },
      { period: 'yearly' },
    ]);
  });

  it('refuses when the store lists no product', async () => {
    jest.spyOn(billing, 'getProducts').mockResolvedValue([]);

    expect(await catchRefusal(listProducts(family.core))).toEqual({ code: 'storeUnavailable' });
  });
});

describe('purchasePremium', () => {
  it('stores the subscription', async () => {
    expect(await purchaseMonthly()).toBe('purchased');
    expect(await family.runQuery(getSubscription)).toEqual({
      period: 'monthly',
      renewalDay: '2027-02-04',
    });
  });

  it.each([
    ['refuse', 'cancelled'],
    ['pending', 'pending'],
  ] as const)('grants nothing in %s mode', async (mode, expectedStatus) => {
    billing.mode = mode;

    expect(await purchaseMonthly()).toBe(expectedStatus);
    expect(await family.runQuery(getSubscription)).toBeNull();
  });

  it("applies no timeout to the store's sheet", async () => {
    jest.useFakeTimers();
    jest
      .spyOn(billing, 'purchase')
      .mockReturnValue(
        new Promise((resolve) => setTimeout(() => resolve({ status: 'pending' }), 60_000)),
      );

    const status = purchaseMonthly();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await status).toBe('pending');
  });

  it('refuses when the payment fails', async () => {
    jest.spyOn(billing, 'purchase').mockRejectedValue(new Error('Payment failed'));

    expect(await catchRefusal(purchaseMonthly())).toEqual({ code: 'storeUnavailable' });
  });

  it("stores the account's existing subscription instead of charging again", async () => {
    await billing.purchase(PRODUCT_IDS.yearly);
    const purchaseSpy = jest.spyOn(billing, 'purchase');

    await purchaseMonthly();

    expect(purchaseSpy).not.toHaveBeenCalled();
    expect(await family.runQuery(getSubscription)).toMatchObject({ period: 'yearly' });
  });

  it('finishes the purchase after storing the entitlement', async () => {
    let subscriptionAtFinish = null;
    jest.spyOn(billing, 'finishPurchases').mockImplementation(async () => {
      subscriptionAtFinish = await family.runQuery(getSubscription);
    });

    await purchaseMonthly();

    expect(subscriptionAtFinish).toMatchObject({ period: 'monthly' });
  });

  it('succeeds when finishing the purchase fails', async () => {
    jest.spyOn(billing, 'finishPurchases').mockRejectedValue(new Error('Disconnected'));

    expect(await purchaseMonthly()).toBe('purchased');
  });
});

describe('restorePurchases', () => {
  it("stores the account's subscription", async () => {
    await billing.purchase(PRODUCT_IDS.yearly);

    expect(await restorePurchases(family.core)).toBe('restored');
    expect(await family.runQuery(getSubscription)).toMatchObject({ period: 'yearly' });
  });

  it('reports an account without a subscription', async () => {
    expect(await restorePurchases(family.core)).toBe('nothingToRestore');
  });

  it('changes nothing when the sign-in is cancelled', async () => {
    await family.setPlan('premium');
    await billing.clearPurchases();
    billing.mode = 'refuse';

    expect(await restorePurchases(family.core)).toBe('cancelled');
    expect(await family.runQuery(getSubscription)).toMatchObject({ period: 'yearly' });
  });
});

it('refuses to open the subscription page of an unreachable store', async () => {
  billing.mode = 'unreachable';

  expect(await catchRefusal(openSubscriptionPage(family.core))).toEqual({
    code: 'storeUnavailable',
  });
});
