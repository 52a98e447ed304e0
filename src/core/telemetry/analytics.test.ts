import { PRODUCT_IDS } from '@/core/billing/products';
import { purchasePremium, restorePurchases } from '@/core/billing/store-operations';
import { updateSettings } from '@/core/family/family-commands';
import { createTestFamily, type TestFamily } from '@test/test-family';

import { trackEvent } from './analytics';

let family: TestFamily;

beforeEach(async () => {
  family = await createTestFamily();
});

async function triggerAllEvents() {
  await trackEvent(family.core, 'paywallOpened');
  await purchasePremium(family.core, PRODUCT_IDS.monthly);
  await restorePurchases(family.core);
}

it('sends no event by default', async () => {
  await triggerAllEvents();

  expect(family.services.telemetry.events).toEqual([]);
});

it('sends only event names after opt-in', async () => {
  await family.runCommand(updateSettings, { analyticsOptIn: true });

  await triggerAllEvents();

  expect(family.services.telemetry.events).toEqual([
    'paywallOpened',
    'purchaseCompleted',
    'purchaseRestored',
  ]);
});

it('sends no event after opting out again', async () => {
  await family.runCommand(updateSettings, { analyticsOptIn: true });
  await family.runCommand(updateSettings, { analyticsOptIn: false });

  await triggerAllEvents();

  expect(family.services.telemetry.events).toEqual([]);
});
