import { screen } from '@testing-library/react-native';

import { buildTheme } from '@/ui/theme/theme';
import { press } from '@test/interactions';
import { renderParentMode, setAppState } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

describe('Appearance', () => {
  it('applies the dark colour scheme on Free', async () => {
    await renderParentMode(await createTestFamily(), '/parent/more');
    await press(/^Appearance/);

    await press('Dark', 'radio');

    const { primary } = buildTheme('forest', 'dark').colors;
    expect(screen.getByText('Dark')).toHaveStyle({ color: primary });
  });

  it('falls back from a Premium theme on Free and returns to it with Premium', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await renderParentMode(family, '/parent/settings/appearance');
    await press('Ocean', 'radio');

    await family.services.billing.clearPurchases();
    await setAppState('active');
    expect(screen.getByRole('radio', { name: 'Forest' })).toBeChecked();

    await press('Berry, needs Premium', 'radio');
    await press(/^Subscribe/);
    await press('Continue');
    expect(screen.getByRole('radio', { name: 'Ocean' })).toBeChecked();
  });
});
