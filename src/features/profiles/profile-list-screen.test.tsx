import { screen } from '@testing-library/react-native';

import { listProfiles, listUsableProfiles } from '@/core/profiles/profile-queries';
import { enterText, press } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

describe('Profiles', () => {
  it('shows a changed name in the list', async () => {
    await renderParentMode(await createTestFamily(), '/parent/profiles');

    await press(/^Maya/);
    await enterText('Name', 'Mia');
    await press('Save profile');

    expect(screen.getByRole('button', { name: /^Mia/ })).toBeOnTheScreen();
  });

  it('keeps the draft of a second profile through the purchase of Premium', async () => {
    const family = await createTestFamily();
    await renderParentMode(family, '/parent/profiles');
    await press('Add a profile');
    expect(screen.getByText('Free includes 1 profile')).toBeOnTheScreen();
    await enterText('Name', 'Ada');

    await press('Save profile');
    await press(/^Subscribe/);
    await press('Continue');
    await press('Save profile');

    expect(await family.runQuery(listProfiles)).toMatchObject([
      { name: 'Maya' },
      { name: 'Ada', avatar: 'bear', colour: 'blue' },
    ]);
  });

  it('says why the last active profile cannot be archived', async () => {
    await renderParentMode(await createTestFamily(), '/parent/profiles');

    await press(/^Maya/);

    expect(screen.getByText('A family needs at least one profile.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Archive/ })).toBeNull();
  });

  it('unarchives a profile that was archived', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await family.addProfile({ name: 'Theo' });
    await renderParentMode(family, '/parent/profiles');
    await press(/^Theo/);
    await press(/^Archive profile/);
    await press('Archive');

    await press(/Bring back/);

    expect(await family.runQuery(listUsableProfiles)).toHaveLength(2);
  });

  it('archives a profile that a downgrade made read-only', async () => {
    const family = await createTestFamily({ plan: 'premium' });
    await family.addProfile({ name: 'Theo' });
    await family.setPlan('free');
    await renderParentMode(family, '/parent/profiles');

    await press(/Read-only/);
    await press(/^Archive profile/);
    await press('Archive');

    expect(await family.runQuery(listProfiles)).toMatchObject([
      { name: 'Maya', archived: false },
      { name: 'Theo', archived: true },
    ]);
  });
});
