import { screen } from '@testing-library/react-native';

import { press } from '@test/interactions';
import { renderParentMode } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

it('imports only the selected tasks of a pack', async () => {
  await renderParentMode(await createTestFamily(), '/parent/packs');
  await press(/Morning routine/);

  await press(/Get dressed/, 'checkbox');
  await press(/^Add \d tasks/);

  expect(screen.getByRole('button', { name: /Make my bed/ })).toBeOnTheScreen();
  expect(screen.queryByText('Get dressed')).toBeNull();
});
