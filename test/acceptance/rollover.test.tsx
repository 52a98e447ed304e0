import { screen } from '@testing-library/react-native';

import { enterText, press } from '@test/interactions';
import { renderParentMode, unlockParentMode, waitInBackground } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

it('9. with carry-over capped at 10 and 25 left, the next day has 10 plus the allowance and 15 expire', async () => {
  const family = await createTestFamily();
  await family.addMinutes({ todayMin: 25 });
  await renderParentMode(family, '/parent/plan/rules');
  await press(/^Everyday rules/);
  await enterText('Daily allowance', '30');
  await press('Carry some', 'radio');
  await enterText('Carry over up to', '10');
  await press('Save rules');

  await waitInBackground(family.services, { days: 1 });

  await press(/^Maya/);
  expect(screen.getByLabelText('Screen time today, 40 min')).toBeOnTheScreen();
  expect(await family.listEntries('expire')).toMatchObject([{ bucket: 'today', minutes: -15 }]);

  await press(/^Switch/);
  await unlockParentMode();
  await press('History', 'tab');
  expect(screen.getByLabelText(/^Expired · −15 min/)).toBeOnTheScreen();
});
