import { Platform } from 'react-native';

import { PRODUCT_IDS } from '@/core/billing/products';
import { FakeClock } from '@test/fakes/fake-clock';

import { createStoreBilling } from './store-billing';

jest.mock('expo', () => ({ requireNativeModule: () => mockNativeModule }));

const nativeListeners = new Set<() => void>();
const mockNativeModule = {
  isOnline: jest.fn(async () => true),
  getCurrentEntitlements: jest.fn(async () => []),
  getPurchases: jest.fn(async () => []),
  addListener(_eventName: string, listener: () => void) {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  },
};

function emitUpdate() {
  nativeListeners.forEach((listener) => listener());
}

afterEach(() => jest.clearAllMocks());

it.each([
  ['ios', 'getCurrentEntitlements'],
  ['android', 'getPurchases'],
] as const)('reads the entitlement on %s with %s', async (platform, functionName) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createStoreBilling(new FakeClock()).getEntitlement();

  expect(mockNativeModule[functionName]).toHaveBeenCalledTimes(1);
});

it.each(['getProducts', 'purchase', 'restore', 'getEntitlement'] as const)(
  'rejects %s while the device is offline',
  async (methodName) => {
    mockNativeModule.isOnline.mockResolvedValueOnce(false);
    const billing = createStoreBilling(new FakeClock());

    await expect(billing[methodName](PRODUCT_IDS.monthly)).rejects.toThrow('offline');
  },
);

it('forwards store updates until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createStoreBilling(new FakeClock()).subscribeToUpdates(listener);

  emitUpdate();
  unsubscribe();
  emitUpdate();

  expect(listener).toHaveBeenCalledTimes(1);
});
