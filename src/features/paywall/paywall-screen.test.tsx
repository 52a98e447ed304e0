import { screen } from '@testing-library/react-native';

import { getSubscription } from '@/core/billing/store-operations';
import { flushUpdates, press } from '@test/interactions';
import { renderParentMode, setAppState, waitInForeground } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

const SUBSCRIBE_YEARLY = 'Subscribe for $19.99 a year';

async function renderPaywall() {
  const family = await createTestFamily();
  const app = await renderParentMode(family, '/parent/paywall');
  return { family, app, billing: family.services.billing };
}

describe('Paywall', () => {
  it('shows the store’s prices and the yearly saving', async () => {
    await renderPaywall();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Save 44%.*\$19\.99/);
    expect(screen.getByRole('radio', { checked: false })).toHaveTextContent(/\$2\.99 \/ month/);
  });

  it('buys the selected product', async () => {
    const { family } = await renderPaywall();

    await press(/^Monthly/, 'radio');
    await press('Subscribe for $2.99 a month');

    expect(screen.getByRole('heading', { name: 'Welcome to Premium' })).toBeOnTheScreen();
    expect(await family.runQuery(getSubscription)).toMatchObject({ period: 'monthly' });
  });

  it('changes nothing when the purchase is cancelled', async () => {
    const { family, billing } = await renderPaywall();
    const getProducts = jest.spyOn(billing, 'getProducts');
    billing.mode = 'refuse';

    await press(SUBSCRIBE_YEARLY);

    expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(getProducts).not.toHaveBeenCalled();
    expect(await family.runQuery(getSubscription)).toBeNull();
  });

  it('keeps Parent Mode unlocked under the store’s sheet', async () => {
    const { app, billing } = await renderPaywall();
    jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => undefined));
    await press(SUBSCRIBE_YEARLY);

    await setAppState('background');
    await setAppState('active');

    expect(app.getPathname()).toBe('/parent/paywall');
  });

  it('grants a pending purchase only when it is approved', async () => {
    const { billing } = await renderPaywall();
    billing.mode = 'pending';

    await press(SUBSCRIBE_YEARLY);
    expect(screen.getByRole('heading', { name: 'Waiting for approval' })).toBeOnTheScreen();

    await billing.approvePendingPurchase();
    await flushUpdates();
    expect(screen.getByRole('heading', { name: 'Welcome to Premium' })).toBeOnTheScreen();
  });

  it('offers a retry when the products query times out', async () => {
    const family = await createTestFamily();
    const { services } = family;
    jest.spyOn(services.billing, 'getProducts').mockReturnValueOnce(new Promise(() => undefined));
    await renderParentMode(family, '/parent/paywall');
    expect(screen.getByRole('progressbar', { name: 'Loading prices' })).toBeOnTheScreen();

    await waitInForeground(services, { seconds: 10 });
    expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();

    await press('Try again');
    expect(screen.getByRole('button', { name: SUBSCRIBE_YEARLY })).toBeEnabled();
  });

  it('gives a subscriber the store’s subscription page instead of a purchase', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    const openSubscriptionPage = jest.spyOn(family.services.billing, 'openSubscriptionPage');
    await renderParentMode(family, '/parent/paywall');

    await press('Manage subscription');

    expect(openSubscriptionPage).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Yearly plan · renews 4 Jan 2028')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });
});
