import { Platform } from 'react-native';

import type { BillingService } from '@/core/services/billing';
import type { Clock } from '@/core/services/clock';

import { createAppStoreAdapter } from './app-store';
import { createPlayStoreAdapter } from './play-store';
import {
  getAppStoreModule,
  getPlayStoreModule,
  getStoreModule,
} from '../../../modules/store-billing';

export function createStoreBilling(clock: Clock): BillingService {
  const store = getStoreModule();
  const adapter =
    Platform.OS === 'ios'
      ? createAppStoreAdapter(getAppStoreModule(), clock)
      : createPlayStoreAdapter(getPlayStoreModule(), clock);

  /** Offline, the stores answer from a cache or report a cancellation instead of failing. */
  async function callWhileOnline<Result>(call: () => Promise<Result>): Promise<Result> {
    if (!(await store.isOnline())) {
      throw new Error('The device is offline');
    }
    return call();
  }

  return {
    getProducts: () => callWhileOnline(() => adapter.getProducts()),
    purchase: (productId) => callWhileOnline(() => adapter.purchase(productId)),
    restore: () => callWhileOnline(() => adapter.restore()),
    getEntitlement: () => callWhileOnline(() => adapter.getEntitlement()),
    finishPurchases: () => callWhileOnline(() => adapter.finishPurchases()),
    openSubscriptionPage: () => callWhileOnline(() => store.openSubscriptionPage()),
    subscribeToUpdates(listener) {
      const subscription = store.addListener('onPurchasesUpdated', listener);
      return () => subscription.remove();
    },
  };
}
