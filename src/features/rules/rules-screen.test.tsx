import { screen } from '@testing-library/react-native';

import { listRuleSets } from '@/core/rules/rule-config';
import { saveRuleSet } from '@/core/rules/rule-set-commands';
import { buildRuleSet } from '@test/builders';
import { enterText, press } from '@test/interactions';
import { renderParentMode, waitInForeground } from '@test/render-app';
import { createTestFamily, type TestFamily } from '@test/test-family';

async function createFamilyWithWeekendRules() {
  const family = await createTestFamily({ plan: 'premium' });
  const ruleSet = buildRuleSet({ name: 'Lazy days', dayType: 'weekend', allowanceMin: 60 });
  await family.runCommand(saveRuleSet, ruleSet);
  return family;
}

async function openDefaultRules(family: TestFamily) {
  await renderParentMode(family, '/parent/plan/rules');
  await press(/^Everyday rules/);
}

async function openNewRules(family: TestFamily, optionName: RegExp) {
  await renderParentMode(family, '/parent/plan/rules');
  await press('Add rules');
  await press(optionName);
}

describe('Time rules', () => {
  it('offers today’s allowance after one is first saved', async () => {
    const family = await createTestFamily();
    await openDefaultRules(family);
    await enterText('Daily allowance', '30');
    await press('Save rules');

    await press('Give today’s allowance');

    expect(await family.getBalance()).toMatchObject({ todayMin: 30 });
    expect(screen.queryByText('Start today?')).not.toBeOnTheScreen();
  });

  it('does not offer to add a rule set that exists', async () => {
    await renderParentMode(await createFamilyWithWeekendRules(), '/parent/plan/rules');

    await press('Add rules');

    expect(screen.getByText('Already in your list')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Weekend rules/ })).not.toBeOnTheScreen();
  });

  it('uses the weekend rules once today is a weekend day', async () => {
    await renderParentMode(await createFamilyWithWeekendRules(), '/parent/plan/rules');

    await press(/^Weekend days/);
    await press('Monday', 'checkbox');
    await press('Save weekend days');

    expect(screen.getByLabelText('Daily allowance, 60 min')).toBeOnTheScreen();
  });

  it('deletes a rule set that is read-only after a downgrade', async () => {
    const family = await createFamilyWithWeekendRules();
    await family.setPlan('free');
    await renderParentMode(family, '/parent/plan/rules');

    await press(/Read-only/);
    await press('Delete rules');
    await press('Delete');

    expect(await family.runQuery(listRuleSets)).toMatchObject([{ name: 'Everyday rules' }]);
  });
});

describe('Rule editor', () => {
  it('shows the minutes above the maximum as going to the bank', async () => {
    await openDefaultRules(await createTestFamily());

    await enterText('Daily allowance', '50');
    await enterText('Most in one day', '60');

    expect(screen.getByText('If 25 min are left tonight')).toBeOnTheScreen();
    expect(screen.getByText('Tomorrow starts at 60 min')).toBeOnTheScreen();
    expect(screen.getByLabelText('Goes to the bank, 15 min')).toBeOnTheScreen();
  });

  it('saves after an invalid carryCapMin has been hidden', async () => {
    await openDefaultRules(await createTestFamily());
    await press('Carry some', 'radio');
    await enterText('Carry over up to', '');

    await press('Expires', 'radio');
    await press('Save rules');

    expect(screen.getByLabelText('Unused time, Expires')).toBeOnTheScreen();
  });

  it('keeps unsaved input across midnight', async () => {
    const family = await createTestFamily();
    await family.advanceTime({ hours: 8, minutes: 59 });
    await openDefaultRules(family);
    await enterText('Daily allowance', '45');

    await waitInForeground(family.services, { minutes: 2 });

    expect(screen.getByLabelText('Daily allowance')).toHaveDisplayValue('45');
  });

  it('two siblings can have different allowances', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    const theoId = await family.addProfile({ name: 'Theo' });
    await family.setDefaultRules({ allowanceMin: 30 });
    await openNewRules(family, /^Rules for one child/);

    await press('Theo', 'radio');
    await enterText('Daily allowance', '50');
    await press('Save rules');
    await family.advanceTime({ days: 1 });

    expect(await family.getBalance()).toMatchObject({ todayMin: 30 });
    expect(await family.getBalance(theoId)).toMatchObject({ todayMin: 50 });
  });

  it('warns before saving when the chosen owner has such a rule set', async () => {
    const family = await createFamilyWithWeekendRules();
    await family.addProfile();
    await openNewRules(family, /^Weekend rules/);

    await press('Everyone', 'radio');

    expect(screen.getByText(/^Edit “Lazy days” instead/)).toBeOnTheScreen();
  });

  it('saves special rules with a yearly range', async () => {
    await openNewRules(await createTestFamily({ plan: 'premium' }), /^Special days/);
    await enterText('Name', 'Half term');

    await press('Add dates');
    await press('Next month');
    await press(/ 15 February/);
    await press(/ 19 February/);
    await press('Use these dates');
    await press('Every year', 'switch');
    await press('Save rules');

    expect(screen.getByText('15 Feb to 19 Feb (yearly)')).toBeOnTheScreen();
  });

  it('reports missing dates beside the field and in a toast', async () => {
    await openNewRules(await createTestFamily({ plan: 'premium' }), /^Special days/);
    await enterText('Name', 'Half term');

    await press('Save rules');

    expect(screen.getByText('Add at least one date.')).toBeOnTheScreen();
    expect(screen.getByText('Check the dates for these rules.')).toBeOnTheScreen();
  });
});
