import { screen } from '@testing-library/react-native';

import { saveCalendarExceptions } from '@/core/rules/calendar-exceptions';
import { saveRuleSet } from '@/core/rules/rule-set-commands';
import { buildRuleSet } from '@test/builders';
import { press } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

const NO_ALLOWANCE_EXCEPTION = { startDay: '2027-01-12', endDay: '2027-01-14', ruleSetId: null };

async function createPremiumFamily({ allowanceMin }: { allowanceMin: number }) {
  const family = await createTestFamily({ plan: 'premium' });
  await family.setDefaultRules({ allowanceMin });
  return family;
}

describe('Calendar', () => {
  it('sets no allowance for a range whose last day is tapped first', async () => {
    await renderParentMode(await createPremiumFamily({ allowanceMin: 30 }), '/parent/calendar');

    await press(/14 January/);
    await press(/12 January/);
    await press('Change these days');
    await press(/^No allowance/, 'radio');

    expect(screen.getByLabelText(/13 January, 0 min, exception/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^12 Jan to 14 Jan/ })).toBeOnTheScreen();
  });

  it('assigns a rule set to one day', async () => {
    const family = await createPremiumFamily({ allowanceMin: 30 });
    const ruleSet = buildRuleSet({ name: 'Lazy days', dayType: 'weekend', allowanceMin: 60 });
    await family.runCommand(saveRuleSet, ruleSet);
    await renderParentMode(family, '/parent/calendar');

    await press(/12 January, 30 min/);
    await press('Change this day');
    await press(/^Lazy days/, 'radio');

    expect(screen.getByLabelText(/12 January, 60 min, exception/)).toBeOnTheScreen();
  });

  it('restores the usual allowance when an exception is removed', async () => {
    const family = await createPremiumFamily({ allowanceMin: 30 });
    await family.runCommand(saveCalendarExceptions, NO_ALLOWANCE_EXCEPTION);
    await renderParentMode(family, '/parent/calendar');

    await press(/^12 Jan to 14 Jan/);
    await press('Remove exception');

    expect(screen.getByLabelText(/13 January, 30 min, Everyday rules/)).toBeOnTheScreen();
  });

  it('shows the allowance of the selected profile', async () => {
    const family = await createPremiumFamily({ allowanceMin: 30 });
    const profileId = await family.addProfile({ name: 'Theo' });
    await family.runCommand(saveRuleSet, buildRuleSet({ profileId, allowanceMin: 50 }));
    await renderParentMode(family, '/parent/calendar');

    await press('Theo', 'radio');

    expect(screen.getByLabelText(/ 4 January, today, 50 min/)).toBeOnTheScreen();
  });

  it('disables the days and months before today', async () => {
    await renderParentMode(await createTestFamily({ plan: 'premium' }), '/parent/calendar');

    expect(screen.getByRole('button', { name: / 3 January/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  it('removes an exception that was kept after a downgrade', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await family.runCommand(saveCalendarExceptions, NO_ALLOWANCE_EXCEPTION);
    await family.setPlan('free');
    await renderParentMode(family, '/parent/calendar');

    await press(/^12 Jan to 14 Jan/);
    await press('Remove exception');

    expect(screen.getByRole('button', { name: 'See Premium' })).toBeOnTheScreen();
    expect(screen.queryByText('Kept from Premium')).not.toBeOnTheScreen();
  });
});
