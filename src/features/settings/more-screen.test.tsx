import { screen } from '@testing-library/react-native';

import { PRODUCT_IDS } from '@/core/billing/products';
import { requireFamily } from '@/core/family/family-queries';
import { verifyRecoveryAnswer } from '@/core/pin/verify-secret';
import { TEST_PIN } from '@test/builders';
import { enterNewPin, enterPin, enterText, press } from '@test/interactions';
import { navigate, renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

async function renderMoreTab() {
  const family = await createTestFamily();
  const app = await renderParentMode(family, '/parent/more');
  return { family, app };
}

describe('Settings', () => {
  it('renames the family', async () => {
    await renderMoreTab();

    await press('Family name');
    await enterText('Family name', 'The Parkers');
    await press('Save name');

    expect(screen.getByText('The Parkers')).toBeOnTheScreen();
  });

  it('unlocks with a changed PIN of a different length', async () => {
    const { app } = await renderMoreTab();
    await press('Change PIN');
    await enterPin(TEST_PIN);
    await enterNewPin('975310');

    await press('Lock');
    await press(/^Parent/);
    await enterPin('975310');

    expect(app.getPathname()).toBe('/parent');
  });

  it('changes the recovery question and its answer', async () => {
    const { family } = await renderMoreTab();
    await press(/^Recovery question/);
    await enterPin(TEST_PIN);

    await press('Who was your first boss?', 'radio');
    await enterText('Your answer', 'Mrs Patel');
    await press('Save question');

    expect((await family.runQuery(requireFamily)).recoveryQ).toBe('Who was your first boss?');
    await expect(family.runQuery(verifyRecoveryAnswer, 'Mrs Patel')).resolves.toBeUndefined();
  });

  it('tracks paywallOpened only after analytics is turned on', async () => {
    const { family } = await renderMoreTab();
    await navigate('/parent/paywall');
    await press('Close');
    expect(family.services.telemetry.events).toEqual([]);

    await press('Subscription analytics', 'switch');
    await navigate('/parent/paywall');

    expect(family.services.telemetry.events).toEqual(['paywallOpened']);
  });

  it('restores a subscription that only the store knows of', async () => {
    const { family } = await renderMoreTab();
    await family.services.billing.purchase(PRODUCT_IDS.monthly);

    await press(/^Restore purchases/);

    expect(screen.getByText('Monthly plan · renews 4 Feb 2027')).toBeOnTheScreen();
  });
});
