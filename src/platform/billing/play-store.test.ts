import { PRODUCT_IDS } from '@/core/billing/products';
import { NO_ENTITLEMENT } from '@/core/services/billing';
import { FakeClock } from '@test/fakes/fake-clock';

import { createPlayStoreAdapter, PURCHASE_STATES, RESPONSE_CODES } from './play-store';
import type { PlayOffer, PlayPurchase, PlayStoreModule } from '../../../modules/store-billing';

const MONTHLY_PHASE = {
  formattedPrice: '£2.49',
  priceAmountMicros: 2_490_000,
  billingPeriod: 'P1M',
  recurrenceMode: 1,
};
const BASE_PLAN: PlayOffer = {
  productId: PRODUCT_IDS.monthly,
  offerId: null,
  offerToken: 'base-plan-token',
  pricingPhases: [MONTHLY_PHASE],
};
const PAID_PURCHASE: PlayPurchase = {
  productIds: [PRODUCT_IDS.monthly],
  purchaseToken: 'purchase-token',
  purchaseState: PURCHASE_STATES.purchased,
  isAcknowledged: false,
};
const PENDING_PURCHASE = { ...PAID_PURCHASE, purchaseState: PURCHASE_STATES.pending };

function createAdapter(overrides: Partial<PlayStoreModule> = {}) {
  const clock = new FakeClock();
  clock.setTime('2027-01-04');
  const store: PlayStoreModule = {
    getOffers: async () => [BASE_PLAN],
    launchBillingFlow: createFlowMock(RESPONSE_CODES.ok, [PAID_PURCHASE]),
    getPurchases: async () => [],
    acknowledgePurchase: async () => undefined,
    ...overrides,
  };
  return createPlayStoreAdapter(store, clock);
}

function createFlowMock(responseCode: number, purchases: PlayPurchase[] = []) {
  return jest.fn(async () => ({ responseCode, purchases }));
}

describe('getProducts', () => {
  it("gives the base plan's price", async () => {
    expect(await createAdapter().getProducts()).toEqual([
      {
        productId: PRODUCT_IDS.monthly,
        period: 'monthly',
        displayPrice: '£2.49',
        priceMicros: 2_490_000,
      },
    ]);
  });

  it.each([
    ['a trial', { offerId: 'trial' }],
    ['a prepaid plan', { pricingPhases: [{ ...MONTHLY_PHASE, recurrenceMode: 3 }] }],
    ['a plan of another length', { pricingPhases: [{ ...MONTHLY_PHASE, billingPeriod: 'P3M' }] }],
  ])('skips %s', async (_, overrides) => {
    const adapter = createAdapter({ getOffers: async () => [{ ...BASE_PLAN, ...overrides }] });

    expect(await adapter.getProducts()).toEqual([]);
  });
});

describe('getEntitlement', () => {
  it.each([
    [PRODUCT_IDS.monthly, '2027-02-07'],
    [PRODUCT_IDS.yearly, '2028-01-07'],
  ])('leases %s for one period and 3 days', async (productId, expectedDay) => {
    const adapter = createAdapter({
      getPurchases: async () => [{ ...PAID_PURCHASE, productIds: [productId] }],
    });

    expect(await adapter.getEntitlement()).toEqual({
      isPremium: true,
      productId,
      expiresAt: Date.parse(expectedDay),
      renewsAt: null,
    });
  });

  it('grants nothing for a pending purchase', async () => {
    const adapter = createAdapter({ getPurchases: async () => [PENDING_PURCHASE] });

    expect(await adapter.getEntitlement()).toEqual(NO_ENTITLEMENT);
  });
});

describe('purchase', () => {
  it("launches the flow with the base plan's offerToken", async () => {
    const trial = { ...BASE_PLAN, offerId: 'trial', offerToken: 'trial-token' };
    const launchBillingFlow = createFlowMock(RESPONSE_CODES.userCancelled);
    const adapter = createAdapter({ getOffers: async () => [trial, BASE_PLAN], launchBillingFlow });

    await adapter.purchase(PRODUCT_IDS.monthly);

    expect(launchBillingFlow).toHaveBeenCalledWith(PRODUCT_IDS.monthly, BASE_PLAN.offerToken);
  });

  it.each([
    ['purchased', createFlowMock(RESPONSE_CODES.ok, [PAID_PURCHASE])],
    ['pending', createFlowMock(RESPONSE_CODES.ok, [PENDING_PURCHASE])],
    ['cancelled', createFlowMock(RESPONSE_CODES.userCancelled)],
  ])('reports a flow that ends as %s', async (status, launchBillingFlow) => {
    const adapter = createAdapter({ launchBillingFlow });

    expect(await adapter.purchase(PRODUCT_IDS.monthly)).toMatchObject({ status });
  });

  it('rejects any other responseCode', async () => {
    const adapter = createAdapter({ launchBillingFlow: createFlowMock(3) });

    await expect(adapter.purchase(PRODUCT_IDS.monthly)).rejects.toThrow('responseCode 3');
  });

  it('grants a subscription that the flow reports as already owned', async () => {
    const adapter = createAdapter({
      launchBillingFlow: createFlowMock(RESPONSE_CODES.itemAlreadyOwned),
      getPurchases: jest.fn(async () => [PAID_PURCHASE]).mockResolvedValueOnce([]),
    });

    expect(await adapter.purchase(PRODUCT_IDS.monthly)).toMatchObject({ status: 'purchased' });
  });

  it('starts no second purchase while one awaits payment', async () => {
    const launchBillingFlow = createFlowMock(RESPONSE_CODES.ok);
    const adapter = createAdapter({
      getPurchases: async () => [PENDING_PURCHASE],
      launchBillingFlow,
    });

    expect(await adapter.purchase(PRODUCT_IDS.yearly)).toEqual({ status: 'pending' });
    expect(launchBillingFlow).not.toHaveBeenCalled();
  });
});

it('acknowledges only paid purchases that are not yet acknowledged', async () => {
  const acknowledgePurchase = jest.fn(async () => undefined);
  const purchases = [
    { ...PENDING_PURCHASE, purchaseToken: 'pending-token' },
    { ...PAID_PURCHASE, purchaseToken: 'acknowledged-token', isAcknowledged: true },
    PAID_PURCHASE,
  ];
  const adapter = createAdapter({ getPurchases: async () => purchases, acknowledgePurchase });

  await adapter.finishPurchases();

  expect(acknowledgePurchase.mock.calls).toEqual([[PAID_PURCHASE.purchaseToken]]);
});
