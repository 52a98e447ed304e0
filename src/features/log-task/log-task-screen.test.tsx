import { screen } from '@testing-library/react-native';

import { press } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

describe('Log a task', () => {
  it('credits a task for yesterday only, and removes it on Undo', async () => {
    const family = await createTestFamily();
    await family.addTask({ title: 'Tidy my room', valueMin: 20 });
    await family.advanceTime({ days: 1 });
    await renderParentMode(family);
    await press('Log a task');

    await press('Yesterday', 'radio');
    await press(/Tidy my room/);
    await press('Log for 20 min');
    expect(await family.getSummary()).toMatchObject({
      balance: { bankMin: 20 },
      streak: { lastDay: '2027-01-04' },
    });

    await press('Undo');
    expect(screen.getByRole('button', { name: /Tidy my room/ })).toBeOnTheScreen();
    expect(await family.getBalance()).toMatchObject({ bankMin: 0 });
  });
});
