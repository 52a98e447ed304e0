import { PRODUCT_IDS } from '@/core/billing/products';
import { NO_ENTITLEMENT } from '@/core/services/billing';
import { FakeClock } from '@test/fakes/fake-clock';
import { MemoryKeyValueStorage } from '@test/fakes/memory-key-value-storage';

import { FakeBilling } from './FakeBilling';

function createBilling({
  clock = new FakeClock(),
  storage = new MemoryKeyValueStorage(),
  isOnline = true,
} = {}) {
  return new FakeBilling({ clock, storage, isOnline: () => isOnline });
}

afterEach(() => jest.useRealTimers());

it('keeps a purchase across a restart', async () => {
  const storage = new MemoryKeyValueStorage();
  await createBilling({ storage }).purchase(PRODUCT_IDS.yearly);

  const entitlement = await createBilling({ storage }).getEntitlement();

  expect(entitlement).toMatchObject({ isPremium: true, productId: PRODUCT_IDS.yearly });
});

it('ends a subscription after one period', async () => {
  const clock = new FakeClock();
  const billing = createBilling({ clock });
  clock.setTime('2027-01-04T15:00:00Z');
  await billing.purchase(PRODUCT_IDS.monthly);

  clock.setTime('2027-02-04T15:00:00Z');

  expect(await billing.getEntitlement()).toEqual(NO_ENTITLEMENT);
});

it('restores nothing after clearPurchases', async () => {
  const billing = createBilling();
  await billing.purchase(PRODUCT_IDS.monthly);

  await billing.clearPurchases();

  expect(await billing.restore()).toEqual({ status: 'completed', entitlement: NO_ENTITLEMENT });
});

it('rejects while the device is offline', async () => {
  await expect(createBilling({ isOnline: false }).getProducts()).rejects.toThrow('unreachable');
});

it('rejects an unknown productId', async () => {
  await expect(createBilling().purchase('lifetime')).rejects.toThrow('Unknown productId lifetime');
});

it('answers after 3 s in slow mode', async () => {
  jest.useFakeTimers();
  const billing = createBilling();
  billing.mode = 'slow';
  const onAnswer = jest.fn();

  void billing.getProducts().then(onAnswer);

  await jest.advanceTimersByTimeAsync(2999);
  expect(onAnswer).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onAnswer).toHaveBeenCalled();
});

it('notifies listeners when a pending purchase is approved', async () => {
  const billing = createBilling();
  const listener = jest.fn();
  billing.subscribeToUpdates(listener);
  billing.mode = 'pending';
  await billing.purchase(PRODUCT_IDS.monthly);

  await billing.approvePendingPurchase();

  expect(listener).toHaveBeenCalledTimes(1);
});
