import { screen } from '@testing-library/react-native';

import { enterText, press } from '@test/interactions';
import { renderMemberHome, renderParentMode, waitInForeground } from '@test/render-app';
import { createTestFamily } from '@test/test-family';

async function startTenMinuteTimer() {
  const family = await createTestFamily();
  await family.addMinutes({ todayMin: 10 });
  await renderMemberHome(family);
  await press('Start timer');
  await press('Start');
  return family;
}

it('6. a transfer of 30 to today is refused when only 15 fit', async () => {
  const family = await createTestFamily();
  await family.setDefaultRules({ maxAvailableMin: 45 });
  await family.addMinutes({ bankMin: 60, todayMin: 30 });
  await renderParentMode(family);

  await press('Move Maya’s minutes');
  await enterText('Minutes', '30');
  await press('Move 30 min');

  expect(screen.getByText('Only 15 min fit today.')).toBeOnTheScreen();
  expect(await family.getBalance()).toMatchObject({ bankMin: 60, todayMin: 30 });
});

it('7. a 10-minute timer paused after 4 and then stopped returns 6, with no notification', async () => {
  const { services } = await startTenMinuteTimer();

  await waitInForeground(services, { minutes: 4 });
  await press('Pause');
  await waitInForeground(services, { minutes: 10 });
  await press('Stop');
  await press('My day', 'tab');

  expect(screen.getByLabelText('Screen time today, 6 min')).toBeOnTheScreen();
  expect(services.notifications.listDelivered()).toEqual([]);
  expect(services.notifications.listScheduled()).toEqual([]);
});

it('8. a timer that runs to 0 delivers a notification and ends its session', async () => {
  const family = await startTenMinuteTimer();

  await waitInForeground(family.services, { minutes: 10 });

  expect(screen.getByRole('heading', { name: 'Time’s up' })).toBeOnTheScreen();
  expect(family.services.notifications.listDelivered()).toMatchObject([
    { title: 'Time’s up, Maya' },
  ]);
  expect(await family.getSummary()).toMatchObject({ timerSession: { state: 'ended' } });
});
