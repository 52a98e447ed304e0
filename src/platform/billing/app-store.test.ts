import { PRODUCT_IDS } from '@/core/billing/products';
import { NO_ENTITLEMENT } from '@/core/services/billing';
import { FakeClock } from '@test/fakes/fake-clock';

import { createAppStoreAdapter } from './app-store';
import type { AppStoreModule, AppStoreSubscription } from '../../../modules/store-billing';

const SUBSCRIPTION: AppStoreSubscription = {
  productId: PRODUCT_IDS.monthly,
  periodEndAt: Date.parse('2027-01-20'),
  gracePeriodEndAt: null,
  willAutoRenew: true,
};

function createAdapter(overrides: Partial<AppStoreModule> = {}) {
  const clock = new FakeClock();
  clock.setTime('2027-01-04');
  const store: AppStoreModule = {
    getProducts: async () => [
      { productId: PRODUCT_IDS.yearly, displayPrice: '16,01 €', price: 16.01 },
    ],
    purchase: async () => ({ status: 'purchased', subscription: SUBSCRIPTION }),
    syncTransactions: async () => 'completed',
    getCurrentEntitlements: async () => [],
    finishTransactions: async () => undefined,
    ...overrides,
  };
  return createAppStoreAdapter(store, clock);
}

function getEntitlement(...subscriptionOverrides: Partial<AppStoreSubscription>[]) {
  const subscriptions = subscriptionOverrides.map((fields) => ({ ...SUBSCRIPTION, ...fields }));
  return createAdapter({ getCurrentEntitlements: async () => subscriptions }).getEntitlement();
}

it('converts prices to whole micros', async () => {
  expect(await createAdapter().getProducts()).toEqual([
    {
      productId: PRODUCT_IDS.yearly,
      period: 'yearly',
      displayPrice: '16,01 €',
      priceMicros: 16_010_000,
    },
  ]);
});

it('expires a renewing subscription 3 days after its renewal date', async () => {
  expect(await getEntitlement({ periodEndAt: Date.parse('2027-01-20') })).toMatchObject({
    renewsAt: Date.parse('2027-01-20'),
    expiresAt: Date.parse('2027-01-23'),
  });
});

it('expires a cancelled subscription at the end of its period', async () => {
  expect(await getEntitlement({ willAutoRenew: false })).toMatchObject({
    renewsAt: null,
    expiresAt: SUBSCRIPTION.periodEndAt,
  });
});

it('extends expiresAt through the grace period', async () => {
  const entitlement = await getEntitlement({
    periodEndAt: Date.parse('2026-12-25'),
    gracePeriodEndAt: Date.parse('2027-01-10'),
  });

  expect(entitlement.expiresAt).toBe(Date.parse('2027-01-13'));
});

it('keeps a listed subscription whose renewal information is missing', async () => {
  const entitlement = await getEntitlement({
    periodEndAt: Date.parse('2026-12-25'),
    willAutoRenew: null,
  });

  expect(entitlement).toMatchObject({ renewsAt: null, expiresAt: Date.parse('2027-01-07') });
});

it('selects the subscription that ends last', async () => {
  const entitlement = await getEntitlement(SUBSCRIPTION, {
    productId: PRODUCT_IDS.yearly,
    periodEndAt: Date.parse('2027-12-01'),
  });

  expect(entitlement.productId).toBe(PRODUCT_IDS.yearly);
});

it('ignores an unknown product', async () => {
  expect(await getEntitlement({ productId: 'other' })).toEqual(NO_ENTITLEMENT);
});

it('grants a purchase that the current entitlements do not list yet', async () => {
  expect(await createAdapter().purchase(PRODUCT_IDS.monthly)).toMatchObject({
    status: 'purchased',
    entitlement: { isPremium: true },
  });
});

it.each(['pending', 'cancelled'] as const)('reports a %s purchase', async (status) => {
  const adapter = createAdapter({ purchase: async () => ({ status }) });

  expect(await adapter.purchase(PRODUCT_IDS.monthly)).toEqual({ status });
});

it('reports a cancelled sign-in during restore', async () => {
  const adapter = createAdapter({ syncTransactions: async () => 'cancelled' });

  expect(await adapter.restore()).toEqual({ status: 'cancelled' });
});
