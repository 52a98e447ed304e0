import { screen } from '@testing-library/react-native';

import { enterText, press } from '@test/interactions';
import { renderApp, renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

async function openReward({ costMin, bankMin }: { costMin: number; bankMin: number }) {
  const family = await createTestFamily();
  await family.addReward({ name: 'Bake together', costMin });
  await family.addMinutes({ bankMin });
  await renderApp(family.services, `/member/${family.profileId}/rewards`);
  await press(/Bake together/);
  return family;
}

describe('a member’s Rewards', () => {
  it('reserves the cost of a request until it is taken back', async () => {
    const family = await openReward({ costMin: 45, bankMin: 50 });

    await press('Ask a parent');
    expect(await family.getBalance()).toMatchObject({ bankMin: 5, reservedMin: 45 });

    await press(/45 min set aside/);
    await press('Take it back');
    expect(await family.getBalance()).toMatchObject({ bankMin: 50, reservedMin: 0 });
  });

  it('shows progress towards a reward that costs too much, and moves no minutes', async () => {
    const family = await openReward({ costMin: 45, bankMin: 30 });
    expect(screen.queryByText('Ask a parent')).toBeNull();

    await press('Save for this');

    expect(screen.getByText('30 of 45 min')).toBeOnTheScreen();
    expect(await family.getBalance()).toMatchObject({ bankMin: 30, reservedMin: 0 });
  });
});

describe('a parent’s reward list', () => {
  it('shows a reward saved in the editor', async () => {
    await renderParentMode(await createTestFamily(), '/parent/plan/rewards');

    await press('Add reward');
    await enterText('Reward name', 'Pancakes');
    await press('Save reward');

    expect(screen.getByRole('button', { name: /Pancakes/ })).toBeOnTheScreen();
  });

  it('shows a reward added from the ideas', async () => {
    await renderParentMode(await createTestFamily(), '/parent/plan/rewards');

    await press('Browse reward ideas');
    await press(/Extra bedtime story/, 'checkbox');
    await press('Add 1 reward');

    expect(screen.getByRole('button', { name: /Extra bedtime story/ })).toBeOnTheScreen();
  });
});

it('marks the rewards above the Free limit as read-only after a downgrade', async () => {
  const family = await createTestFamily({ plan: 'premium' });
  await family.addReward({ name: 'Bake together' });
  await family.addReward({ name: 'Pancakes' });
  await family.setPlan('free');

  await renderParentMode(family, '/parent/plan/rewards');

  expect(screen.getByRole('button', { name: /Read-only/ })).toHaveTextContent(/Pancakes/);
});
